import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import ActivityIcon from '../../../components/ActivityIcon';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import { useIsScreenNarrow } from '../../../components/screenSize';
import { t } from '../../../localization/i18n';
import Badge from './Badge';

// On a narrower screen, badges would leave a name a word per line, so they join the caption.
const MIN_BADGE_SCREEN_WIDTH = 260;

export default function ActivityList({ activities }) {
  const navigation = useNavigation();
  const hasBadges = !useIsScreenNarrow(MIN_BADGE_SCREEN_WIDTH);

  function renderRow(activity) {
    const originLabel = activity.isPreset
      ? t('activities.preset')
      : t('activities.custom');
    const hiddenLabel = activity.hidden ? t('activities.hidden') : null;
    const captionParts = [
      activity.archived && t(`groups.${activity.group}`),
      ...(hasBadges ? [] : [originLabel, hiddenLabel]),
    ];
    return (
      <ListRow
        key={activity.id}
        aria-label={[activity.name, originLabel, hiddenLabel]
          .filter(Boolean)
          .join(', ')}
        leading={<ActivityIcon activity={activity} />}
        title={activity.name}
        caption={captionParts.filter(Boolean).join(' · ')}
        trailing={
          hasBadges && (
            <View className="items-end gap-0.5">
              {hiddenLabel && <Badge label={hiddenLabel} />}
              <Badge label={originLabel} isHighlighted={!activity.isPreset} />
            </View>
          )
        }
        onPress={() =>
          navigation.navigate('ActivityEdit', { activityId: activity.id })
        }
      />
    );
  }

  return <ListCard>{activities.map(renderRow)}</ListCard>;
}
