import { setDeviceState } from '../database/deviceStateRepository';
import { createEmitter } from './emitter';

/**
 * The services' one way to the database. Every commit is announced as { tableNames, result },
 * which refreshes the screens, the widget, the undo state and the suggestion cache. The result of a
 * write to entries is null if nothing changed, and has `after` only if it is the exact change.
 * Table names: 'activities', 'entries', 'reminders', 'settings', 'deviceState'.
 */
export function createStore(database) {
  const commits = createEmitter();
  return {
    read: database.withConnection,
    write: (tableNames, operation) =>
      database.runTransaction(operation, result =>
        commits.emit({ tableNames, result }),
      ),
    subscribe: commits.subscribe,
  };
}

/** True if a commit changed entries or activities. */
export function isLogCommit({ tableNames }) {
  return tableNames.includes('entries') || tableNames.includes('activities');
}

export function writeDeviceState(store, name, value) {
  return store.write(['deviceState'], connection =>
    setDeviceState(connection, name, value),
  );
}
