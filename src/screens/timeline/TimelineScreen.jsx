import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { useState } from 'react';
import Button from '../../components/Button';
import StackScreen from '../../components/StackScreen';
import { getDayRange, getDayStart } from '../../domain/periods';
import { useNow } from '../../hooks/useNow';
import { formatMonth } from '../../localization/formatDates';
import { t } from '../../localization/i18n';
import CalendarSheet from './components/CalendarSheet';
import DayTimeline from './components/DayTimeline';
import WeekStrip from './components/WeekStrip';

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

  return (
    <StackScreen
      title={t('timeline.title')}
      action={
        <Button
          label={monthText}
          aria-label={`${t('timeline.chooseDay')}, ${monthText}`}
          icon={faCalendarDays}
          variant="tonal"
          size="medium"
          maxFontScale={1.15}
          onPress={() => setIsCalendarOpen(true)}
        />
      }
    >
      <WeekStrip {...dayProps} />
      <DayTimeline key={dayRange.startAt} dayRange={dayRange} now={now} />
      {isCalendarOpen && (
        <CalendarSheet {...dayProps} onClose={() => setIsCalendarOpen(false)} />
      )}
    </StackScreen>
  );
}
