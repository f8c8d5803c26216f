import { MIN_ENTRY_DURATION_MS } from '../constants/limits';
import { RuleError } from './RuleError';
import { createEntry } from './entries';
import { ceilToMinute, floorToMinute } from './minutes';

/** Returns the first and last whole minute { minimum, maximum } at which entry can be split, or null. */
export function getSplitBounds({ startAt, endAt }, now) {
  const minimum = ceilToMinute(startAt + MIN_ENTRY_DURATION_MS);
  const maximum = floorToMinute((endAt ?? now) - MIN_ENTRY_DURATION_MS);
  return minimum <= maximum ? { minimum, maximum } : null;
}

/** Returns the two parts of entry. The first keeps its id and note. */
export function splitEntry(
  entry,
  { splitAt, firstActivityId, secondActivityId },
  context,
) {
  const bounds = getSplitBounds(entry, context.now);
  if (!bounds || splitAt < bounds.minimum || splitAt > bounds.maximum) {
    throw new RuleError('splitOutOfRange');
  }
  return [
    { ...entry, activityId: firstActivityId, endAt: splitAt },
    createEntry(
      {
        activityId: secondActivityId,
        startAt: splitAt,
        endAt: entry.endAt,
        source: 'split',
      },
      context,
    ),
  ];
}
