import { memo } from 'react';
import { View } from 'react-native';
import { AXIS_HOURS, MINUTE_MS } from '../constants/time';
import { sumDurations } from '../domain/totals';
import { useActivityLookup } from '../hooks/coreQueries';
import { formatDuration } from '../localization/formatDurations';
import { t } from '../localization/i18n';
import AppText from './AppText';

// A separator would hide most of a shorter segment.
const MIN_SEPARATED_MS = 15 * MINUTE_MS;

/** A day as a 24-hour bar, with each of segments (see clipEntries) in its activity's color. */
function DayStrip({ dayRange, segments, isOnBrand = false }) {
  const getActivity = useActivityLookup();
  const separatorClasses = isOnBrand
    ? 'border-r border-brand'
    : 'border-r border-surface';
  const toPercent = durationMs =>
    `${(100 * durationMs) / (dayRange.endAt - dayRange.startAt)}%`;

  return (
    <View
      accessible
      role="img"
      aria-label={t('running.stripLabel', {
        duration: formatDuration(sumDurations(segments)),
      })}
    >
      <View
        className={`overflow-hidden rounded-full ${
          isOnBrand ? 'h-2.5 bg-brand-track' : 'h-3.5 bg-surface-muted'
        }`}
      >
        {segments.map(({ entry, startAt, endAt }) => (
          <View
            key={entry.id}
            className={`absolute h-full min-w-[1px] ${
              endAt - startAt >= MIN_SEPARATED_MS ? separatorClasses : ''
            }`}
            style={{
              left: toPercent(startAt - dayRange.startAt),
              width: toPercent(endAt - startAt),
              backgroundColor: getActivity(entry.activityId).color,
            }}
          />
        ))}
      </View>
      <View className="mt-1 flex-row justify-between">
        {AXIS_HOURS.map(hour => (
          <AppText
            key={hour}
            variant="micro"
            tone={isOnBrand ? 'onBrandMuted' : 'textMuted'}
            maxFontSizeMultiplier={1.3}
          >
            {t('dates.hourLabel', { hour })}
          </AppText>
        ))}
      </View>
    </View>
  );
}

export default memo(DayStrip);
