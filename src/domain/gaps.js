import { setHours } from 'date-fns/setHours';
import { HOUR_MS, MINUTE_MS } from '../constants/time';
import { floorToMinute } from './minutes';

const MIN_GAP_DURATION_MS = 5 * MINUTE_MS;
const FIRST_GAP_START_HOUR = 5;

/** Returns the gaps of dayRange. sortedEntries are the entries that intersect it. */
export function findGaps(sortedEntries, dayRange, now) {
  if (sortedEntries.length === 0) {
    return [];
  }
  const limit = Math.min(dayRange.endAt, now);
  const gapStarts = [
    setHours(dayRange.startAt, FIRST_GAP_START_HOUR).getTime(),
    ...sortedEntries.map(entry => entry.endAt ?? Infinity),
  ];
  return gapStarts
    .map((startAt, index) => ({
      startAt,
      endAt: Math.min(sortedEntries[index]?.startAt ?? limit, limit),
    }))
    .filter(gap => gap.endAt - gap.startAt >= MIN_GAP_DURATION_MS);
}

/** Returns the rows { entry, startAt, endAt } of a day's timeline, clipped to the day; a gap has entry null. */
export function buildTimelineRows(sortedEntries, dayRange, now) {
  const entryRows = sortedEntries.map(entry => {
    const startAt = Math.max(entry.startAt, dayRange.startAt);
    const endAt = Math.min(
      entry.endAt ?? Math.max(now, startAt),
      dayRange.endAt,
    );
    return { entry, startAt, endAt };
  });
  const gapRows = findGaps(sortedEntries, dayRange, now).map(gap => ({
    entry: null,
    ...gap,
  }));
  return [...entryRows, ...gapRows].sort((a, b) => a.startAt - b.startAt);
}

/**
 * Returns the range with which a new entry on dayRange is prefilled: the day's latest gap,
 * else its last elapsed hour for today, else 08:00–09:00.
 */
export function getNewEntryRange(sortedEntries, dayRange, now) {
  const latestGap = findGaps(sortedEntries, dayRange, now).at(-1);
  if (latestGap) {
    return latestGap;
  }
  if (dayRange.endAt <= now) {
    const startAt = setHours(dayRange.startAt, 8).getTime();
    return { startAt, endAt: startAt + HOUR_MS };
  }
  const endAt = floorToMinute(now);
  return { startAt: endAt - HOUR_MS, endAt };
}
