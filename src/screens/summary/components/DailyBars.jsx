import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { formatShortWeekday } from '../../../localization/formatDates';
import { formatShortDuration } from '../../../localization/formatDurations';
import { formatDayTotal } from '../../../localization/formatSummary';
import ShareBar from './ShareBar';

const MAX_FONT_SCALE = 1.4;

/** One bar per day, relative to the longest. */
export default function DailyBars({ days, color, now }) {
  const maxDurationMs = Math.max(...days.map(day => day.durationMs));

  return (
    <View className="gap-2">
      {days.map(day => (
        <View
          key={day.startAt}
          accessible
          aria-label={formatDayTotal(day, now)}
          className="flex-row items-center"
        >
          <AppText
            variant="caption"
            tone="textMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="w-8"
          >
            {formatShortWeekday(day.startAt)}
          </AppText>
          <View className="flex-1">
            <ShareBar
              percent={(100 * day.durationMs) / maxDurationMs}
              color={color}
            />
          </View>
          <AppText
            variant="caption"
            weight="bold"
            tone={day.durationMs > 0 ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="w-20 text-right"
          >
            {formatShortDuration(day.durationMs)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
