// The limit of SQLite before 3.32, which Android ships up to version 11.
const MAX_PARAMETER_COUNT = 999;

function buildPlaceholders(count) {
  return `(${new Array(count).fill('?').join(',')})`;
}

/**
 * Inserts records with multi-row statements. table is { name, columns, toValues(record) }.
 * onBatch(insertedCount), if given, is awaited after each statement.
 */
export async function insertRecords(connection, table, records, onBatch) {
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / table.columns.length);
  const rowPlaceholders = buildPlaceholders(table.columns.length);
  for (let index = 0; index < records.length; index += batchSize) {
    const batch = records.slice(index, index + batchSize);
    const parameters = [];
    for (const record of batch) {
      parameters.push(...table.toValues(record));
    }
    const values = new Array(batch.length).fill(rowPlaceholders).join(',');
    await connection.execute(
      `INSERT INTO ${table.name} (${table.columns.join(',')}) VALUES ${values}`,
      parameters,
    );
    await onBatch?.(index + batch.length);
  }
}

/** Updates the row with record.id. Assigning id, the first column, would make SQLite visit every row that references it. */
export async function updateRecord(connection, table, record) {
  const [id, ...values] = table.toValues(record);
  const assignments = table.columns
    .slice(1)
    .map(column => `${column} = ?`)
    .join(', ');
  await connection.execute(
    `UPDATE ${table.name} SET ${assignments} WHERE id = ?`,
    [...values, id],
  );
}

/** onBatch(deletedCount), if given, is awaited after each statement. */
export async function deleteRecords(connection, table, ids, onBatch) {
  for (let index = 0; index < ids.length; index += MAX_PARAMETER_COUNT) {
    const batch = ids.slice(index, index + MAX_PARAMETER_COUNT);
    await connection.execute(
      `DELETE FROM ${table.name} WHERE id IN ${buildPlaceholders(
        batch.length,
      )}`,
      batch,
    );
    await onBatch?.(index + batch.length);
  }
}
