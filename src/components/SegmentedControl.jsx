import { Pressable, View } from 'react-native';
import { SHADOWS } from '../constants/theme';
import AppText from './AppText';

/** options is a list of { value, label }. */
export default function SegmentedControl({ options, value, onChange }) {
  return (
    <View
      role="radiogroup"
      className="flex-row rounded-tile bg-surface p-1"
      style={SHADOWS.card}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            className={`min-h-[40px] flex-1 items-center justify-center rounded-[14px] active:opacity-70 ${
              isSelected ? 'bg-primary' : ''
            }`}
          >
            <AppText
              weight="bold"
              tone={isSelected ? 'onPrimary' : 'textMuted'}
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
