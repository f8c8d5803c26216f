import { MIN_ENTRY_DURATION_MS } from '../constants/limits';

/** True if two entries or ranges intersect. A running entry occupies [startAt, ∞). */
export function isOverlapping(first, second) {
  return (
    first.startAt < (second.endAt ?? Infinity) &&
    second.startAt < (first.endAt ?? Infinity)
  );
}

export function isTooShort({ startAt, endAt }) {
  return endAt !== null && endAt - startAt < MIN_ENTRY_DURATION_MS;
}

/** Returns the ranges of conflict that lie outside entry: none, one or two. */
function getRemainingRanges(conflict, entry) {
  const ranges = [];
  if (conflict.startAt < entry.startAt) {
    ranges.push({ startAt: conflict.startAt, endAt: entry.startAt });
  }
  if ((entry.endAt ?? Infinity) < (conflict.endAt ?? Infinity)) {
    ranges.push({ startAt: entry.endAt, endAt: conflict.endAt });
  }
  return ranges;
}

/**
 * Returns one adjustment { conflict, ranges } for each of the conflicts, where ranges is what
 * remains of it around entry. Returns null if a conflict would vanish or get a part under 60 s.
 */
export function findAdjustments(entry, conflicts) {
  const adjustments = conflicts.map(conflict => ({
    conflict,
    ranges: getRemainingRanges(conflict, entry),
  }));
  const isPossible = adjustments.every(
    ({ ranges }) => ranges.length > 0 && !ranges.some(isTooShort),
  );
  return isPossible ? adjustments : null;
}
