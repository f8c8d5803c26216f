import { v4 as createId } from 'uuid';
import { findActivity } from '../database/activityRepository';
import { deleteEntries, insertEntries } from '../database/entryRepository';
import { RuleError } from '../domain/RuleError';
import { isLogCommit } from './store';

function createContext() {
  return { now: Date.now(), createId };
}

/** Runs planChange, and adds to an overlap error the activity name that its message needs. */
async function planWithNames(planChange, connection, context) {
  try {
    return await planChange(connection, context);
  } catch (error) {
    if (error.code === 'overlap') {
      const activity = await findActivity(
        connection,
        error.params.conflict.activityId,
      );
      error.params.activityName = activity.name;
    }
    throw error;
  }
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
    const context = createContext();
    return store.write(['entries'], async connection => {
      const change = await planWithNames(planChange, connection, context);
      if (!change) {
        return null;
      }
      await replaceEntries(connection, change.before, change.after);
      return {
        ...change,
        id: createId(),
        changedAt: context.now,
        isUndoable: true,
      };
    });
  }

  /** Resolves to the change that writeChange would commit, without committing it. */
  function previewChange(planChange) {
    return store.read(connection =>
      planWithNames(planChange, connection, createContext()),
    );
  }

  /** Restores the rows before change, which must be the latest. */
  function undoChange(change) {
    return store.write(['entries'], async connection => {
      if (change.id !== latestChange?.id) {
        throw new RuleError('undoUnavailable');
      }
      await replaceEntries(connection, change.after, change.before);
      return { before: change.after, after: change.before };
    });
  }

  return {
    writeChange,
    previewChange,
    undoChange,
    getLatestChange: () => latestChange,
  };
}
