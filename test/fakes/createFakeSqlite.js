import { Platform } from 'react-native';
import initSqlJs from 'sql.js';

const MAXIMUM_VARIABLE_COUNT = 999;
const ANDROID_TYPED_KEYWORDS = ['INSERT', 'UPDATE', 'DELETE'];
const ANDROID_TRANSACTION_KEYWORDS = ['BEGIN', 'COMMIT', 'ROLLBACK'];

let sqlJs;

export async function loadSqlJs() {
  sqlJs = await initSqlJs();
}

/** Returns the statement as SQLitePlugin.java hands it to SQLite. */
function toAndroidStatement({ sql, parameters }) {
  const keyword = sql.trim().split(/\s/, 1)[0].toUpperCase();
  if (ANDROID_TYPED_KEYWORDS.includes(keyword)) {
    return { sql, parameters };
  }
  if (ANDROID_TRANSACTION_KEYWORDS.includes(keyword)) {
    return { sql: keyword, parameters: [] };
  }
  return { sql, parameters: parameters.map(value => String(value ?? '')) };
}

/** Runs only the first statement of sql, as both native modules do. */
function queryRows(database, { sql, parameters }) {
  if (parameters.length > MAXIMUM_VARIABLE_COUNT) {
    throw new Error(`too many SQL variables: ${parameters.length}`);
  }
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Does to the in-memory database what closing its connection would do. */
function resetConnection(database) {
  try {
    database.run('ROLLBACK');
  } catch {
    // No transaction was open.
  }
  database.run('PRAGMA foreign_keys = OFF');
}

/** Returns a fake of NativeModules.SQLite (`nativeModule`) on one in-memory file, and its test controls. */
export function createFakeSqlite({ databaseBytes } = {}) {
  let database = null;
  let isStatementFailing = null;

  function executeStatement(statement) {
    sqlite.statements.push(statement);
    if (isStatementFailing?.(statement)) {
      isStatementFailing = null;
      throw new Error('disk I/O error');
    }
    return queryRows(
      database,
      Platform.OS === 'android' ? toAndroidStatement(statement) : statement,
    );
  }

  function executeRequest({ sql, params }, index) {
    // sqlite-storage starts the batch of each executeSql call with this statement.
    if (index === 0 && sql === 'SELECT 1') {
      return { type: 'success', result: {} };
    }
    try {
      const parameters = params.map(value => value ?? null);
      const rows = executeStatement({ sql, parameters });
      return { type: 'success', result: { rows } };
    } catch (error) {
      return { type: 'error', result: { message: error.message ?? error } };
    }
  }

  // Callbacks run in microtasks, which fake timers do not hold back.
  const nativeModule = {
    async open(options, onSuccess, onError) {
      await Promise.resolve();
      if (sqlite.isOpenFailing) {
        onError('unable to open database file');
        return;
      }
      // sql.js writes into the array that it is given.
      database ??= new sqlJs.Database(
        databaseBytes && Uint8Array.from(databaseBytes),
      );
      onSuccess();
    },

    async close(options, onSuccess) {
      await Promise.resolve();
      resetConnection(database);
      onSuccess();
    },

    async backgroundExecuteSqlBatch({ executes }, onSuccess) {
      await Promise.resolve();
      onSuccess(executes.map(executeRequest));
    },
  };

  const sqlite = {
    nativeModule,
    /** Every { sql, parameters } received, in order, including those that failed. */
    statements: [],
    isOpenFailing: false,

    /** Fails the statementNumber-th following statement (1 is the next one), once. */
    failNthStatement(statementNumber) {
      let remainingCount = statementNumber;
      isStatementFailing = () => --remainingCount === 0;
    },

    /** Fails the next statement whose SQL matches the regular expression pattern, once. */
    failMatchingStatement(pattern) {
      isStatementFailing = ({ sql }) => pattern.test(sql);
    },

    clearStatementFailure() {
      isStatementFailing = null;
    },

    /** Returns rows without recording the statement or triggering a failure. Requires an open database. */
    query(sql, parameters = []) {
      return queryRows(database, { sql, parameters });
    },

    /** Returns the database file. Call it outside a transaction. */
    exportBytes() {
      if (!database) {
        return databaseBytes;
      }
      // export() reopens the connection, which resets this pragma.
      const [pragma] = sqlite.query('PRAGMA foreign_keys');
      const bytes = database.export();
      sqlite.query(`PRAGMA foreign_keys = ${pragma.foreign_keys}`);
      return bytes;
    },
  };
  return sqlite;
}
