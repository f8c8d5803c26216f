import { faAnglesLeft } from '@fortawesome/free-solid-svg-icons/faAnglesLeft';
import { faAnglesRight } from '@fortawesome/free-solid-svg-icons/faAnglesRight';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import { MIN_ENTRY_TIME } from '../../../constants/limits';
import { clamp } from '../../../domain/numbers';
import { getWeekRange, listDayRanges } from '../../../domain/periods';
import { useSettings } from '../../../hooks/coreQueries';
import { formatShortWeekday } from '../../../localization/formatDates';
import { t } from '../../../localization/i18n';

/** Steps by month or by year. month (an XDate) and addMonth come from react-native-calendars. */
export default function CalendarHeader({ month, addMonth }) {
  const { weekStartsOn } = useSettings();
  const monthDate = new Date(month.getFullYear(), month.getMonth());
  const minimumStep = differenceInCalendarMonths(MIN_ENTRY_TIME, monthDate);
  const maximumStep = differenceInCalendarMonths(Date.now(), monthDate);

  function renderStepButton(icon, labelKey, monthCount) {
    const step = clamp(monthCount, minimumStep, maximumStep);
    return (
      <IconButton
        icon={icon}
        label={t(labelKey)}
        iconSize={14}
        tone="primary"
        disabled={step === 0}
        onPress={() => addMonth(step)}
      />
    );
  }

  return (
    <View>
      <View className="flex-row items-center">
        {renderStepButton(faAnglesLeft, 'timeline.previousYear', -12)}
        {renderStepButton(faChevronLeft, 'timeline.previousMonth', -1)}
        <AppText
          role="heading"
          weight="bold"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {t('dates.monthAndYear', {
            month: monthDate.getMonth() + 1,
            year: monthDate.getFullYear(),
          })}
        </AppText>
        {renderStepButton(faChevronRight, 'timeline.nextMonth', 1)}
        {renderStepButton(faAnglesRight, 'timeline.nextYear', 12)}
      </View>
      <View aria-hidden className="flex-row py-1">
        {listDayRanges(getWeekRange(monthDate, weekStartsOn)).map(
          ({ startAt }) => (
            <AppText
              key={startAt}
              variant="tile"
              tone="textMuted"
              maxFontSizeMultiplier={1.3}
              className="flex-1 text-center"
            >
              {formatShortWeekday(startAt)}
            </AppText>
          ),
        )}
      </View>
    </View>
  );
}
