import { Pressable } from 'react-native';
import AppText from '../../../components/AppText';
import { formatLongDate } from '../../../localization/formatDates';

/** A day cell, with the props that react-native-calendars gives its dayComponent. */
export default function CalendarDay({ date, state, marking, onPress }) {
  const isSelected = Boolean(marking?.selected);
  const isDisabled = state === 'disabled';
  const unselectedTone = state === 'today' ? 'primary' : 'text';

  return (
    <Pressable
      role="button"
      aria-label={formatLongDate(
        new Date(date.year, date.month - 1, date.day),
        Date.now(),
      )}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      className={`h-11 items-center justify-center self-stretch rounded-[14px] active:opacity-60 ${
        isSelected ? 'bg-primary' : ''
      } ${isDisabled ? 'opacity-30' : ''}`}
    >
      <AppText
        weight={state === 'today' ? 'extrabold' : 'semibold'}
        tone={isSelected ? 'onPrimary' : unselectedTone}
        maxFontSizeMultiplier={1.4}
      >
        {date.day}
      </AppText>
    </Pressable>
  );
}
