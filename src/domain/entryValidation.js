import { MAX_NOTE_LENGTH, MIN_ENTRY_TIME } from '../constants/limits';
import { RuleError } from './RuleError';
import { isTooShort } from './overlap';
import { countCodePoints } from './text';

/**
 * Throws a RuleError, with the invalid field in params, unless entry is valid by itself.
 * A time that equals storedEntry's may lie in the future: the clock may have been set back.
 */
export function validateEntry(entry, storedEntry, now) {
  const isNewFutureTime = field =>
    entry[field] > now && entry[field] !== storedEntry?.[field];

  if (!entry.activityId) {
    throw new RuleError('activityRequired', { field: 'activityId' });
  }
  if (countCodePoints(entry.note) > MAX_NOTE_LENGTH) {
    throw new RuleError('noteTooLong', {
      field: 'note',
      maxLength: MAX_NOTE_LENGTH,
    });
  }
  if (entry.startAt < MIN_ENTRY_TIME) {
    throw new RuleError('startTooEarly', { field: 'startAt' });
  }
  if (isNewFutureTime('startAt')) {
    throw new RuleError('startInFuture', { field: 'startAt' });
  }
  if (entry.endAt !== null && entry.endAt <= entry.startAt) {
    throw new RuleError('endNotAfterStart', { field: 'endAt' });
  }
  if (isNewFutureTime('endAt')) {
    throw new RuleError('endInFuture', { field: 'endAt' });
  }
  if (isTooShort(entry)) {
    throw new RuleError('tooShort', { field: 'endAt' });
  }
}
