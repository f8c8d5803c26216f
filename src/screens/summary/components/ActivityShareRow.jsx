import { Pressable, View } from 'react-native';
import ActivityIcon from '../../../components/ActivityIcon';
import AppText from '../../../components/AppText';
import {
  formatDuration,
  formatShortDuration,
} from '../../../localization/formatDurations';
import {
  formatPercent,
  formatTrend,
} from '../../../localization/formatSummary';
import { t } from '../../../localization/i18n';
import ShareBar from './ShareBar';

export default function ActivityShareRow({ share, hasTrend, onPress }) {
  const { activity, durationMs, percent } = share;
  const label = `${activity.name}, ${formatDuration(
    durationMs,
  )}, ${formatPercent(percent)}`;

  return (
    <Pressable
      role="button"
      aria-label={hasTrend ? `${label}. ${formatTrend(share, 'long')}` : label}
      accessibilityHint={t('summary.detailHint')}
      className="flex-row items-center gap-3 py-3 active:opacity-60"
      onPress={onPress}
    >
      <ActivityIcon activity={activity} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText weight="semibold" className="max-w-full">
            {activity.name}
          </AppText>
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <AppText weight="bold">{formatShortDuration(durationMs)}</AppText>
            <AppText variant="caption" tone="textMuted">
              {formatPercent(percent)}
            </AppText>
          </View>
        </View>
        <ShareBar percent={percent} color={activity.color} />
        {hasTrend && (
          <AppText variant="caption" tone="textMuted">
            {formatTrend(share, 'short')}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
