import {
  insertActivities,
  listActivities,
  updateActivity,
} from '../database/activityRepository';
import {
  countEntries,
  deleteEntries,
  insertEntries,
  readEntryPages,
} from '../database/entryRepository';
import { deleteAllRecords } from '../database/maintenance';
import { insertReminders, listReminders } from '../database/reminderRepository';
import { setWeekStart } from '../database/settingsRepository';
import {
  listMissingPresets,
  planActivityMerge,
} from '../domain/importedActivities';
import { planEntryMerge } from '../domain/importedEntries';
import { countTriggers } from '../domain/reminderTriggers';
import { fitReminders, listNewReminders } from '../domain/reminders';

// Where the stages of a merge lie in its overall progress.
const READ_STAGE = [0, 0.3];
const DELETE_STAGE = [0.3, 0.45];
const INSERT_STAGE = [0.45, 1];

/** Returns onBatch(doneCount), which reports doneCount / totalCount within [start, end]. */
function trackStage(onProgress, totalCount, [start, end] = [0, 1]) {
  return doneCount =>
    onProgress?.(start + ((end - start) * doneCount) / totalCount);
}

/** Resolves to the number of entries skipped. */
export async function replaceLog(connection, file, onProgress) {
  const { activities, entries, settings } = file;
  await deleteAllRecords(connection);
  await setWeekStart(connection, settings.weekStartsOn);
  await insertActivities(connection, [
    ...activities,
    ...listMissingPresets(activities),
  ]);
  await insertEntries(
    connection,
    entries,
    trackStage(onProgress, entries.length),
  );
  return 0;
}

async function readEntriesById(connection, onProgress) {
  const entryCount = await countEntries(connection);
  const onBatch = trackStage(onProgress, entryCount, READ_STAGE);
  const entriesById = new Map();
  await readEntryPages(connection, entries => {
    entries.forEach(entry => entriesById.set(entry.id, entry));
    return onBatch(entriesById.size);
  });
  return entriesById;
}

/** Resolves to the number of entries skipped. */
export async function mergeLog(connection, file, onProgress) {
  const { added, updated, localIds } = planActivityMerge(
    await listActivities(connection),
    file.activities,
  );
  for (const activity of updated) {
    await updateActivity(connection, activity);
  }
  await insertActivities(connection, added);

  const { deletedIds, inserted, skippedCount } = planEntryMerge(
    await readEntriesById(connection, onProgress),
    file.entries,
    localIds,
  );
  await deleteEntries(
    connection,
    deletedIds,
    trackStage(onProgress, deletedIds.length, DELETE_STAGE),
  );
  await insertEntries(
    connection,
    inserted,
    trackStage(onProgress, inserted.length, INSERT_STAGE),
  );
  return skippedCount;
}

/** Adds the new ones of fileReminders. Resolves to whether triggerLimit disabled any. */
export async function addReminders(connection, fileReminders, triggerLimit) {
  const localReminders = await listReminders(connection);
  const newReminders = listNewReminders(localReminders, fileReminders);
  const freeCount = Math.max(0, triggerLimit - countTriggers(localReminders));
  await insertReminders(connection, fitReminders(newReminders, freeCount));
  return countTriggers(newReminders) > freeCount;
}
