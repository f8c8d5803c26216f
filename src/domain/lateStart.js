import { MIN_ENTRY_TIME } from '../constants/limits';
import { MINUTE_MS } from '../constants/time';
import { RuleError } from './RuleError';
import { applyAdjustments, findRunningEntry, updateEntry } from './entries';
import { findAdjustments, isOverlapping } from './overlap';

export const LATE_START_MINUTES = [5, 15, 30];
const LATE_START_WINDOW_MS = 2 * MINUTE_MS;
const TAP_SOURCES = ['tap', 'widget'];

/** Returns the time until which runningEntry offers an earlier start, or 0 if no tap made it. */
export function getLateStartDeadline({ source, createdAt }) {
  return TAP_SOURCES.includes(source) ? createdAt + LATE_START_WINDOW_MS : 0;
}

function findLateStart(latestEntries, minuteCount) {
  const runningEntry = findRunningEntry(latestEntries);
  if (!runningEntry) {
    return null;
  }
  const range = {
    startAt: runningEntry.startAt - minuteCount * MINUTE_MS,
    endAt: null,
  };
  const conflicts = latestEntries.filter(
    entry => entry !== runningEntry && isOverlapping(entry, range),
  );
  const adjustments = findAdjustments(range, conflicts);
  return adjustments && range.startAt >= MIN_ENTRY_TIME
    ? { runningEntry, range, conflicts, adjustments }
    : null;
}

/** latestEntries holds the last two entries in start order. */
export function canStartEarlier(latestEntries, minuteCount) {
  return findLateStart(latestEntries, minuteCount) !== null;
}

export function planLateStart(latestEntries, minuteCount, context) {
  const lateStart = findLateStart(latestEntries, minuteCount);
  if (!lateStart) {
    throw new RuleError('lateStartUnavailable');
  }
  const { runningEntry, range, conflicts, adjustments } = lateStart;
  return {
    kind: 'lateStart',
    before: [...conflicts, runningEntry],
    after: [
      ...applyAdjustments(adjustments, context),
      updateEntry(runningEntry, range, context),
    ],
  };
}
