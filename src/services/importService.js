import { countEntries } from '../database/entryRepository';
import {
  parseDocument,
  parseImportFile,
  validateFileSize,
} from '../domain/importFile';
import { addReminders, mergeLog, replaceLog } from './importWriter';

const LOG_WRITERS = { merge: mergeLog, replace: replaceLog };
const TABLE_NAMES = ['activities', 'entries', 'reminders', 'settings'];

/** Each function awaits the optional onProgress(fraction) after every batch of entries. */
export function createImportService({ store, platform, scheduler }) {
  const { documentPicker, fileSystem, notifier } = platform;

  async function readDocument(uri) {
    try {
      validateFileSize(await fileSystem.getFileSize(uri));
      return parseDocument(await fileSystem.readTextFile(uri));
    } finally {
      // A copy that remains is replaced by the next import and removed by delete all.
      await fileSystem.deleteFile(uri).catch(() => {});
    }
  }

  /** Resolves to null if the user cancelled, else to { name, file, localEntryCount }. Writes nothing. */
  async function pickFile(onProgress) {
    const pickedFile = await documentPicker.pickFile();
    if (!pickedFile) {
      return null;
    }
    const file = await parseImportFile(
      await readDocument(pickedFile.uri),
      Date.now(),
      onProgress,
    );
    const localEntryCount = await store.read(countEntries);
    return { name: pickedFile.name, file, localEntryCount };
  }

  async function importFile({ file, mode }, onProgress) {
    // A failing notifier must not keep the log from being restored.
    const isGranted =
      !file.reminders.some(reminder => reminder.enabled) ||
      (await notifier.requestPermission().catch(() => false));

    const { skippedCount, hasDisabledReminders } = await store.write(
      TABLE_NAMES,
      async connection => ({
        skippedCount: await LOG_WRITERS[mode](connection, file, onProgress),
        hasDisabledReminders: await addReminders(
          connection,
          file.reminders,
          isGranted ? notifier.triggerLimit : 0,
        ),
      }),
    );

    const notices = [];
    if (hasDisabledReminders) {
      notices.push(isGranted ? 'triggerLimit' : 'permissionDenied');
    }
    await scheduler.reconcile().catch(() => notices.push('scheduleFailed'));
    const importedCount = file.entries.length - skippedCount;
    return { importedCount, skippedCount, notices };
  }

  return {
    pickFile,

    /**
     * Writes request.file in one transaction; request.mode is 'merge' or 'replace'. Rejects only
     * if nothing was written. Resolves to { importedCount, skippedCount, notices }, where notices
     * holds any of 'permissionDenied', 'triggerLimit' and 'scheduleFailed', about the reminders.
     */
    importFile: (request, onProgress) =>
      scheduler.runExclusive(() => importFile(request, onProgress)),
  };
}
