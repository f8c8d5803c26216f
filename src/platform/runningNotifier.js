import notifee, { AndroidImportance, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { RUNNING_CHANNEL_ID } from '../constants/notificationChannels';
import { t } from '../localization/i18n';
import {
  COMMON_ANDROID_OPTIONS,
  escapeNotificationText,
} from './notificationContent';

const NOTIFICATION_ID = 'running';

export const runningNotifier = {
  isSupported: Platform.OS === 'android',

  async show({ title, body, startAt, actions }) {
    await notifee.createChannel({
      id: RUNNING_CHANNEL_ID,
      name: t('notifications.runningChannel'),
      importance: AndroidImportance.LOW,
      vibration: false,
      badge: false,
    });
    await notifee.displayNotification({
      id: NOTIFICATION_ID,
      title: escapeNotificationText(title),
      body: escapeNotificationText(body),
      android: {
        ...COMMON_ANDROID_OPTIONS,
        channelId: RUNNING_CHANNEL_ID,
        // Android 7 has no channels.
        importance: AndroidImportance.LOW,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        timestamp: startAt,
        showTimestamp: true,
        showChronometer: true,
        actions: actions.map(action => ({
          title: escapeNotificationText(action.title),
          pressAction: { id: action.id },
        })),
      },
    });
  },

  hide() {
    return notifee.cancelDisplayedNotification(NOTIFICATION_ID);
  },

  /** Call once, at module scope: a headless task mounts no component. */
  registerActionHandler(handleAction) {
    async function handleEvent({ type, detail }) {
      if (
        type === EventType.ACTION_PRESS &&
        detail.notification.id === NOTIFICATION_ID
      ) {
        await handleAction(detail.pressAction.id);
      }
    }
    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent(handleEvent);
  },
};
