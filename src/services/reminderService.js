import { v4 as createId } from 'uuid';
import {
  deleteReminder,
  insertReminders,
  listReminders,
  updateReminder,
} from '../database/reminderRepository';
import { RuleError } from '../domain/RuleError';
import { isScheduled } from '../domain/reminderTriggers';
import {
  normalizeReminder,
  validateReminder,
  validateTriggerCount,
} from '../domain/reminders';

function getReminder(reminders, id) {
  const reminder = reminders.find(other => other.id === id);
  if (!reminder) {
    throw new RuleError('reminderNotFound');
  }
  return reminder;
}

export function createReminderService(store, notifier, scheduler) {
  /** Commits operation. If that fails, cancels newIds and restores the stored reminders' triggers. */
  async function writeOrRestore(newIds, operation) {
    try {
      await store.write(['reminders'], operation);
    } catch (error) {
      // The caller reports the write's error, and the next foreground reconciles again.
      await scheduler.cancelTriggers(newIds).catch(() => {});
      await scheduler.reconcile().catch(() => {});
      throw error;
    }
  }

  /** Resolves to { notificationIds, notice }. notificationIds is empty if nothing was scheduled. */
  async function scheduleReminder(reminder, isFirstEnabled) {
    try {
      if (!(await notifier.requestPermission())) {
        return { notificationIds: [], notice: 'permissionDenied' };
      }
      const { canScheduleExactAlarms } = await notifier.getPermissionStatus();
      return {
        notificationIds: await notifier.schedule(reminder),
        notice:
          isFirstEnabled && !canScheduleExactAlarms ? 'inexactAlarms' : null,
      };
    } catch {
      return { notificationIds: [], notice: 'scheduleFailed' };
    }
  }

  async function saveReminder({ id, fields }) {
    const reminders = await store.read(listReminders);
    const storedReminder = id ? getReminder(reminders, id) : null;
    const draft = normalizeReminder({
      ...storedReminder,
      ...fields,
      id: id ?? createId(),
    });
    validateReminder(draft);
    if (draft.enabled) {
      const others = reminders.filter(other => other !== storedReminder);
      validateTriggerCount([...others, draft], notifier.triggerLimit);
    }

    await scheduler.cancelTriggers(storedReminder?.notificationIds ?? []);
    const isFirstEnabled = !reminders.some(other => other.enabled);
    const { notificationIds, notice } = draft.enabled
      ? await scheduleReminder(draft, isFirstEnabled)
      : { notificationIds: [], notice: null };
    const enabled = notificationIds.length > 0;
    const reminder = { ...draft, enabled, notificationIds };
    await writeOrRestore(notificationIds, connection =>
      storedReminder
        ? updateReminder(connection, reminder)
        : insertReminders(connection, [reminder]),
    );
    return { reminder, notice };
  }

  async function removeReminder(id) {
    const reminder = getReminder(await store.read(listReminders), id);
    await scheduler.cancelTriggers(reminder.notificationIds);
    await writeOrRestore([], connection => deleteReminder(connection, id));
  }

  async function readStatus(channelId) {
    const reminders = await store.read(listReminders);
    const scheduledIds = new Set(await notifier.getScheduledIds());
    return {
      ...(await notifier.getPermissionStatus(channelId)),
      unscheduledIds: reminders
        .filter(
          reminder => reminder.enabled && !isScheduled(reminder, scheduledIds),
        )
        .map(reminder => reminder.id),
    };
  }

  return {
    list: () => store.read(listReminders),

    /** Resolves to { isGranted, canScheduleExactAlarms, unscheduledIds }; the last are ids of enabled reminders. */
    getStatus: channelId => scheduler.runExclusive(() => readStatus(channelId)),

    /**
     * draft is { id, fields }: the changed fields, or, without id, all fields of a new reminder.
     * Resolves to { reminder, notice }. With the notice 'permissionDenied' or 'scheduleFailed' the
     * reminder was stored disabled; with 'inexactAlarms' it may be delivered late.
     */
    save: draft => scheduler.runExclusive(() => saveReminder(draft)),

    remove: id => scheduler.runExclusive(() => removeReminder(id)),
    reconcile: () => scheduler.runExclusive(scheduler.reconcile),
  };
}
