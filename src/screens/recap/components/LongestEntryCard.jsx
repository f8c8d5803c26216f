import { floorToMinute } from '../../../domain/minutes';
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
  // The caption's clock times drop their seconds, and the duration must agree with them.
  const durationMs =
    floorToMinute(segment.endAt) - floorToMinute(segment.startAt);

  return (
    <CardFrame
      kind="longestEntry"
      period={period}
      label={t(`recap.longestEntry.label.${period.kind}`)}
      title={t('recap.longestEntry.title')}
    >
      <ActivitySpotlight
        activity={getActivity(segment.entry.activityId)}
        durationMs={durationMs}
        caption={
          period.kind === 'week'
            ? formatWeekdayTimeRange(segment)
            : formatTimeRange(segment)
        }
      />
    </CardFrame>
  );
}
