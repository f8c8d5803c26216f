import { findActivity } from '../database/activityRepository';
import {
  getDeviceState,
  setDeviceState,
} from '../database/deviceStateRepository';
import { listLatestEntries } from '../database/entryRepository';
import { RuleError } from '../domain/RuleError';
import { isStartable } from '../domain/activities';
import { findRunningEntry } from '../domain/entries';
import { isOverdue } from '../domain/forgottenTimer';
import { planLateStart } from '../domain/lateStart';
import { planCommand, planStopAt } from '../domain/logging';
import { writeDeviceState } from './store';

async function validateLinkedActivity(connection, activityId) {
  const activity = await findActivity(connection, activityId);
  if (!activity || !isStartable(activity)) {
    throw new RuleError('activityUnavailable');
  }
}

/** Starts, switches and stops the running entry. */
export function createLoggingService(store, entryWriter) {
  /** See planCommand for command. Resolves to the change, or null if nothing changed. */
  function runCommand(command) {
    return entryWriter.writeChange(async (connection, context) => {
      if (command.type === 'start') {
        await validateLinkedActivity(connection, command.activityId);
      }
      const latestEntries = await listLatestEntries(connection);
      const deviceState = await getDeviceState(connection);
      return planCommand(command, latestEntries, deviceState, context);
    });
  }

  function stopAt({ entryId, endAt, nextCommand = null }) {
    return entryWriter.writeChange(async (connection, context) => {
      const runningEntry = findRunningEntry(
        await listLatestEntries(connection),
      );
      if (runningEntry?.id !== entryId) {
        throw new RuleError('entryNotRunning');
      }
      return planStopAt(runningEntry, endAt, nextCommand, context);
    });
  }

  function startEarlier(minuteCount) {
    return entryWriter.writeChange(async (connection, context) =>
      planLateStart(await listLatestEntries(connection), minuteCount, context),
    );
  }

  function dismissForgottenTimer(entryId) {
    return writeDeviceState(store, 'dismissedEntryId', entryId);
  }

  /** Keeps the last foreground time within the running entry's first 16 hours. */
  function recordForegroundTime() {
    const now = Date.now();
    return store.write(['deviceState'], async connection => {
      const runningEntry = findRunningEntry(
        await listLatestEntries(connection),
      );
      if (!isOverdue(runningEntry, now)) {
        await setDeviceState(connection, 'lastForegroundAt', now);
      }
    });
  }

  return {
    runCommand,
    stopAt,
    startEarlier,
    dismissForgottenTimer,
    recordForegroundTime,
  };
}
