import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { useReloadLock } from '../../../hooks/useReloadLock';

/** Stands in for the row or button that started a long task. progress is from 0 to 1. */
export default function TaskProgress({ label, progress }) {
  const percent = Math.floor(progress * 100);
  useReloadLock();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="min-h-[56px] justify-center gap-1.5 py-2.5"
    >
      <View className="flex-row items-center justify-between gap-3">
        <AppText weight="semibold" className="shrink">
          {label}
        </AppText>
        <AppText variant="caption" tone="textMuted" isTabular>
          {percent}%
        </AppText>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-border">
        <View
          className="h-full rounded-full bg-primary"
          style={{ width: `${percent}%` }}
        />
      </View>
    </View>
  );
}
