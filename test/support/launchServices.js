import { lightFormat } from 'date-fns/lightFormat';
import { insertActivities } from '../../src/database/activityRepository';
import { createDatabase } from '../../src/database/database';
import { insertEntries } from '../../src/database/entryRepository';
import { insertReminders } from '../../src/database/reminderRepository';
import { setOnboardingDone } from '../../src/database/settingsRepository';
import { createServices } from '../../src/services/createServices';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { TEST_DATE, buildActivity, buildEntry, parseTime } from './builders';

/** Sets the fake clock to a time that parseTime reads, without running timers. */
export function setClock(time) {
  jest.setSystemTime(parseTime(time));
}

/** Creates the services of one launch on platform, as the entry point does. */
export function startServices(platform) {
  const services = createServices(platform);
  platform.runningNotifier.registerActionHandler(
    services.runningNotification.handleAction,
  );
  return services;
}

/**
 * Fixes the clock at now, and returns { platform, services } on a new database.
 * entries and activities are arguments of buildEntry and buildActivity; reminders are whole records.
 */
export async function launchServices({
  now = '14:30',
  entries = [],
  activities = [],
  reminders = [],
  onboardingDone = true,
} = {}) {
  jest.useFakeTimers({ now: parseTime(now) });
  const platform = createFakePlatform();
  const database = createDatabase(platform.databaseDriver);
  await database.runTransaction(async connection => {
    await insertActivities(connection, activities.map(buildActivity));
    await insertEntries(connection, entries.map(buildEntry));
    await insertReminders(connection, reminders);
    if (onboardingDone) {
      await setOnboardingDone(connection);
    }
  });
  return { platform, services: startServices(platform) };
}

function describeTime(timestamp) {
  return lightFormat(timestamp, 'yyyy-MM-dd HH:mm:ss')
    .replace(`${TEST_DATE} `, '')
    .replace(/:00$/, '');
}

/** Returns the stored entries in start order, as "Họp 10:00–11:00:30" or, if running, "Họp 10:00–". */
export function describeEntries(platform) {
  return platform.sqlite
    .query(
      'SELECT name, start_at, end_at FROM entries JOIN activities ON activities.id = activity_id ORDER BY start_at',
    )
    .map(
      row =>
        `${row.name} ${describeTime(row.start_at)}–${
          row.end_at ? describeTime(row.end_at) : ''
        }`,
    );
}

/** Returns every row of the user's data, by table. */
export function dumpTables(platform) {
  return Object.fromEntries(
    ['activities', 'entries', 'reminders', 'settings'].map(table => [
      table,
      platform.sqlite.query(`SELECT * FROM ${table} ORDER BY id`),
    ]),
  );
}
