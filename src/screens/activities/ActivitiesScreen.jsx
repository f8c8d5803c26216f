import { faArrowsUpDown } from '@fortawesome/free-solid-svg-icons/faArrowsUpDown';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import GroupSections from '../../components/GroupSections';
import IconButton from '../../components/IconButton';
import Section from '../../components/Section';
import TabScreen from '../../components/TabScreen';
import { useActivities } from '../../hooks/coreQueries';
import { useCollapsedGroups } from '../../hooks/useCollapsedGroups';
import { t } from '../../localization/i18n';
import ActivityList from './components/ActivityList';
import ReorderList from './components/ReorderList';

export default function ActivitiesScreen({ navigation }) {
  const activities = useActivities();
  const collapseProps = useCollapsedGroups();
  const [isReordering, setIsReordering] = useState(false);
  const archivedActivities = activities.filter(activity => activity.archived);
  const GroupList = isReordering ? ReorderList : ActivityList;

  const actions = isReordering ? (
    <Button
      label={t('activities.reorderDone')}
      icon={faCheck}
      size="medium"
      onPress={() => setIsReordering(false)}
    />
  ) : (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={faArrowsUpDown}
        label={t('activities.reorder')}
        tone="primary"
        className="bg-primary-surface"
        onPress={() => setIsReordering(true)}
      />
      <Button
        label={t('activities.add')}
        icon={faPlus}
        variant="tonal"
        size="medium"
        onPress={() => navigation.navigate('ActivityEdit', {})}
      />
    </View>
  );

  return (
    <TabScreen title={t('tabs.Activities')} action={actions}>
      <GroupSections
        visibleCount={2}
        className="-mt-1.5 gap-1.5"
        activities={activities.filter(activity => !activity.archived)}
        renderActivities={groupActivities => (
          <GroupList activities={groupActivities} />
        )}
        {...collapseProps}
      />
      {archivedActivities.length > 0 && !isReordering && (
        <Section label={t('activities.archived')}>
          <ActivityList activities={archivedActivities} />
        </Section>
      )}
    </TabScreen>
  );
}
