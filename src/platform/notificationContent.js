import { Platform } from 'react-native';

export const COMMON_ANDROID_OPTIONS = {
  smallIcon: 'ic_notification',
  // Without it, pressing the notification opens nothing.
  pressAction: { id: 'default' },
};

/** Notifee parses titles and bodies as HTML on Android only. */
export function escapeNotificationText(text) {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}
