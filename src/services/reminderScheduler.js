import { Mutex } from 'async-mutex';
import { listReminders, updateReminder } from '../database/reminderRepository';
import { getUtcOffset } from '../domain/periods';
import { isPossiblyOverdue, isScheduled } from '../domain/reminderTriggers';

/**
 * Keeps the notifier's triggers equal to the stored reminders. Whatever changes either runs inside
 * runExclusive, and so does every call of the other functions.
 */
export function createReminderScheduler(store, notifier) {
  const mutex = new Mutex();
  // The { utcOffset, isExact } under which this process created the triggers. A new process
  // replaces them all, since a force-stop may have ended the last one.
  let triggerConditions = null;

  async function cancelTriggers(notificationIds) {
    if (notificationIds.length > 0) {
      await notifier.cancel(notificationIds);
    }
  }

  async function rescheduleReminder(reminder) {
    const notificationIds = await notifier.schedule(reminder, {
      isReconciling: true,
    });
    if (notificationIds.join() === reminder.notificationIds.join()) {
      return;
    }
    try {
      await store.write(['reminders'], connection =>
        updateReminder(connection, { ...reminder, notificationIds }),
      );
    } catch (error) {
      await cancelTriggers(notificationIds);
      throw error;
    }
  }

  /** One reminder's failure does not stop the others; the first failure is rethrown. */
  async function rescheduleReminders(reminders) {
    const errors = [];
    for (const reminder of reminders) {
      await rescheduleReminder(reminder).catch(error => errors.push(error));
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  /**
   * Cancels orphaned triggers and schedules each enabled reminder again: Android still lists the
   * ids of alarms that a force-stop removed, and repeats at fixed intervals across zone changes.
   */
  async function reconcile() {
    const reminders = await store.read(listReminders);
    const scheduledIds = new Set(await notifier.getScheduledIds());
    const ownedIds = new Set(
      reminders.flatMap(reminder => reminder.notificationIds),
    );
    await cancelTriggers([...scheduledIds].filter(id => !ownedIds.has(id)));

    const permission = await notifier.getPermissionStatus();
    const enabledReminders = reminders.filter(reminder => reminder.enabled);
    if (!permission.isGranted && enabledReminders.length > 0) {
      return;
    }
    const conditions = {
      utcOffset: getUtcOffset(Date.now()),
      isExact: permission.canScheduleExactAlarms,
    };

    // Replacing an overdue alarm would skip its occurrence.
    const isAwaitingDelivery = reminder =>
      triggerConditions?.utcOffset === conditions.utcOffset &&
      isScheduled(reminder, scheduledIds) &&
      isPossiblyOverdue(reminder, triggerConditions.isExact, Date.now());
    const replaceableReminders = enabledReminders.filter(
      reminder => !isAwaitingDelivery(reminder),
    );
    await rescheduleReminders(replaceableReminders);

    if (replaceableReminders.length === enabledReminders.length) {
      triggerConditions = conditions;
    }
  }

  return {
    runExclusive: operation => mutex.runExclusive(operation),
    cancelTriggers,
    reconcile,
  };
}
