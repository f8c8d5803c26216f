import { Mutex } from 'async-mutex';
import {
  getDeviceState,
  setDeviceState,
} from '../database/deviceStateRepository';
import { listReminders, updateReminder } from '../database/reminderRepository';
import { isPossiblyOverdue, isScheduled } from '../domain/reminderTriggers';

/**
 * Keeps the notifier's triggers equal to the stored reminders. Whatever changes either runs inside
 * runExclusive, and so does every call of the other functions.
 */
export function createReminderScheduler(store, notifier) {
  const mutex = new Mutex();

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
    if (!permission.isGranted) {
      return;
    }
    const conditions = {
      utcOffset: -new Date().getTimezoneOffset(),
      isExact: permission.canScheduleExactAlarms,
    };
    // The conditions under which the existing triggers were created.
    const { triggerConditions } = await store.read(getDeviceState);
    const { utcOffset, isExact } = triggerConditions ?? conditions;

    // Replacing an overdue alarm would skip its occurrence.
    const isAwaitingDelivery = reminder =>
      utcOffset === conditions.utcOffset &&
      isScheduled(reminder, scheduledIds) &&
      isPossiblyOverdue(reminder, isExact, Date.now());
    const enabledReminders = reminders.filter(reminder => reminder.enabled);
    const replaceableReminders = enabledReminders.filter(
      reminder => !isAwaitingDelivery(reminder),
    );
    await rescheduleReminders(replaceableReminders);

    if (
      replaceableReminders.length === enabledReminders.length &&
      JSON.stringify(conditions) !== JSON.stringify(triggerConditions)
    ) {
      await store.write(['deviceState'], connection =>
        setDeviceState(connection, 'triggerConditions', conditions),
      );
    }
  }

  return {
    runExclusive: operation => mutex.runExclusive(operation),
    cancelTriggers,
    reconcile,
  };
}
