import { useMemo, useState } from 'react';
import { summarizePeriod } from '../domain/summary';
import { getSummaryReadRange } from '../domain/summaryPeriods';
import { useActivityLookup } from './coreQueries';
import { useEntriesInRange } from './useEntriesInRange';

/**
 * Returns { query, summary } for period; see summarizePeriod. While another period loads, summary
 * stays that of the last one. It is null before the first read ends, and after a read fails.
 */
export function useSummary(period, now) {
  const getActivity = useActivityLookup();
  const query = useEntriesInRange(getSummaryReadRange(period));
  const [loaded, setLoaded] = useState(null);

  const isLoadedCurrent =
    loaded?.entries === query.data &&
    loaded?.period.startAt === period.startAt &&
    loaded?.period.endAt === period.endAt;
  // Cached entries that are being read again are outdated, and could flash the empty state.
  if (query.data && !query.isFetching && !isLoadedCurrent) {
    setLoaded({ entries: query.data, period });
  }

  const summary = useMemo(
    () => loaded && summarizePeriod({ ...loaded, now, getActivity }),
    [loaded, now, getActivity],
  );
  return { query, summary: query.isLoadingError ? null : summary };
}
