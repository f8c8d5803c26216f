import { MIN_ENTRY_DURATION_MS } from '../constants/limits';
import { HOUR_MS } from '../constants/time';
import { clamp } from './numbers';

const FORGOTTEN_AFTER_MS = 16 * HOUR_MS;

export function isOverdue(runningEntry, now) {
  return (
    runningEntry !== null && now - runningEntry.startAt > FORGOTTEN_AFTER_MS
  );
}

/** True while the forgotten-timer banner is due. */
export function isForgotten(runningEntry, { dismissedEntryId }, now) {
  return isOverdue(runningEntry, now) && runningEntry.id !== dismissedEntryId;
}

export function getDefaultEndTime({ startAt }, { lastForegroundAt }) {
  return clamp(
    lastForegroundAt,
    startAt + MIN_ENTRY_DURATION_MS,
    startAt + FORGOTTEN_AFTER_MS,
  );
}
