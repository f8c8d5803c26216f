import { deleteRecords, insertRecords, updateRecord } from './records';

const ACTIVITY_TABLE = {
  name: 'activities',
  columns: [
    'id',
    'name',
    'activity_group',
    'icon',
    'color',
    'is_preset',
    'preset_key',
    'hidden',
    'archived',
    'sort_order',
    'default_hours',
    'created_at',
    'updated_at',
  ],
  toValues: activity => [
    activity.id,
    activity.name,
    activity.group,
    activity.icon,
    activity.color,
    Number(activity.isPreset),
    activity.presetKey,
    Number(activity.hidden),
    Number(activity.archived),
    activity.sortOrder,
    JSON.stringify(activity.defaultHours),
    activity.createdAt,
    activity.updatedAt,
  ],
};

function toActivity(row) {
  return {
    id: row.id,
    name: row.name,
    group: row.activity_group,
    icon: row.icon,
    color: row.color,
    isPreset: row.is_preset === 1,
    presetKey: row.preset_key,
    hidden: row.hidden === 1,
    archived: row.archived === 1,
    sortOrder: row.sort_order,
    defaultHours: JSON.parse(row.default_hours),
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

/** Returns every activity, by sortOrder. */
export async function listActivities(connection) {
  const rows = await connection.execute(
    'SELECT * FROM activities ORDER BY sort_order, id',
  );
  return rows.map(toActivity);
}

export async function findActivity(connection, id) {
  const [row] = await connection.execute(
    'SELECT * FROM activities WHERE id = ?',
    [id],
  );
  return row ? toActivity(row) : null;
}

export function insertActivities(connection, activities) {
  return insertRecords(connection, ACTIVITY_TABLE, activities);
}

export function updateActivity(connection, activity) {
  return updateRecord(connection, ACTIVITY_TABLE, activity);
}

export function deleteActivity(connection, id) {
  return deleteRecords(connection, ACTIVITY_TABLE, [id]);
}

export async function deleteAllActivities(connection) {
  await connection.execute('DELETE FROM activities');
}
