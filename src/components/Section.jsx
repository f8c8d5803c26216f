import { View } from 'react-native';
import AppText from './AppText';

/** Content under a small upper-case label. */
export default function Section({ label, children }) {
  return (
    <View className="gap-2">
      <AppText
        role="heading"
        variant="tile"
        weight="bold"
        tone="textMuted"
        maxFontSizeMultiplier={1.5}
        className="px-1 pt-1 uppercase tracking-[0.6px]"
      >
        {label}
      </AppText>
      {children}
    </View>
  );
}
