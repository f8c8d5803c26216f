import { lightFormat } from 'date-fns/lightFormat';
import { useRef } from 'react';
import { Calendar, LocaleConfig } from 'react-native-calendars';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Sheet from '../../../components/Sheet';
import { DAYS_PER_WEEK } from '../../../constants/time';
import { useSettings } from '../../../hooks/coreQueries';
import { t } from '../../../localization/i18n';
import CalendarDay from './CalendarDay';
import CalendarHeader from './CalendarHeader';

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

// The library announces each month change to screen readers by these names.
LocaleConfig.locales.vi = {
  ...LocaleConfig.locales[''],
  monthNames: Array.from({ length: 12 }, (_, index) =>
    t('dates.month', { month: index + 1 }),
  ),
};
LocaleConfig.defaultLocale = 'vi';

function toDateString(timestamp) {
  return lightFormat(timestamp, 'yyyy-MM-dd');
}

/** Jumps to any day from 2000 until today. */
export default function CalendarSheet({
  selectedDayAt,
  todayAt,
  onSelectDay,
  onClose,
}) {
  const sheetRef = useRef(null);
  const { weekStartsOn } = useSettings();

  function selectDay(dayAt) {
    onSelectDay(dayAt);
    sheetRef.current.close();
  }

  return (
    <Sheet
      ref={sheetRef}
      title={t('timeline.chooseDay')}
      footer={
        <Button
          label={t('timeline.backToToday')}
          variant="tonal"
          onPress={() => selectDay(todayAt)}
        />
      }
      onClose={onClose}
    >
      {/* The height of six weeks keeps the arrows in one position from month to month. */}
      <Card className="min-h-[352px] py-2">
        <Calendar
          initialDate={toDateString(selectedDayAt)}
          maxDate={toDateString(todayAt)}
          markedDates={{ [toDateString(selectedDayAt)]: { selected: true } }}
          firstDay={weekStartsOn % DAYS_PER_WEEK}
          hideExtraDays
          customHeader={CalendarHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          onDayPress={({ year, month, day }) =>
            selectDay(new Date(year, month - 1, day).getTime())
          }
        />
      </Card>
    </Sheet>
  );
}
