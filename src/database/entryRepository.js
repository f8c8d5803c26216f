import { deleteRecords, insertRecords } from './records';

const ENTRY_TABLE = {
  name: 'entries',
  columns: [
    'id',
    'activity_id',
    'start_at',
    'end_at',
    'note',
    'source',
    'created_at',
    'updated_at',
  ],
  toValues: entry => [
    entry.id,
    entry.activityId,
    entry.startAt,
    entry.endAt,
    entry.note,
    entry.source,
    entry.createdAt,
    entry.updatedAt,
  ],
};

const SELECT_ENTRIES = `SELECT id, activity_id AS activityId, start_at AS startAt, end_at AS endAt,
  note, source, created_at AS createdAt, updated_at AS updatedAt FROM entries`;

// Android binds SELECT parameters as TEXT, so times are cast before they are compared.
const TIME_PARAMETER = 'CAST(? AS INTEGER)';

const PAGE_SIZE = 1000;

/** Returns the entries that intersect the range, in start order. endAt null leaves it open. */
export function listEntriesInRange(connection, { startAt, endAt }) {
  // Entries never overlap, so only the last one that starts before the range can reach into it.
  return connection.execute(
    `${SELECT_ENTRIES}
     WHERE start_at >= COALESCE((SELECT MAX(start_at) FROM entries WHERE start_at <= ${TIME_PARAMETER}), 0)
       AND start_at < ${TIME_PARAMETER}
       AND (end_at IS NULL OR end_at > ${TIME_PARAMETER})
     ORDER BY start_at`,
    [startAt, endAt ?? Number.MAX_SAFE_INTEGER, startAt],
  );
}

/** Returns the last two entries in start order. A running entry is always the last. */
export async function listLatestEntries(connection) {
  const entries = await connection.execute(
    `${SELECT_ENTRIES} ORDER BY start_at DESC LIMIT 2`,
  );
  return entries.reverse();
}

/** Returns { activityId, startAt } of each entry that starts in the range. */
export function listStartsInRange(connection, { startAt, endAt }) {
  return connection.execute(
    `SELECT activity_id AS activityId, start_at AS startAt FROM entries
     WHERE start_at >= ${TIME_PARAMETER} AND start_at < ${TIME_PARAMETER}`,
    [startAt, endAt],
  );
}

/** Awaits onPage(entries) for consecutive pages of all entries, in start order. No page is empty. */
export async function readEntryPages(connection, onPage) {
  let lastStartAt = 0;
  let entries;
  do {
    entries = await connection.execute(
      `${SELECT_ENTRIES} WHERE start_at > ${TIME_PARAMETER} ORDER BY start_at LIMIT ${PAGE_SIZE}`,
      [lastStartAt],
    );
    if (entries.length > 0) {
      lastStartAt = entries.at(-1).startAt;
      await onPage(entries);
    }
  } while (entries.length === PAGE_SIZE);
}

export async function countEntries(connection) {
  const [row] = await connection.execute(
    'SELECT COUNT(*) AS entryCount FROM entries',
  );
  return row.entryCount;
}

export async function findEntry(connection, id) {
  const [entry] = await connection.execute(`${SELECT_ENTRIES} WHERE id = ?`, [
    id,
  ]);
  return entry ?? null;
}

export async function hasEntries(connection, activityId) {
  const rows = await connection.execute(
    'SELECT 1 FROM entries WHERE activity_id = ? LIMIT 1',
    [activityId],
  );
  return rows.length > 0;
}

export function insertEntries(connection, entries, onBatch) {
  return insertRecords(connection, ENTRY_TABLE, entries, onBatch);
}

export function deleteEntries(connection, ids, onBatch) {
  return deleteRecords(connection, ENTRY_TABLE, ids, onBatch);
}

export async function deleteAllEntries(connection) {
  await connection.execute('DELETE FROM entries');
}
