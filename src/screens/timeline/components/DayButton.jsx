import { Pressable } from 'react-native';
import AppText from '../../../components/AppText';
import {
  formatLongDate,
  formatShortWeekday,
} from '../../../localization/formatDates';

const MAX_FONT_SCALE = 1.3;

export default function DayButton({
  dayAt,
  todayAt,
  isSelected,
  disabled,
  onPress,
}) {
  const unselectedTone = dayAt === todayAt ? 'primary' : 'text';
  const tone = isSelected ? 'onPrimary' : unselectedTone;

  return (
    <Pressable
      role="button"
      aria-label={formatLongDate(dayAt, todayAt)}
      aria-selected={isSelected}
      disabled={disabled}
      hitSlop={3}
      onPress={onPress}
      className={`min-h-[52px] flex-1 items-center justify-center rounded-[16px] active:opacity-70 ${
        isSelected ? 'bg-primary' : 'bg-surface'
      } ${disabled ? 'opacity-40' : ''}`}
    >
      <AppText
        variant="micro"
        tone={tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatShortWeekday(dayAt)}
      </AppText>
      <AppText
        variant="heading"
        tone={tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="-mt-0.5"
      >
        {new Date(dayAt).getDate()}
      </AppText>
    </Pressable>
  );
}
