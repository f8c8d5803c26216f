import { deleteAllActivities } from './activityRepository';
import { deleteAllEntries } from './entryRepository';
import { deleteAllReminders } from './reminderRepository';

export async function deleteAllRecords(connection) {
  await deleteAllEntries(connection);
  await deleteAllActivities(connection);
  await deleteAllReminders(connection);
}

/** Removes the bytes of deleted rows from the database file and its WAL. Fails inside a transaction. */
export async function purgeDeletedRows(connection) {
  await connection.execute('VACUUM');
  await connection.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}
