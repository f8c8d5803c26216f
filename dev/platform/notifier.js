import {
  getNextOccurrence,
  isInDueMinute,
  listTriggers,
} from '../../src/domain/reminderTriggers';
import { readDeviceState, writeDeviceState } from '../deviceState';
import { showSystemBanner } from './systemBanner';

const POLL_INTERVAL_MS = 1000;

const isGranted = () => !readDeviceState('isNotificationPermissionDenied');
const readTriggers = () => readDeviceState('notificationTriggers') ?? [];
const writeTriggers = triggers =>
  writeDeviceState('notificationTriggers', triggers);

function showNotification(message) {
  if (isGranted()) {
    showSystemBanner('Thông báo', message);
  }
}

function deliverDueTriggers() {
  const now = Date.now();
  const triggers = readTriggers();
  for (const trigger of triggers.filter(({ dueAt }) => dueAt <= now)) {
    trigger.dueAt = getNextOccurrence(trigger, now);
    writeTriggers(triggers);
    showNotification(trigger.message);
  }
}

function removeTriggers(ids) {
  writeTriggers(readTriggers().filter(({ id }) => !ids.includes(id)));
}

export function createNotifier() {
  setInterval(deliverDueTriggers, POLL_INTERVAL_MS);

  return {
    triggerLimit: 50,
    requestPermission: async () => isGranted(),
    getPermissionStatus: async () => ({
      isGranted: isGranted(),
      canScheduleExactAlarms: true,
    }),

    async schedule(reminder, { isReconciling = false } = {}) {
      const { time, message } = reminder;
      const now = Date.now();
      const triggers = listTriggers(reminder).map(
        ({ notificationId, weekdays }) => ({
          id: notificationId,
          time,
          weekdays,
          message,
          dueAt: getNextOccurrence({ time, weekdays }, now),
        }),
      );
      const notificationIds = triggers.map(trigger => trigger.id);
      removeTriggers(notificationIds);
      writeTriggers([...readTriggers(), ...triggers]);
      if (!isReconciling && isInDueMinute(reminder, now)) {
        showNotification(message);
      }
      return notificationIds;
    },

    cancel: async ids => removeTriggers(ids),
    cancelAll: async () => writeTriggers([]),
    getScheduledIds: async () => readTriggers().map(({ id }) => id),
    openAlarmSettings: async () =>
      showSystemBanner(
        'Cài đặt hệ thống',
        'Trên điện thoại, trang “Chuông báo và lời nhắc” sẽ mở ra.',
      ),
  };
}
