import { GROUPS } from '../constants/groups';
import { MAX_ACTIVITY_NAME_LENGTH } from '../constants/limits';
import { RuleError } from './RuleError';
import { countCodePoints, foldText } from './text';

/** True for an activity that tiles, suggestions and the widget offer. */
export function isStartable(activity) {
  return !activity.hidden && !activity.archived;
}

/** Returns a key that is equal for two activities whose names collide. */
export function getNameKey({ group, name }) {
  return `${group}:${foldText(name)}`;
}

/** Throws a RuleError unless activity has a valid name that no other of activities has in its group. */
export function validateActivityName(activity, activities) {
  const nameLength = countCodePoints(activity.name);
  if (nameLength === 0) {
    throw new RuleError('nameRequired', { field: 'name' });
  }
  if (nameLength > MAX_ACTIVITY_NAME_LENGTH) {
    throw new RuleError('nameTooLong', {
      field: 'name',
      maxLength: MAX_ACTIVITY_NAME_LENGTH,
    });
  }
  const nameKey = getNameKey(activity);
  const duplicate = activities.find(
    other => other.id !== activity.id && getNameKey(other) === nameKey,
  );
  if (duplicate) {
    throw new RuleError('duplicateName', { field: 'name', duplicate });
  }
}

export function getNextSortOrder(activities) {
  return activities.reduce(
    (next, { sortOrder }) => Math.max(next, sortOrder + 1),
    0,
  );
}

/** Returns the non-empty sections { group, activities }, in display order. */
export function listGroupSections(sortedActivities) {
  return GROUPS.map(group => ({
    group,
    activities: sortedActivities.filter(activity => activity.group === group),
  })).filter(section => section.activities.length > 0);
}

/** Returns the activities whose name contains query, ignoring case and marks. */
export function searchActivities(activities, query) {
  const foldedQuery = foldText(query);
  return activities.filter(({ name }) => foldText(name).includes(foldedQuery));
}

/**
 * Moves activity by offset (-1 or 1) among the unarchived activities of its group, and returns
 * those whose sortOrder changes.
 */
export function reorderActivity(activity, offset, sortedActivities) {
  const siblings = sortedActivities.filter(
    other => other.group === activity.group && !other.archived,
  );
  const index = siblings.findIndex(sibling => sibling.id === activity.id);
  if (!siblings[index + offset]) {
    return [];
  }
  const reordered = [...siblings];
  reordered[index] = siblings[index + offset];
  reordered[index + offset] = siblings[index];

  // An import can give siblings equal values, so the reused values are made strictly increasing.
  let sortOrder = -Infinity;
  return reordered.flatMap((sibling, siblingIndex) => {
    sortOrder = Math.max(siblings[siblingIndex].sortOrder, sortOrder + 1);
    return sortOrder === sibling.sortOrder ? [] : { ...sibling, sortOrder };
  });
}
