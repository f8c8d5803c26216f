import { v4 as createId } from 'uuid';
import { deleteEntries, insertEntries } from '../database/entryRepository';
import { RuleError } from '../domain/RuleError';
import { isLogCommit } from './store';

export function createWriteContext() {
  return { now: Date.now(), createId };
}

async function replaceEntries(connection, oldEntries, newEntries) {
  await deleteEntries(
    connection,
    oldEntries.map(entry => entry.id),
  );
  await insertEntries(connection, newEntries);
}

/** Writes changes to entries (see domain/entries.js), and undoes the latest. */
export function createEntryWriter(store) {
  let latestChange = null;

  // Any other write to the log, such as an import, ends the chance to undo.
  store.subscribe(commit => {
    if (isLogCommit(commit) && commit.result !== null) {
      latestChange = commit.result?.isUndoable ? commit.result : null;
    }
  });

  /**
   * Commits the change that planChange(connection, context) returns, and resolves to it.
   * planChange may return null to change nothing.
   */
  function writeChange(planChange) {
    // The clock is read before the write queues, so an entry gets the time of the tap.
    const context = createWriteContext();
    return store.write(['entries'], async connection => {
      const change = await planChange(connection, context);
      if (!change) {
        return null;
      }
      await replaceEntries(connection, change.before, change.after);
      return { ...change, changedAt: context.now, isUndoable: true };
    });
  }

  /** Restores the rows before change, which must be the latest. */
  function undoChange(change) {
    return store.write(['entries'], async connection => {
      if (change !== latestChange) {
        throw new RuleError('undoUnavailable');
      }
      await replaceEntries(connection, change.after, change.before);
    });
  }

  return { writeChange, undoChange, getLatestChange: () => latestChange };
}
