import { PRESET_ACTIVITIES } from '../constants/presetActivities';
import { getNameKey } from './activities';

function indexActivities(activities, getKey) {
  return new Map(activities.map(activity => [getKey(activity), activity]));
}

/** Returns findMatch(activity): the one of activities with its id, else with its presetKey. */
function createIdentityMatcher(activities) {
  const byId = indexActivities(activities, ({ id }) => id);
  const byPresetKey = indexActivities(activities, ({ presetKey }) => presetKey);
  byPresetKey.delete(null);
  return ({ id, presetKey }) => byId.get(id) ?? byPresetKey.get(presetKey);
}

/** Returns the presets that activities lacks and whose names are free. */
export function listMissingPresets(activities) {
  const findMatch = createIdentityMatcher(activities);
  const nameKeys = new Set(activities.map(getNameKey));
  return PRESET_ACTIVITIES.filter(
    preset => !findMatch(preset) && !nameKeys.has(getNameKey(preset)),
  );
}

/** Returns a Map from a local activity's id to the newer version that the file has of it. */
function findUpdates(fileActivities, findMatch) {
  const updatesById = new Map();
  for (const activity of fileActivities) {
    const local = findMatch(activity);
    if (local && activity.updatedAt >= local.updatedAt) {
      const { id, isPreset, presetKey } = local;
      if (activity.id === id || !updatesById.has(id)) {
        updatesById.set(id, { ...activity, id, isPreset, presetKey });
      }
    }
  }
  return updatesById;
}

/** Gives each update whose name would collide its local name and group back, which may displace another. */
function revertCollidingNames(localActivities, updatesById) {
  const localById = indexActivities(localActivities, ({ id }) => id);
  const updatesByName = indexActivities([...updatesById.values()], getNameKey);
  const keptActivities = localActivities.filter(
    ({ id }) => !updatesById.has(id),
  );
  while (keptActivities.length > 0) {
    const nameKey = getNameKey(keptActivities.pop());
    const update = updatesByName.get(nameKey);
    if (update) {
      const local = localById.get(update.id);
      const { name, group } = local;
      updatesByName.delete(nameKey);
      updatesById.set(update.id, { ...update, name, group });
      keptActivities.push(local);
    }
  }
}

/**
 * Returns { added, updated, localIds }: the activities to insert and to update, and a Map from
 * each id in the file to the id under which that activity is stored.
 */
export function planActivityMerge(localActivities, fileActivities) {
  const findMatch = createIdentityMatcher(localActivities);
  const updatesById = findUpdates(fileActivities, findMatch);
  revertCollidingNames(localActivities, updatesById);

  const mergedByName = indexActivities(
    localActivities.map(local => updatesById.get(local.id) ?? local),
    getNameKey,
  );
  const added = [];
  const localIds = new Map();
  for (const activity of fileActivities) {
    const match = findMatch(activity) ?? mergedByName.get(getNameKey(activity));
    localIds.set(activity.id, (match ?? activity).id);
    if (!match) {
      added.push(activity);
    }
  }
  return { added, updated: [...updatesById.values()], localIds };
}
