import { Pressable, View } from 'react-native';
import { AXIS_HOURS } from '../constants/time';
import { formatShortWeekday } from '../localization/formatDates';
import { formatDayTotal } from '../localization/formatSummary';
import { t } from '../localization/i18n';
import WeekColumns from './WeekColumns';

/**
 * The days of summary as 24-hour columns. axisSize is the part of width and height that the hour and
 * weekday labels take, and LabelText renders them. With onDayPress, each started day is a button.
 */
export default function WeekChart({
  summary: { days, now },
  width,
  height,
  axisSize,
  trackColor,
  emojiSize,
  LabelText,
  onDayPress,
}) {
  const columnHeight = height - axisSize;

  return (
    <View className="flex-row self-center" style={{ width, height }}>
      <View
        aria-hidden
        className="justify-between"
        style={{ width: axisSize, height: columnHeight }}
      >
        {AXIS_HOURS.map(hour => (
          <LabelText key={hour}>{t('dates.hourLabel', { hour })}</LabelText>
        ))}
      </View>
      <View className="flex-1">
        <WeekColumns
          days={days}
          width={width - axisSize}
          height={columnHeight}
          trackColor={trackColor}
          emojiSize={emojiSize}
        />
        <View className="absolute h-full w-full flex-row">
          {days.map(day => {
            const dayProps = {
              'aria-label': formatDayTotal(day, now),
              children: (
                <LabelText>{formatShortWeekday(day.startAt)}</LabelText>
              ),
            };
            return onDayPress ? (
              <Pressable
                key={day.startAt}
                role="button"
                accessibilityHint={t('summary.timelineHint')}
                disabled={day.isFuture}
                className={`flex-1 items-center justify-end active:bg-surface active:opacity-40 ${
                  day.isFuture ? 'opacity-40' : ''
                }`}
                onPress={() => onDayPress(day)}
                {...dayProps}
              />
            ) : (
              <View
                key={day.startAt}
                accessible
                role="img"
                className="flex-1 items-center justify-end"
                {...dayProps}
              />
            );
          })}
        </View>
      </View>
    </View>
  );
}
