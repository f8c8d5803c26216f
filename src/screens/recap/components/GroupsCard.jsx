import { View } from 'react-native';
import RingChart from '../../../components/RingChart';
import { GROUP_COLORS } from '../../../constants/theme';
import { sumDurations } from '../../../domain/totals';
import { formatShortDuration } from '../../../localization/formatDurations';
import { formatPercent } from '../../../localization/formatSummary';
import { t } from '../../../localization/i18n';
import CardFrame from './CardFrame';
import CardText from './CardText';

function listGroupArcs({ groupShares, segments }) {
  const totalMs = sumDurations(segments);
  let end = 0;
  return groupShares.map(({ group, durationMs }) => {
    const start = end;
    end += durationMs / totalMs;
    return { color: GROUP_COLORS[group], start, end };
  });
}

export default function GroupsCard({ summary }) {
  const [largestShare] = summary.groupShares;

  return (
    <CardFrame
      kind="groups"
      period={summary.period}
      label={t('recap.groups.label')}
      title={t('recap.groups.title')}
    >
      <RingChart arcs={listGroupArcs(summary)} size={290} thickness={54}>
        <CardText size={48} weight="extrabold">
          {formatPercent(largestShare.percent)}
        </CardText>
        <CardText size={21}>{t(`groups.${largestShare.group}`)}</CardText>
      </RingChart>
      <View className="mt-7 gap-3">
        {summary.groupShares.map(({ group, durationMs, percent }) => (
          <View key={group} accessible className="flex-row items-center gap-4">
            <View
              className="h-4 w-4 rounded-full"
              style={{ backgroundColor: GROUP_COLORS[group] }}
            />
            <CardText size={25} weight="semibold" className="flex-1">
              {t(`groups.${group}`)}
            </CardText>
            <CardText size={21}>{formatShortDuration(durationMs)}</CardText>
            <CardText size={25} weight="extrabold" className="w-20 text-right">
              {formatPercent(percent)}
            </CardText>
          </View>
        ))}
      </View>
    </CardFrame>
  );
}
