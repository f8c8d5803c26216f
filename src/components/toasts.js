import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { formatError } from '../localization/formatError';

const VISIBLE_MS = 3000;
const LONG_VISIBLE_MS = 7000;

function presentToast({ message, action, isError = false }) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'app',
    visibilityTime: action || isError ? LONG_VISIBLE_MS : VISIBLE_MS,
    props: { message, action, isError },
  });
}

/** action is an optional { label, onPress }. Toasts render beneath sheets, so a sheet shows its messages inline. */
export function showToast(message, action) {
  presentToast({ message, action });
}

export function showErrorToast(error, fallbackKey) {
  presentToast({ message: formatError(error, fallbackKey), isError: true });
}
