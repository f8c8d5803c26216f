import {
  deleteAllActivities,
  insertActivities,
} from '../../src/database/activityRepository';
import { createDatabase } from '../../src/database/database';
import { setDeviceState } from '../../src/database/deviceStateRepository';
import { insertEntries } from '../../src/database/entryRepository';
import { insertReminders } from '../../src/database/reminderRepository';
import {
  setOnboardingDone,
  setWeekStart,
} from '../../src/database/settingsRepository';
import { clearDeviceState } from '../deviceState';
import { createDatabaseDriver } from '../platform/databaseDriver';
import { writeDatabaseFile } from './databaseFile';
import { buildSeedRecords } from './seedRecords';

export async function resetDevice() {
  clearDeviceState();
  await writeDatabaseFile(new Uint8Array());
}

/**
 * Replaces all stored data. The app must not be running. Every key of seed is optional:
 * - activities: partial activities; one with a presetKey edits that preset, any other needs a name
 * - entries: { activity (a name or presetKey), startAt, endAt? } and any other entry field
 * - sample: options of generateEntries; endAt defaults to now
 * - reminders: { time, message } and any other reminder field
 * - settings: { onboardingDone = true, weekStartsOn = 1 }
 * - deviceState: rows of the device_state table, by name
 */
export async function seedDatabase(seed = {}) {
  const { activities, entries, reminders } = buildSeedRecords(seed);
  const { onboardingDone = true, weekStartsOn = 1 } = seed.settings ?? {};

  await resetDevice();
  const database = createDatabase(createDatabaseDriver({ isPersistent: true }));
  await database.runTransaction(async connection => {
    await deleteAllActivities(connection);
    await insertActivities(connection, activities);
    await insertEntries(connection, entries);
    await insertReminders(connection, reminders);
    await setWeekStart(connection, weekStartsOn);
    if (onboardingDone) {
      await setOnboardingDone(connection);
    }
    for (const [name, value] of Object.entries(seed.deviceState ?? {})) {
      await setDeviceState(connection, name, value);
    }
  });
  await database.withConnection(connection => connection.close());
}
