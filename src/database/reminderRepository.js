import { deleteRecords, insertRecords, updateRecord } from './records';

const REMINDER_TABLE = {
  name: 'reminders',
  columns: ['id', 'time', 'weekdays', 'message', 'enabled', 'notification_ids'],
  toValues: reminder => [
    reminder.id,
    reminder.time,
    JSON.stringify(reminder.weekdays),
    reminder.message,
    Number(reminder.enabled),
    JSON.stringify(reminder.notificationIds),
  ],
};

function toReminder(row) {
  return {
    id: row.id,
    time: row.time,
    weekdays: JSON.parse(row.weekdays),
    message: row.message,
    enabled: row.enabled === 1,
    notificationIds: JSON.parse(row.notification_ids),
  };
}

/** Returns every reminder, by time of day. */
export async function listReminders(connection) {
  const rows = await connection.execute(
    'SELECT * FROM reminders ORDER BY time, id',
  );
  return rows.map(toReminder);
}

export function insertReminders(connection, reminders) {
  return insertRecords(connection, REMINDER_TABLE, reminders);
}

export function updateReminder(connection, reminder) {
  return updateRecord(connection, REMINDER_TABLE, reminder);
}

export function deleteReminder(connection, id) {
  return deleteRecords(connection, REMINDER_TABLE, [id]);
}

export async function deleteAllReminders(connection) {
  await connection.execute('DELETE FROM reminders');
}
