import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { useState } from 'react';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { useIsScreenNarrow } from '../../components/screenSize';
import StackScreen from '../../components/StackScreen';
import { getDayRange, getDayStart } from '../../domain/periods';
import { useNow } from '../../hooks/useNow';
import { formatMonth } from '../../localization/formatDates';
import { t } from '../../localization/i18n';
import CalendarSheet from './components/CalendarSheet';
import DayTimeline from './components/DayTimeline';
import WeekStrip from './components/WeekStrip';

// On a narrower screen, the title would wrap beside a button with the month's name.
const MIN_MONTH_BUTTON_SCREEN_WIDTH = 370;

/** Route params: { dayAt }, any time in the day to show. */
export default function TimelineScreen({ navigation, route }) {
  const now = useNow();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const dayRange = getDayRange(Math.min(route.params.dayAt, now));
  const dayProps = {
    selectedDayAt: dayRange.startAt,
    todayAt: getDayStart(now),
    onSelectDay: dayAt => navigation.setParams({ dayAt }),
  };
  const monthText = formatMonth(dayRange.startAt, now);
  const calendarLabel = `${t('timeline.chooseDay')}, ${monthText}`;
  const openCalendar = () => setIsCalendarOpen(true);
  const isNarrow = useIsScreenNarrow(MIN_MONTH_BUTTON_SCREEN_WIDTH);

  return (
    <StackScreen
      title={t('timeline.title')}
      subtitle={isNarrow ? monthText : null}
      action={
        isNarrow ? (
          <IconButton
            icon={faCalendarDays}
            label={calendarLabel}
            tone="primary"
            className="bg-primary-surface"
            onPress={openCalendar}
          />
        ) : (
          <Button
            label={monthText}
            aria-label={calendarLabel}
            icon={faCalendarDays}
            variant="tonal"
            size="medium"
            onPress={openCalendar}
          />
        )
      }
    >
      <WeekStrip {...dayProps} />
      <DayTimeline key={dayRange.startAt} dayRange={dayRange} />
      {isCalendarOpen && (
        <CalendarSheet {...dayProps} onClose={() => setIsCalendarOpen(false)} />
      )}
    </StackScreen>
  );
}
