import { PRESET_ACTIVITIES } from '../constants/presetActivities';
import { insertActivities } from '../database/activityRepository';
import { deleteDeviceState } from '../database/deviceStateRepository';
import { deleteAllRecords, purgeDeletedRows } from '../database/maintenance';
import { setWeekStart } from '../database/settingsRepository';
import { MONDAY } from '../domain/weekdays';

const TABLE_NAMES = [
  'activities',
  'deviceState',
  'entries',
  'reminders',
  'settings',
];

async function resetTables(connection) {
  await deleteAllRecords(connection);
  await deleteDeviceState(connection);
  await insertActivities(connection, PRESET_ACTIVITIES);
  await setWeekStart(connection, MONDAY);
}

export function createDeletionService({ store, platform, scheduler, status }) {
  async function deleteAll() {
    await store.write(TABLE_NAMES, resetTables);
    const results = await Promise.allSettled([
      platform.notifier.cancelAll(),
      platform.fileSystem.clearCache(),
      store.read(purgeDeletedRows),
    ]);
    await status.publish();
    return {
      isCleanupComplete: results.every(result => result.status === 'fulfilled'),
    };
  }

  return {
    /**
     * Rejects only if nothing was deleted. Resolves to { isCleanupComplete }, which is false if
     * notifications, cached files or the bytes of deleted rows may remain.
     */
    deleteAll: () => scheduler.runExclusive(deleteAll),
  };
}
