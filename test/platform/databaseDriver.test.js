import { Platform } from 'react-native';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { createFakeSqlite } from '../fakes/createFakeSqlite';
import { loadDatabaseDriver } from '../fakes/loadDatabaseDriver';

const TIMESTAMP = 1772928000123;

let sqlite;
let databaseDriver;

async function openWithTable() {
  const connection = await databaseDriver.open();
  await connection.execute(
    'CREATE TABLE entries (start_at INTEGER NOT NULL, note TEXT)',
  );
  return connection;
}

function insertEntry(connection, startAt = TIMESTAMP, note = null) {
  return connection.execute('INSERT INTO entries VALUES (?, ?)', [
    startAt,
    note,
  ]);
}

beforeEach(() => {
  // No test advances the timers: the driver must not depend on them.
  jest.useFakeTimers();
  sqlite = createFakeSqlite();
  databaseDriver = loadDatabaseDriver(sqlite.nativeModule);
});

describe('databaseDriver', () => {
  test('returns rows as plain objects with exact values', async () => {
    const connection = await openWithTable();
    await insertEntry(connection, TIMESTAMP, 'Phở 🍜');

    const rows = await connection.execute('SELECT * FROM entries');

    expect(rows).toStrictEqual([{ start_at: TIMESTAMP, note: 'Phở 🍜' }]);
  });

  test('opens the database in the directory that iOS excludes from backups', async () => {
    const open = jest.spyOn(sqlite.nativeModule, 'open');

    await databaseDriver.open();

    expect(open.mock.calls[0][0]).toMatchObject({
      name: 'nhip-ngay.db',
      dblocation: 'nosync',
    });
  });

  test('rejects a failed statement with an Error that has the SQLite message', async () => {
    const connection = await openWithTable();

    await expect(insertEntry(connection, null)).rejects.toThrow(
      new Error('NOT NULL constraint failed: entries.start_at'),
    );
  });

  test('keeps a transaction open across awaits and a failed statement', async () => {
    const connection = await openWithTable();
    await connection.execute('BEGIN');
    await insertEntry(connection);
    await expect(insertEntry(connection, null)).rejects.toBeInstanceOf(Error);

    await connection.execute('ROLLBACK');

    expect(await connection.execute('SELECT * FROM entries')).toEqual([]);
  });

  test('rejects a failed open, and opens on retry', async () => {
    sqlite.isOpenFailing = true;
    await expect(databaseDriver.open()).rejects.toThrow('Could not open');

    sqlite.isOpenFailing = false;
    const connection = await databaseDriver.open();

    expect(await connection.execute('SELECT 2 AS value')).toEqual([
      { value: 2 },
    ]);
  });

  test('keeps rows after close and reopen', async () => {
    const connection = await openWithTable();
    await insertEntry(connection);

    await connection.close();
    const reopenedConnection = await databaseDriver.open();

    expect(
      await reopenedConnection.execute('SELECT * FROM entries'),
    ).toHaveLength(1);
  });
});

describe('fake SQLite module', () => {
  test('binds SELECT parameters as text only on Android', async () => {
    const connection = await databaseDriver.open();

    const [row] = await connection.execute('SELECT ? AS number, ? AS absent', [
      TIMESTAMP,
      null,
    ]);

    expect(row).toEqual(
      Platform.select({
        android: { number: String(TIMESTAMP), absent: '' },
        ios: { number: TIMESTAMP, absent: null },
      }),
    );
  });

  test('rejects 1000 bound variables', async () => {
    const connection = await databaseDriver.open();
    const parameters = Array(1000).fill(1);
    const sql = `SELECT 1 IN (${parameters.map(() => '?')})`;

    await expect(connection.execute(sql, parameters)).rejects.toThrow(
      'too many SQL variables',
    );
  });

  test('fails the Nth following statement once', async () => {
    const connection = await openWithTable();
    sqlite.failNthStatement(2);

    await Promise.allSettled(
      [1, 2, 3].map(startAt => insertEntry(connection, startAt)),
    );

    expect(sqlite.query('SELECT start_at FROM entries')).toEqual([
      { start_at: 1 },
      { start_at: 3 },
    ]);
  });

  test('fails the next matching statement', async () => {
    sqlite.failMatchingStatement(/^INSERT/);
    const connection = await openWithTable();

    await expect(insertEntry(connection)).rejects.toThrow('disk I/O error');
  });

  test("records the caller's statements only", async () => {
    const connection = await databaseDriver.open();

    await connection.execute('SELECT ?', [5]);

    expect(sqlite.statements).toEqual([{ sql: 'SELECT ?', parameters: [5] }]);
  });

  test('keeps foreign keys enforced after exportBytes', async () => {
    const connection = await databaseDriver.open();
    await connection.execute('PRAGMA foreign_keys = ON');

    sqlite.exportBytes();

    expect(sqlite.query('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });

  test('opens exported bytes as an independent database', async () => {
    const connection = await openWithTable();
    await insertEntry(connection);
    const platform = createFakePlatform({
      databaseBytes: sqlite.exportBytes(),
    });
    const copyConnection = await platform.databaseDriver.open();

    await insertEntry(copyConnection);

    expect(await copyConnection.execute('SELECT * FROM entries')).toHaveLength(
      2,
    );
    expect(await connection.execute('SELECT * FROM entries')).toHaveLength(1);
  });
});
