import { createSqlJsConnection } from './sqlJsConnection';

// export() copies the whole database, so it waits until the tap has been painted.
const SAVE_DELAY_MS = 200;

function exportBytes(sqlJsDatabase) {
  const [{ values }] = sqlJsDatabase.exec('PRAGMA foreign_keys');
  const bytes = sqlJsDatabase.export();
  // export() reopens the connection, which resets its pragmas.
  sqlJsDatabase.run(`PRAGMA foreign_keys = ${values[0][0]}`);
  return bytes;
}

/** Returns a connection that passes the database's bytes to writeFile after each committed write. */
export function createPersistentConnection(sqlJsDatabase, writeFile) {
  const connection = createSqlJsConnection(sqlJsDatabase);
  let isInTransaction = false;
  let revision = 0;
  let savedRevision = 0;
  let saveTimeout;
  let lastSave = Promise.resolve();

  function exportUnsavedBytes() {
    return isInTransaction || revision === savedRevision
      ? null
      : exportBytes(sqlJsDatabase);
  }

  async function saveChanges() {
    const exportedRevision = revision;
    const bytes = exportUnsavedBytes();
    if (bytes) {
      await writeFile(bytes);
      savedRevision = exportedRevision;
    }
  }

  function enqueueSave() {
    lastSave = lastSave.then(saveChanges, saveChanges);
    return lastSave;
  }

  function trackStatement(sql) {
    const keyword = sql.match(/\w+/)[0].toUpperCase();
    if (['BEGIN', 'COMMIT', 'ROLLBACK'].includes(keyword)) {
      isInTransaction = keyword === 'BEGIN';
    } else if (keyword !== 'SELECT') {
      revision++;
    }
    if (!isInTransaction && revision !== savedRevision) {
      clearTimeout(saveTimeout);
      saveTimeout = setTimeout(enqueueSave, SAVE_DELAY_MS);
    }
  }

  return {
    exportUnsavedBytes,

    execute(sql, parameters) {
      trackStatement(sql);
      return connection.execute(sql, parameters);
    },

    async close() {
      clearTimeout(saveTimeout);
      await enqueueSave();
      await connection.close();
    },
  };
}
