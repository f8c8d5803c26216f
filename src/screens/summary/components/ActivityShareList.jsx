import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import AppText from '../../../components/AppText';
import ListCard from '../../../components/ListCard';
import { t } from '../../../localization/i18n';
import ActivityShareRow from './ActivityShareRow';

function ActivityShareList({ summary }) {
  const navigation = useNavigation();
  const { period, activityShares, isCurrent } = summary;
  const hasComparison = activityShares[0].changeMs !== null;

  return (
    <>
      <ListCard>
        {activityShares.map(share => (
          <ActivityShareRow
            key={share.activityId}
            share={share}
            hasTrend={period.kind === 'week'}
            onPress={() =>
              navigation.navigate('ActivityDetail', {
                activityId: share.activityId,
                period,
              })
            }
          />
        ))}
      </ListCard>
      {hasComparison && (
        <AppText
          variant="caption"
          tone="textMuted"
          className="px-4 text-center"
        >
          {t(isCurrent ? 'summary.partialComparison' : 'summary.comparison')}
        </AppText>
      )}
    </>
  );
}

export default memo(ActivityShareList);
