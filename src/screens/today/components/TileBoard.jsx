import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import GroupSections from '../../../components/GroupSections';
import { showErrorToast } from '../../../components/toasts';
import { useRunCommand } from '../../../context/CommandContext';
import { useServices } from '../../../context/ServicesContext';
import { isStartable } from '../../../domain/activities';
import { useActivities, useDeviceState } from '../../../hooks/coreQueries';
import { t } from '../../../localization/i18n';
import CurrentSuggestions from './CurrentSuggestions';
import TodayGrid from './TodayGrid';

/** The suggestions and the tiles of every group. */
function TileBoard() {
  const navigation = useNavigation();
  const services = useServices();
  const runCommand = useRunCommand();
  const activities = useActivities().filter(isStartable);
  const { collapsedGroups } = useDeviceState();

  const toggleActivity = useCallback(
    ({ id }) => runCommand({ type: 'toggle', activityId: id, source: 'tap' }),
    [runCommand],
  );
  const editActivity = useCallback(
    ({ id }) => navigation.navigate('ActivityEdit', { activityId: id }),
    [navigation],
  );

  if (activities.length === 0) {
    return (
      <EmptyState
        icon={faEyeSlash}
        title={t('today.noActivities.title')}
        body={t('today.noActivities.body')}
      >
        <Button
          label={t('today.noActivities.action')}
          onPress={() => navigation.navigate('Activities')}
        />
      </EmptyState>
    );
  }
  return (
    <View className="-mt-1 gap-1.5">
      <CurrentSuggestions onPress={toggleActivity} onEdit={editActivity} />
      <GroupSections
        visibleCount={4}
        activities={activities}
        collapsedGroups={collapsedGroups}
        onToggleGroup={group =>
          services.settings.toggleGroup(group).catch(showErrorToast)
        }
        renderActivities={groupActivities => (
          <TodayGrid
            activities={groupActivities}
            onPress={toggleActivity}
            onEdit={editActivity}
          />
        )}
      />
    </View>
  );
}

export default memo(TileBoard);
