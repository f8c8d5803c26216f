import { listStartsInRange } from '../database/entryRepository';
import { getDayStart } from '../domain/periods';
import { countStartsByHour, getHistoryRange } from '../domain/suggestions';

function applyChange(starts, { before, after }) {
  const removedTimes = before.map(entry => entry.startAt);
  return [
    ...starts.filter(start => !removedTimes.includes(start.startAt)),
    ...after,
  ];
}

/** Keeps the recent starts in memory: reading their 700 rows again would be most of a tap's cost. */
export function createSuggestionService(store) {
  let cache = null;

  store.subscribe(({ tableNames, result }) => {
    if (tableNames.includes('entries') && result !== null) {
      const isChange = Boolean(result?.after);
      cache =
        cache && isChange
          ? { ...cache, starts: applyChange(cache.starts, result) }
          : null;
    }
  });

  /** Resolves to the Map of countStartsByHour. */
  function getStartCounts() {
    return store.read(async connection => {
      const { startAt, endAt } = getHistoryRange(Date.now());
      if (!cache || startAt < cache.startAt || endAt > cache.endAt) {
        const range = { startAt, endAt: getDayStart(endAt, 1) };
        cache = {
          ...range,
          starts: await listStartsInRange(connection, range),
        };
      }
      return countStartsByHour(
        cache.starts.filter(
          start => start.startAt >= startAt && start.startAt < endAt,
        ),
      );
    });
  }

  return { getStartCounts };
}
