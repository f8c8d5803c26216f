import { getDayRange } from '../../domain/periods';
import { clipEntries } from '../../domain/totals';
import { useEntriesInRange } from '../../hooks/useEntriesInRange';
import { useNow } from '../../hooks/useNow';

/** Returns today's range, and its segments (see clipEntries), which are null until they load. */
export function useTodaySegments() {
  const now = useNow();
  const dayRange = getDayRange(now);
  const { data: entries } = useEntriesInRange(dayRange);
  return {
    now,
    dayRange,
    segments: entries ? clipEntries(entries, dayRange, now) : null,
  };
}
