import initSqlJs from 'sql.js';
import {
  readDatabaseFile,
  writeDatabaseFile,
  writeUnloadCopy,
} from '../database/databaseFile';
import { createPersistentConnection } from '../database/persistentConnection';
import { createSqlJsConnection } from '../database/sqlJsConnection';

/** With isPersistent false, the stored database is read but never written. */
export function createDatabaseDriver({ isPersistent }) {
  return {
    async open() {
      const [{ Database }, bytes] = await Promise.all([
        initSqlJs({ locateFile: fileName => `/sql.js/${fileName}` }),
        readDatabaseFile(),
      ]);
      const sqlJsDatabase = new Database(bytes);
      if (!isPersistent) {
        return createSqlJsConnection(sqlJsDatabase);
      }

      const connection = createPersistentConnection(
        sqlJsDatabase,
        writeDatabaseFile,
      );
      window.addEventListener('pagehide', () => {
        const unsavedBytes = connection.exportUnsavedBytes();
        if (unsavedBytes) {
          writeUnloadCopy(unsavedBytes);
        }
      });
      return connection;
    },
  };
}
