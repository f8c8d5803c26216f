import ActivityGrid from '../../../components/ActivityGrid';
import { useRunningEntry } from '../../../hooks/coreQueries';

/** A grid that marks the running activity. It reads that itself, so a tap renders no section again. */
export default function TodayGrid(gridProps) {
  return (
    <ActivityGrid selectedId={useRunningEntry()?.activityId} {...gridProps} />
  );
}
