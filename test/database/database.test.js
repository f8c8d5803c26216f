import { createDatabase } from '../../src/database/database';
import {
  insertEntries,
  listEntriesInRange,
} from '../../src/database/entryRepository';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { buildEntry, parseRange } from '../support/builders';
import {
  describeEntries,
  launchServices,
  startServices,
} from '../support/launchServices';

function insertInNewDatabase(entries) {
  const database = createDatabase(createFakePlatform().databaseDriver);
  return database.runTransaction(connection =>
    insertEntries(connection, entries.map(buildEntry)),
  );
}

test('seeds 25 presets and no entries on the first launch', async () => {
  const platform = createFakePlatform();

  expect(await startServices(platform).activities.list()).toHaveLength(25);
  expect(describeEntries(platform)).toEqual([]);
});

describe('the schema rejects', () => {
  test('two running entries', async () => {
    await expect(
      insertInNewDatabase([{ start: '08:00' }, { start: '09:00' }]),
    ).rejects.toThrow(/one_running_entry/);
  });

  test('an entry under 60 s', async () => {
    await expect(
      insertInNewDatabase([{ start: '08:00', end: '08:00:59' }]),
    ).rejects.toThrow(/CHECK/);
  });

  test('an entry of an unknown activity', async () => {
    await expect(
      insertInNewDatabase([{ start: '08:00', activityId: 'unknown' }]),
    ).rejects.toThrow(/FOREIGN KEY/);
  });

  test('an entry before 2000', async () => {
    await expect(
      insertInNewDatabase([{ start: '1999-12-31 08:00' }]),
    ).rejects.toThrow(/CHECK/);
  });
});

test('lists the entries that intersect a half-open range', async () => {
  const { platform } = await launchServices({
    entries: [
      { id: 'before', start: '07:00', end: '08:00' },
      { id: 'reachingIn', start: '08:00', end: '09:30' },
      { id: 'inside', start: '09:30', end: '10:00' },
      { id: 'touchingEnd', start: '10:00' },
    ],
  });

  const entries = await createDatabase(platform.databaseDriver).withConnection(
    connection => listEntriesInRange(connection, parseRange('09:00', '10:00')),
  );

  expect(entries.map(entry => entry.id)).toEqual(['reachingIn', 'inside']);
});

test('opens on the next operation after a failed open', async () => {
  const platform = createFakePlatform();
  const services = startServices(platform);
  platform.sqlite.isOpenFailing = true;
  await expect(services.settings.get()).rejects.toThrow();

  platform.sqlite.isOpenFailing = false;

  expect(await services.settings.get()).toEqual({
    weekStartsOn: 1,
    onboardingDone: false,
    schemaVersion: 1,
  });
});

test('migrates whole after a migration failed halfway', async () => {
  const platform = createFakePlatform();
  const services = startServices(platform);
  platform.sqlite.failMatchingStatement(/CREATE TABLE reminders/);
  await expect(services.settings.get()).rejects.toThrow();

  expect(await services.activities.list()).toHaveLength(25);
});

test('leaves a newer database untouched', async () => {
  const { platform, services } = await launchServices({
    entries: [{ start: '08:00' }],
  });
  platform.sqlite.query('UPDATE settings SET schema_version = 99');
  const originalBytes = platform.sqlite.exportBytes();

  await expect(services.settings.get()).rejects.toMatchObject({
    code: 'newerDatabase',
  });

  expect(platform.sqlite.exportBytes()).toEqual(originalBytes);
});

test('writes nothing to a file that is no database', async () => {
  const databaseBytes = new Uint8Array(4096).fill(7);
  const platform = createFakePlatform({ databaseBytes });

  await expect(startServices(platform).settings.get()).rejects.toThrow(
    /not a database/,
  );

  expect(
    platform.sqlite.statements.filter(({ sql }) =>
      /^(CREATE|DELETE|DROP|INSERT|UPDATE)/.test(sql),
    ),
  ).toEqual([]);
});

test('discards a transaction whose ROLLBACK fails', async () => {
  const { platform } = await launchServices();
  const database = createDatabase(platform.databaseDriver);
  const failedWrite = database.runTransaction(async connection => {
    await insertEntries(connection, [buildEntry({ start: '08:00' })]);
    platform.sqlite.failMatchingStatement(/ROLLBACK/);
    throw new Error('operation failed');
  });
  await expect(failedWrite).rejects.toThrow('operation failed');

  await database.runTransaction(connection =>
    insertEntries(connection, [buildEntry({ start: '09:00' })]),
  );

  expect(describeEntries(platform)).toEqual(['Làm việc 09:00–']);
});
