import ActivityIcon from '../../../components/ActivityIcon';
import ListRow from '../../../components/ListRow';
import { getClockDuration } from '../../../domain/minutes';
import { formatShortDuration } from '../../../localization/formatDurations';
import { formatRowTimes } from '../formatRowTimes';

export default function SplitPartRow({
  label,
  activity,
  range,
  dayRange,
  onPress,
}) {
  const timesText = formatRowTimes(range, dayRange);
  const durationText =
    range.endAt === null ? null : formatShortDuration(getClockDuration(range));

  return (
    <ListRow
      aria-label={`${label}: ${activity.name}, ${timesText}`}
      leading={<ActivityIcon activity={activity} />}
      title={activity.name}
      caption={[label, timesText, durationText].filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
