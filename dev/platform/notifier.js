import { readDeviceState, writeDeviceState } from '../deviceState';
import { showSystemBanner } from './systemBanner';

const POLL_INTERVAL_MS = 1000;
const MINUTE_MS = 60_000;

const isGranted = () => !readDeviceState('isNotificationPermissionDenied');
const readTriggers = () => readDeviceState('notificationTriggers') ?? [];
const writeTriggers = triggers =>
  writeDeviceState('notificationTriggers', triggers);

function getNextOccurrence({ time, weekday }, afterTime) {
  const [hours, minutes] = time.split(':').map(Number);
  const date = new Date(afterTime);
  date.setDate(date.getDate() + ((weekday - date.getDay() + 7) % 7));
  date.setHours(hours, minutes, 0, 0);
  if (date.getTime() <= afterTime) {
    date.setDate(date.getDate() + 7);
  }
  return date.getTime();
}

function deliverDueTriggers() {
  const now = Date.now();
  const triggers = readTriggers();
  for (const trigger of triggers.filter(({ dueAt }) => dueAt <= now)) {
    trigger.dueAt = getNextOccurrence(trigger, now);
    writeTriggers(triggers);
    if (isGranted()) {
      showSystemBanner('Thông báo', trigger.message);
    }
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

    async schedule({ id, time, weekdays, message }) {
      // A reminder saved within its own minute is due at once.
      const afterTime = Date.now() - MINUTE_MS;
      const triggers = weekdays.map(weekday => ({
        id: `${id}-${weekday}`,
        time,
        weekday,
        message,
        dueAt: getNextOccurrence({ time, weekday }, afterTime),
      }));
      const notificationIds = triggers.map(trigger => trigger.id);
      removeTriggers(notificationIds);
      writeTriggers([...readTriggers(), ...triggers]);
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
