import { View } from 'react-native';
import AppText from '../../../components/AppText';

export default function Badge({ label, isHighlighted = false }) {
  return (
    <View
      className={`rounded-full px-2.5 py-1 ${
        isHighlighted ? 'bg-primary-surface' : 'bg-surface-muted'
      }`}
    >
      <AppText
        variant="micro"
        weight="semibold"
        tone={isHighlighted ? 'primary' : 'textMuted'}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </View>
  );
}
