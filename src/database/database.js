import { Mutex } from 'async-mutex';
import { migrateSchema } from './migrations';

async function enableForeignKeys(connection) {
  await connection.execute('PRAGMA foreign_keys = ON');
  const [row] = await connection.execute('PRAGMA foreign_keys');
  if (row?.foreign_keys !== 1) {
    throw new Error('PRAGMA foreign_keys is not 1 after enabling it');
  }
}

/**
 * Serializes all access to the one connection of driver. The first operation opens and migrates
 * the database; after a failure, the next operation tries again.
 */
export function createDatabase(driver) {
  const mutex = new Mutex();
  let connection = null;

  // Closing is best effort: the caller reports the error that made the connection unusable.
  async function discardConnection() {
    const discardedConnection = connection;
    connection = null;
    await discardedConnection?.close().catch(() => {});
  }

  async function commitOrRollBack(operation) {
    await connection.execute('BEGIN');
    try {
      const result = await operation(connection);
      await connection.execute('COMMIT');
      return result;
    } catch (error) {
      // If ROLLBACK fails, closing the connection ends whatever remains of the transaction.
      await connection.execute('ROLLBACK').catch(discardConnection);
      throw error;
    }
  }

  async function openConnection() {
    connection = await driver.open();
    try {
      await enableForeignKeys(connection);
      await commitOrRollBack(migrateSchema);
    } catch (error) {
      await discardConnection();
      throw error;
    }
  }

  /** Runs operation(connection) with exclusive access, outside a transaction. */
  function withConnection(operation) {
    return mutex.runExclusive(async () => {
      if (!connection) {
        await openConnection();
      }
      return operation(connection);
    });
  }

  /** Runs operation(connection) in a transaction, then onCommit(result) before any other operation. */
  function runTransaction(operation, onCommit) {
    return withConnection(async () => {
      const result = await commitOrRollBack(operation);
      onCommit?.(result);
      return result;
    });
  }

  return { withConnection, runTransaction };
}
