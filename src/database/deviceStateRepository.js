// State of this device only, which exports leave out.
const DEFAULT_DEVICE_STATE = {
  collapsedGroups: [],
  dismissedEntryId: null,
  isRunningNotificationEnabled: false,
  lastForegroundAt: 0,
  reloadedUtcOffset: null,
};

export async function getDeviceState(connection) {
  const rows = await connection.execute('SELECT name, value FROM device_state');
  const storedState = Object.fromEntries(
    rows.map(row => [row.name, JSON.parse(row.value)]),
  );
  return { ...DEFAULT_DEVICE_STATE, ...storedState };
}

export async function setDeviceState(connection, name, value) {
  await connection.execute(
    'INSERT OR REPLACE INTO device_state (name, value) VALUES (?, ?)',
    [name, JSON.stringify(value)],
  );
}

export async function deleteDeviceState(connection) {
  await connection.execute('DELETE FROM device_state');
}
