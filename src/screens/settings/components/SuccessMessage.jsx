import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';

/** A confirmation inside a sheet, where a toast would be hidden. */
export default function SuccessMessage({ message }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View className="min-h-[56px] flex-row items-center gap-3 rounded-tile bg-primary-surface px-4 py-2">
      <Icon icon={faCircleCheck} size={20} tone="primary" />
      <AppText weight="bold" tone="primary" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
