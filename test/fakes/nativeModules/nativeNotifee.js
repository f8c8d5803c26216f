import { NativeModules } from 'react-native';

// Importing this module installs the fake, so import it before the adapter.

const METHOD_NAMES = [
  'cancelAllNotifications',
  'cancelAllNotificationsWithIds',
  'cancelDisplayedNotification',
  'cancelTriggerNotificationsWithIds',
  'createChannel',
  'createTriggerNotification',
  'displayNotification',
  'getNotificationSettings',
  'getTriggerNotificationIds',
  'isChannelBlocked',
  'openAlarmPermissionSettings',
  'requestPermission',
];

export const nativeNotifee = {
  ANDROID_API_LEVEL: 34,
  addListener() {},
  removeListeners() {},
};

NativeModules.NotifeeApiModule = nativeNotifee;

beforeEach(() => {
  for (const methodName of METHOD_NAMES) {
    nativeNotifee[methodName] = jest.fn(async () => {});
  }
});
