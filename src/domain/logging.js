import { MIN_ENTRY_DURATION_MS, MIN_ENTRY_TIME } from '../constants/limits';
import { RuleError } from './RuleError';
import { createEntry, findRunningEntry, updateEntry } from './entries';
import { validateEntry } from './entryValidation';
import { isForgotten } from './forgottenTimer';
import { isTooShort } from './overlap';

function planStart({ activityId, source }, latestEntry, context) {
  const { now } = context;
  if (now < MIN_ENTRY_TIME) {
    throw new RuleError('clockTooEarly');
  }
  const startAt = Math.max(now, latestEntry?.endAt ?? now);
  if (startAt - now >= MIN_ENTRY_DURATION_MS) {
    throw new RuleError('overlap', { conflict: latestEntry, referenceAt: now });
  }
  return {
    kind: 'start',
    before: [],
    after: [createEntry({ activityId, startAt, source }, context)],
  };
}

function planStop(runningEntry, context) {
  const stopped = updateEntry(runningEntry, { endAt: context.now }, context);
  return isTooShort(stopped)
    ? { kind: 'discardShort', before: [runningEntry], after: [] }
    : { kind: 'stop', before: [runningEntry], after: [stopped] };
}

function planSwitch(
  { activityId, source },
  runningEntry,
  previousEntry,
  context,
) {
  const { now } = context;
  const before = [runningEntry];
  const stopped = updateEntry(runningEntry, { endAt: now }, context);
  const started = createEntry({ activityId, startAt: now, source }, context);
  if (!isTooShort(stopped)) {
    return { kind: 'switch', before, after: [stopped, started] };
  }
  const roundedStartAt = now - MIN_ENTRY_DURATION_MS;
  if (roundedStartAt >= (previousEntry?.endAt ?? MIN_ENTRY_TIME)) {
    return {
      kind: 'roundUp',
      before,
      after: [{ ...stopped, startAt: roundedStartAt }, started],
    };
  }
  const { startAt, note } = runningEntry;
  return { kind: 'replace', before, after: [{ ...started, startAt, note }] };
}

/**
 * Returns the change that command makes, or null if it changes nothing.
 * command is { type: 'toggle' | 'start' | 'stop', activityId, source }, and latestEntries holds
 * the last two entries in start order.
 */
export function planCommand(command, latestEntries, deviceState, context) {
  const runningEntry = findRunningEntry(latestEntries);
  if (!runningEntry) {
    return command.type === 'stop'
      ? null
      : planStart(command, latestEntries.at(-1), context);
  }
  const isSameActivity = runningEntry.activityId === command.activityId;
  if (command.type === 'start' && isSameActivity) {
    return null;
  }
  const isStop = command.type === 'stop' || isSameActivity;
  if (context.now < runningEntry.startAt) {
    throw new RuleError('clockBeforeStart', { runningEntry });
  }
  if (isForgotten(runningEntry, deviceState, context.now)) {
    throw new RuleError('forgottenTimer', {
      runningEntry,
      nextCommand: isStop ? null : command,
    });
  }
  return isStop
    ? planStop(runningEntry, context)
    : planSwitch(command, runningEntry, latestEntries.at(-2), context);
}

/** Returns the change that ends runningEntry at endAt, then starts nextCommand (or null) now. */
export function planStopAt(runningEntry, endAt, nextCommand, context) {
  const stopped = updateEntry(runningEntry, { endAt }, context);
  validateEntry(stopped, runningEntry, context.now);
  if (!nextCommand) {
    return { kind: 'stop', before: [runningEntry], after: [stopped] };
  }
  const { after } = planStart(nextCommand, stopped, context);
  return { kind: 'switch', before: [runningEntry], after: [stopped, ...after] };
}
