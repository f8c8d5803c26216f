import { getClockDuration } from '../../../domain/minutes';
import { findLongestSegment } from '../../../domain/recap';
import { useActivityLookup } from '../../../hooks/coreQueries';
import { formatTimeRange } from '../../../localization/formatDates';
import { formatWeekdayTimeRange } from '../../../localization/formatSummary';
import { t } from '../../../localization/i18n';
import ActivitySpotlight from './ActivitySpotlight';
import CardFrame from './CardFrame';

export default function LongestEntryCard({ summary: { period, segments } }) {
  const getActivity = useActivityLookup();
  const segment = findLongestSegment(segments);

  return (
    <CardFrame
      kind="longestEntry"
      period={period}
      label={t(`recap.longestEntry.label.${period.kind}`)}
      title={t('recap.longestEntry.title')}
    >
      <ActivitySpotlight
        activity={getActivity(segment.entry.activityId)}
        durationMs={getClockDuration(segment)}
        caption={
          period.kind === 'week'
            ? formatWeekdayTimeRange(segment)
            : formatTimeRange(segment)
        }
      />
    </CardFrame>
  );
}
