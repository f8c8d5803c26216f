import { View } from 'react-native';
import { GROUP_COLORS } from '../constants/theme';
import { listGroupSections } from '../domain/activities';
import { useFirstPaintItems } from '../hooks/useFirstPaintItems';
import { t } from '../localization/i18n';
import CollapsibleSection from './CollapsibleSection';

/** One collapsible section per group of activities, filled by renderActivities(groupActivities). The first paint holds visibleCount of them. */
export default function GroupSections({
  activities,
  collapsedGroups,
  onToggleGroup,
  renderActivities,
  visibleCount,
  className = '',
}) {
  const sections = useFirstPaintItems(
    listGroupSections(activities),
    visibleCount,
  );

  return (
    <View className={className}>
      {sections.map(section => (
        <CollapsibleSection
          key={section.group}
          title={t(`groups.${section.group}`)}
          color={GROUP_COLORS[section.group]}
          isExpanded={!collapsedGroups.includes(section.group)}
          onToggle={() => onToggleGroup(section.group)}
        >
          {renderActivities(section.activities)}
        </CollapsibleSection>
      ))}
    </View>
  );
}
