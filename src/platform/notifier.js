import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { REMINDER_CHANNEL_ID } from '../constants/notificationChannels';
import {
  getNextOccurrence,
  isInDueMinute,
  listTriggers,
} from '../domain/reminderTriggers';
import { t } from '../localization/i18n';
import {
  COMMON_ANDROID_OPTIONS,
  escapeNotificationText,
} from './notificationContent';

async function toPermissionStatus({ authorizationStatus, android }, channelId) {
  return {
    isGranted:
      authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
      !(await notifee.isChannelBlocked(channelId)),
    canScheduleExactAlarms:
      android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function getPermissionStatus(channelId = REMINDER_CHANNEL_ID) {
  return toPermissionStatus(await notifee.getNotificationSettings(), channelId);
}

// Android silently drops an exact alarm that lacks the permission.
async function getAlarmType() {
  const { canScheduleExactAlarms } = await getPermissionStatus();
  return canScheduleExactAlarms
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

function buildNotification(notificationId, message) {
  return {
    id: notificationId,
    title: t('app.name'),
    body: escapeNotificationText(message),
    android: {
      ...COMMON_ANDROID_OPTIONS,
      channelId: REMINDER_CHANNEL_ID,
      sound: 'default',
    },
    ios: { sound: 'default' },
  };
}

async function createTriggers(triggers, { time, message }) {
  await notifee.createChannel({
    id: REMINDER_CHANNEL_ID,
    name: t('notifications.reminderChannel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const alarmType = await getAlarmType();
  for (const { notificationId, isDaily, weekdays } of triggers) {
    await notifee.createTriggerNotification(
      buildNotification(notificationId, message),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: getNextOccurrence({ time, weekdays }, Date.now()),
        repeatFrequency: isDaily
          ? RepeatFrequency.DAILY
          : RepeatFrequency.WEEKLY,
        alarmManager: { type: alarmType },
      },
    );
  }
}

export const notifier = {
  triggerLimit: Platform.OS === 'android' ? 50 : 64,

  getPermissionStatus,

  async requestPermission(channelId = REMINDER_CHANNEL_ID) {
    const { isGranted } = await toPermissionStatus(
      await notifee.requestPermission(),
      channelId,
    );
    return isGranted;
  },

  /**
   * Creates or replaces all of the reminder's triggers, or leaves none. In its due minute
   * the reminder is also displayed at once, unless isReconciling: it has fired already.
   */
  async schedule(reminder, { isReconciling = false } = {}) {
    const triggers = listTriggers(reminder);
    const notificationIds = triggers.map(trigger => trigger.notificationId);
    const isDueNow = !isReconciling && isInDueMinute(reminder, Date.now());
    try {
      await createTriggers(triggers, reminder);
      if (isDueNow) {
        // On iOS, reusing a trigger's id would replace that trigger.
        await notifee.displayNotification(
          buildNotification(`${reminder.id}:now`, reminder.message),
        );
      }
    } catch (error) {
      await notifee.cancelTriggerNotifications(notificationIds);
      throw error;
    }
    return notificationIds;
  },

  cancel(notificationIds) {
    return notifee.cancelTriggerNotifications(notificationIds);
  },

  /** Also removes every displayed notification, including the running one. */
  cancelAll() {
    return notifee.cancelAllNotifications();
  },

  getScheduledIds() {
    return notifee.getTriggerNotificationIds();
  },

  openAlarmSettings() {
    return notifee.openAlarmPermissionSettings();
  },
};
