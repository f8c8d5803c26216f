export async function getSettings(connection) {
  const [row] = await connection.execute('SELECT * FROM settings WHERE id = 1');
  return {
    weekStartsOn: row.week_starts_on,
    onboardingDone: row.onboarding_done === 1,
    schemaVersion: row.schema_version,
  };
}

export async function setWeekStart(connection, weekStartsOn) {
  await connection.execute(
    'UPDATE settings SET week_starts_on = ? WHERE id = 1',
    [weekStartsOn],
  );
}

export async function setOnboardingDone(connection) {
  await connection.execute(
    'UPDATE settings SET onboarding_done = 1 WHERE id = 1',
  );
}
