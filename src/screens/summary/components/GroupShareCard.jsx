import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ColorDot from '../../../components/ColorDot';
import { GROUP_COLORS } from '../../../constants/theme';
import { formatPercent } from '../../../localization/formatSummary';
import { t } from '../../../localization/i18n';

export default function GroupShareCard({ groupShares }) {
  const shares = groupShares
    .map(
      ({ group, percent }) =>
        `${t(`groups.${group}`)} ${formatPercent(percent)}`,
    )
    .join(', ');

  return (
    <Card
      accessible
      role="img"
      aria-label={t('summary.groupsLabel', { shares })}
      className="gap-2.5 p-4"
    >
      <View className="h-3.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {groupShares.map(({ group, durationMs }) => (
          <View
            key={group}
            className="min-w-[2px]"
            style={{ flex: durationMs, backgroundColor: GROUP_COLORS[group] }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
        {groupShares.map(({ group, percent }) => (
          <View key={group} className="flex-row items-center gap-1.5">
            <ColorDot color={GROUP_COLORS[group]} />
            <AppText variant="caption" tone="textMuted">
              {t(`groups.${group}`)}
            </AppText>
            <AppText variant="caption" weight="bold">
              {formatPercent(percent)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
