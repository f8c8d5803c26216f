import { MINUTE_MS } from '../constants/time';

/** Returns a segment { entry, startAt, endAt } for the part of each entry inside range and before now. */
export function clipEntries(entries, range, now) {
  const limit = Math.min(range.endAt, now);
  return entries
    .map(entry => ({
      entry,
      startAt: Math.max(entry.startAt, range.startAt),
      endAt: Math.min(entry.endAt ?? limit, limit),
    }))
    .filter(segment => segment.startAt < segment.endAt);
}

export function sumDurations(ranges) {
  return ranges.reduce((sum, range) => sum + range.endAt - range.startAt, 0);
}

/** Returns the totals to display for the segments of range: whole minutes, with loggedMs + unloggedMs = elapsedMs. */
export function getDisplayTotals(segments, range, now) {
  const exactElapsedMs = Math.max(
    0,
    Math.min(range.endAt, now) - range.startAt,
  );
  const elapsedMs = Math.floor(exactElapsedMs / MINUTE_MS) * MINUTE_MS;
  const roundedLoggedMs =
    Math.round(sumDurations(segments) / MINUTE_MS) * MINUTE_MS;
  const loggedMs = Math.min(roundedLoggedMs, elapsedMs);
  return { elapsedMs, loggedMs, unloggedMs: elapsedMs - loggedMs };
}
