import { useMemo } from 'react';
import { getDayRange } from '../../domain/periods';
import { clipEntries } from '../../domain/totals';
import { useEntriesInRange } from '../../hooks/useEntriesInRange';
import { useNow } from '../../hooks/useNow';

/** Returns { now, dayRange, segments, isLoaded } for today; see clipEntries. */
export function useTodaySegments() {
  const now = useNow();
  const { data: entries } = useEntriesInRange(getDayRange(now));

  return useMemo(() => {
    const dayRange = getDayRange(now);
    const segments = clipEntries(entries ?? [], dayRange, now);
    return { now, dayRange, segments, isLoaded: entries !== undefined };
  }, [entries, now]);
}
