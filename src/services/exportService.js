import { listActivities } from '../database/activityRepository';
import {
  countEntries,
  listLatestEntries,
  readEntryPages,
} from '../database/entryRepository';
import { listReminders } from '../database/reminderRepository';
import { getSettings } from '../database/settingsRepository';
import {
  FILE_MIME_TYPE,
  FILE_TAIL,
  getExportFileName,
  serializeEntryPage,
  serializeFileHead,
} from '../domain/exportFile';

async function writeExportText(connection, appendText, onProgress) {
  const head = {
    activities: await listActivities(connection),
    reminders: await listReminders(connection),
    settings: await getSettings(connection),
    lastEntry: (await listLatestEntries(connection)).at(-1),
  };
  await appendText(serializeFileHead(head, Date.now()));

  const entryCount = await countEntries(connection);
  let writtenCount = 0;
  await readEntryPages(connection, async entries => {
    await appendText(serializeEntryPage(entries, writtenCount === 0));
    writtenCount += entries.length;
    await onProgress?.(writtenCount / entryCount);
  });
  await appendText(FILE_TAIL);
}

/** Each function awaits the optional onProgress(fraction) after every page of entries. */
export function createExportService(store, platform) {
  async function writeExportFile(onProgress) {
    const fileName = getExportFileName(Date.now());
    // One read holds the database throughout, so no write falls between two pages.
    const uri = await store.read(connection =>
      platform.fileSystem.writeCacheFile(fileName, appendText =>
        writeExportText(connection, appendText, onProgress),
      ),
    );
    return { uri, fileName, mimeType: FILE_MIME_TYPE };
  }

  return {
    async shareFile(onProgress) {
      await platform.shareSheet.shareFile(await writeExportFile(onProgress));
    },

    /** Resolves to true if the file was saved, or false if the user cancelled. */
    async saveFile(onProgress) {
      return platform.documentPicker.saveFile(
        await writeExportFile(onProgress),
      );
    },
  };
}
