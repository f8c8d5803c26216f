import { PRESET_ACTIVITIES } from '../constants/presetActivities';
import { RuleError } from '../domain/RuleError';
import { insertActivities } from './activityRepository';

// Migration N is at index N - 1. A released migration never changes, and its SQL must run on
// SQLite 3.9 (Android 7), one statement per string.
const MIGRATIONS = [
  [
    `CREATE TABLE activities (
      id TEXT NOT NULL PRIMARY KEY,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
      activity_group TEXT NOT NULL
        CHECK (activity_group IN ('life', 'work', 'self', 'leisure', 'family')),
      icon TEXT NOT NULL,
      color TEXT NOT NULL,
      is_preset INTEGER NOT NULL,
      preset_key TEXT UNIQUE,
      hidden INTEGER NOT NULL,
      archived INTEGER NOT NULL,
      sort_order NUMERIC NOT NULL,
      default_hours TEXT NOT NULL,
      created_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL
    )`,
    // Entries never overlap, so start_at is unique. As the rowid it keeps rows in time order.
    `CREATE TABLE entries (
      start_at INTEGER NOT NULL PRIMARY KEY CHECK (start_at >= 946684800000),
      id TEXT NOT NULL UNIQUE,
      activity_id TEXT NOT NULL REFERENCES activities (id),
      end_at INTEGER CHECK (end_at >= start_at + 60000),
      note TEXT NOT NULL CHECK (length(note) <= 200),
      source TEXT NOT NULL,
      created_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL
    )`,
    'CREATE INDEX entries_by_activity ON entries (activity_id)',
    'CREATE UNIQUE INDEX one_running_entry ON entries (end_at IS NULL) WHERE end_at IS NULL',
    `CREATE TABLE reminders (
      id TEXT NOT NULL PRIMARY KEY,
      time TEXT NOT NULL,
      weekdays TEXT NOT NULL,
      message TEXT NOT NULL CHECK (length(message) BETWEEN 1 AND 80),
      enabled INTEGER NOT NULL,
      notification_ids TEXT NOT NULL
    )`,
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      week_starts_on INTEGER NOT NULL CHECK (week_starts_on IN (1, 7)),
      onboarding_done INTEGER NOT NULL,
      schema_version INTEGER NOT NULL
    )`,
    'INSERT INTO settings VALUES (1, 1, 0, 1)',
    'CREATE TABLE device_state (name TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL)',
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

async function getStoredVersion(connection) {
  const tables = await connection.execute(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name = 'settings'",
  );
  if (tables.length === 0) {
    return 0;
  }
  const [row] = await connection.execute('SELECT schema_version FROM settings');
  return row.schema_version;
}

/** Brings the schema to SCHEMA_VERSION, and seeds the presets of a new database. */
export async function migrateSchema(connection) {
  const storedVersion = await getStoredVersion(connection);
  if (storedVersion > SCHEMA_VERSION) {
    throw new RuleError('newerDatabase');
  }
  if (storedVersion === SCHEMA_VERSION) {
    return;
  }
  for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
    await connection.execute(statement);
  }
  await connection.execute('UPDATE settings SET schema_version = ?', [
    SCHEMA_VERSION,
  ]);
  if (storedVersion === 0) {
    await insertActivities(connection, PRESET_ACTIVITIES);
  }
}
