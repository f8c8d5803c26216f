import initSqlJs from 'sql.js';
import { createPersistentConnection } from '../../dev/database/persistentConnection';

let Database;
let writeFile;
let connection;

function readValues(bytes) {
  const [result] = new Database(bytes).exec('SELECT value FROM items');
  return result?.values.flat() ?? [];
}

async function commitValue(value) {
  await connection.execute('BEGIN');
  await connection.execute('INSERT INTO items VALUES (?)', [value]);
  await connection.execute('COMMIT');
}

beforeAll(async () => {
  ({ Database } = await initSqlJs());
});

beforeEach(() => {
  jest.useFakeTimers();
  const sqlJsDatabase = new Database();
  sqlJsDatabase.run('CREATE TABLE items (value); PRAGMA foreign_keys = ON');
  writeFile = jest.fn(async () => {});
  connection = createPersistentConnection(sqlJsDatabase, writeFile);
});

afterEach(() => {
  jest.useRealTimers();
});

test('saves consecutive commits once, after they have returned', async () => {
  await commitValue(1);
  await commitValue(2);
  expect(writeFile).not.toHaveBeenCalled();

  await jest.runAllTimersAsync();

  expect(writeFile).toHaveBeenCalledTimes(1);
  expect(readValues(writeFile.mock.lastCall[0])).toEqual([1, 2]);
});

test('postpones a save until the open transaction ends', async () => {
  await commitValue(1);
  await connection.execute('BEGIN');
  await connection.execute('INSERT INTO items VALUES (2)');
  await jest.runAllTimersAsync();
  expect(writeFile).not.toHaveBeenCalled();

  await connection.execute('ROLLBACK');
  await jest.runAllTimersAsync();

  expect(readValues(writeFile.mock.lastCall[0])).toEqual([1]);
});

test('keeps foreign keys enabled after a save', async () => {
  await commitValue(1);
  await jest.runAllTimersAsync();

  expect(await connection.execute('PRAGMA foreign_keys')).toEqual([
    { foreign_keys: 1 },
  ]);
});

test('exports a commit for an unloading page only until it is saved', async () => {
  await commitValue(1);
  expect(readValues(connection.exportUnsavedBytes())).toEqual([1]);

  await jest.runAllTimersAsync();

  expect(connection.exportUnsavedBytes()).toBeNull();
});
