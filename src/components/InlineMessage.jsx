import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

const SURFACE_CLASSES = {
  danger: 'bg-danger-surface',
  warning: 'bg-warning-surface',
};

/** An error (tone 'danger') or a notice (tone 'warning') beside what it concerns. */
export default function InlineMessage({ message, tone = 'danger' }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View
      accessible
      role="alert"
      className={`flex-row items-center gap-2.5 rounded-tile px-4 py-3 ${SURFACE_CLASSES[tone]}`}
    >
      <Icon icon={faCircleExclamation} tone={tone} />
      <AppText
        variant="caption"
        weight="semibold"
        tone={tone}
        className="flex-1"
      >
        {message}
      </AppText>
    </View>
  );
}
