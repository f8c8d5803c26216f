import { v4 as createId } from 'uuid';
import {
  deleteActivity,
  insertActivities,
  listActivities,
  updateActivity,
} from '../database/activityRepository';
import { hasEntries } from '../database/entryRepository';
import { RuleError } from '../domain/RuleError';
import {
  getNextSortOrder,
  reorderActivity,
  validateActivityName,
} from '../domain/activities';
import { getUpdateTime } from '../domain/entries';
import { normalizeLine } from '../domain/text';

function storeActivity(connection, activity) {
  return updateActivity(connection, {
    ...activity,
    updatedAt: getUpdateTime(activity, Date.now()),
  });
}

export function createActivityService(store) {
  /** Runs operation(connection, activity, activities) in a transaction, for the activity with id. */
  function writeActivity(id, operation) {
    return store.write(['activities'], async connection => {
      const activities = await listActivities(connection);
      const activity = activities.find(other => other.id === id);
      if (!activity) {
        throw new RuleError('activityNotFound');
      }
      await operation(connection, activity, activities);
    });
  }

  return {
    list: () => store.read(listActivities),

    create: ({ name, group, icon, color }) =>
      store.write(['activities'], async connection => {
        const activities = await listActivities(connection);
        const now = Date.now();
        const activity = {
          id: createId(),
          name: normalizeLine(name),
          group,
          icon,
          color,
          isPreset: false,
          presetKey: null,
          hidden: false,
          archived: false,
          sortOrder: getNextSortOrder(activities),
          defaultHours: [],
          createdAt: now,
          updatedAt: now,
        };
        validateActivityName(activity, activities);
        await insertActivities(connection, [activity]);
        return activity;
      }),

    /** fields holds any of name, group, icon, color, hidden and archived. */
    update: ({ id, fields }) =>
      writeActivity(id, (connection, storedActivity, activities) => {
        const activity = { ...storedActivity, ...fields };
        activity.name = normalizeLine(activity.name);
        if (activity.group !== storedActivity.group) {
          activity.sortOrder = getNextSortOrder(activities);
        }
        validateActivityName(activity, activities);
        return storeActivity(connection, activity);
      }),

    /** Moves the activity up (offset -1) or down (offset 1) in its group. */
    move: ({ id, offset }) =>
      writeActivity(id, async (connection, activity, activities) => {
        for (const movedActivity of reorderActivity(
          activity,
          offset,
          activities,
        )) {
          await storeActivity(connection, movedActivity);
        }
      }),

    hasEntries: id => store.read(connection => hasEntries(connection, id)),

    remove: id =>
      writeActivity(id, async (connection, activity) => {
        if (activity.isPreset) {
          throw new RuleError('presetNotDeletable');
        }
        if (await hasEntries(connection, id)) {
          throw new RuleError('activityHasEntries');
        }
        await deleteActivity(connection, id);
      }),
  };
}
