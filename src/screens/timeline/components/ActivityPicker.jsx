import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useState } from 'react';
import { View } from 'react-native';
import ActivityGrid from '../../../components/ActivityGrid';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import GroupSections from '../../../components/GroupSections';
import SuggestionRow from '../../../components/SuggestionRow';
import TextField from '../../../components/TextField';
import { searchActivities } from '../../../domain/activities';
import { useActivities } from '../../../hooks/coreQueries';
import { useCollapsedGroups } from '../../../hooks/useCollapsedGroups';
import { useSuggestions } from '../../../hooks/useSuggestions';
import { t } from '../../../localization/i18n';

/** The suggestions for the hour of startAt, then every unarchived activity. header stands above them, except during a search, whose results need the room above the keyboard. */
export default function ActivityPicker({
  startAt,
  selectedId,
  header,
  onSelect,
}) {
  const [searchText, setSearchText] = useState(null);
  const activities = useActivities().filter(activity => !activity.archived);
  const suggestions = useSuggestions(startAt);
  const collapseProps = useCollapsedGroups();
  const renderGrid = gridActivities => (
    <ActivityGrid
      activities={gridActivities}
      selectedId={selectedId}
      onPress={onSelect}
    />
  );

  if (searchText !== null) {
    const matches = searchActivities(activities, searchText);
    return (
      <View className="gap-3">
        <View className="flex-row items-center gap-1">
          <View className="flex-1">
            <TextField
              label={t('picker.search')}
              placeholder={t('picker.search')}
              isLabelHidden
              autoFocus
              autoCorrect={false}
              returnKeyType="search"
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
          <Button
            label={t('common.cancel')}
            aria-label={t('picker.closeSearch')}
            variant="text"
            size="medium"
            maxFontScale={1.3}
            className="-mr-2"
            onPress={() => setSearchText(null)}
          />
        </View>
        {matches.length > 0 ? (
          renderGrid(matches)
        ) : (
          <EmptyState
            icon={faMagnifyingGlass}
            title={t('picker.noMatchTitle')}
            body={t('picker.noMatchBody')}
          />
        )}
      </View>
    );
  }
  return (
    <View className="gap-1.5">
      {header}
      <View className="flex-row items-center gap-2 py-0.5">
        <AppText role="heading" weight="bold" className="flex-1 px-1">
          {t('picker.suggestions')}
        </AppText>
        <Button
          label={t('picker.search')}
          icon={faMagnifyingGlass}
          variant="tonal"
          size="small"
          maxFontScale={1.3}
          onPress={() => setSearchText('')}
        />
      </View>
      <SuggestionRow activities={suggestions} onPress={onSelect} />
      <GroupSections
        visibleCount={1}
        activities={activities}
        renderActivities={renderGrid}
        {...collapseProps}
      />
    </View>
  );
}
