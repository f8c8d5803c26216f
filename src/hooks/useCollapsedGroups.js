import { useState } from 'react';
import { toggleItem } from '../domain/lists';

/** Returns GroupSections' collapse props for a list that, unlike Today, does not remember them. */
export function useCollapsedGroups() {
  const [collapsedGroups, setCollapsedGroups] = useState([]);
  return {
    collapsedGroups,
    onToggleGroup: group =>
      setCollapsedGroups(groups => toggleItem(groups, group)),
  };
}
