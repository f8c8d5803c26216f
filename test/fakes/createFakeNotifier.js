import { Platform } from 'react-native';
import { isInDueMinute, listTriggers } from '../../src/domain/reminderTriggers';

export function createFakeNotifier(runningNotifier) {
  /** The { id, time, weekdays, message } of each trigger, by notification id. */
  const scheduled = new Map();
  /** Every { notificationId, message } on display. */
  const displayed = [];

  const notifier = {
    scheduled,
    displayed,
    isPermissionGranted: true,
    canScheduleExactAlarms: true,
    triggerLimit: Platform.OS === 'android' ? 50 : 64,

    requestPermission: jest.fn(async () => notifier.isPermissionGranted),

    getPermissionStatus: jest.fn(async () => ({
      isGranted: notifier.isPermissionGranted,
      canScheduleExactAlarms: notifier.canScheduleExactAlarms,
    })),

    schedule: jest.fn(async (reminder, { isReconciling = false } = {}) => {
      const { id, time, message } = reminder;
      const triggers = listTriggers(reminder);
      for (const { notificationId, weekdays } of triggers) {
        scheduled.set(notificationId, { id, time, weekdays, message });
      }
      if (!isReconciling && isInDueMinute(reminder, Date.now())) {
        displayed.push({ notificationId: `${id}:now`, message });
      }
      return triggers.map(trigger => trigger.notificationId);
    }),

    cancel: jest.fn(async notificationIds => {
      notificationIds.forEach(id => scheduled.delete(id));
    }),

    cancelAll: jest.fn(async () => {
      scheduled.clear();
      displayed.length = 0;
      runningNotifier.notification = null;
    }),

    getScheduledIds: jest.fn(async () => [...scheduled.keys()]),

    openAlarmSettings: jest.fn(async () => {}),

    /** Displays the notification of a scheduled trigger, and returns it. */
    fire(notificationId) {
      if (!scheduled.has(notificationId)) {
        throw new Error(`notificationId ${notificationId} is not scheduled`);
      }
      const { message } = scheduled.get(notificationId);
      displayed.push({ notificationId, message });
      return displayed.at(-1);
    },
  };
  return notifier;
}
