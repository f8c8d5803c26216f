import { View } from 'react-native';
import { formatPercent } from '../../../localization/formatSummary';
import { t } from '../../../localization/i18n';
import ActivitySpotlight from './ActivitySpotlight';
import CardFrame from './CardFrame';
import RankPanel from './RankPanel';

const TOP_ACTIVITY_COUNT = 3;

export default function TopActivitiesCard({ summary }) {
  const shares = summary.activityShares.slice(0, TOP_ACTIVITY_COUNT);

  return (
    <CardFrame
      kind="topActivities"
      period={summary.period}
      label={t('recap.topActivities.label', { activityCount: shares.length })}
      title={t('recap.topActivities.title')}
    >
      {shares.length === 1 ? (
        <ActivitySpotlight
          activity={shares[0].activity}
          durationMs={shares[0].durationMs}
          caption={t('summary.detail.share', {
            percent: formatPercent(shares[0].percent),
          })}
        />
      ) : (
        <View className="gap-4">
          {shares.map((share, index) => (
            <RankPanel key={share.activityId} share={share} rank={index + 1} />
          ))}
        </View>
      )}
    </CardFrame>
  );
}
