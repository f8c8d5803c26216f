import { PRESET_ACTIVITIES } from '../../src/constants/presetActivities';
import { listTriggers } from '../../src/domain/reminderTriggers';
import { buildActivity, buildEntry, parseTime } from './builders';

/** Returns a stored reminder: enabled, daily at 21:00, unless fields say otherwise. */
export function buildReminder(fields) {
  const reminder = {
    id: 'evening',
    time: '21:00',
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    message: 'Ghi lại nhé',
    enabled: true,
    ...fields,
  };
  const triggers = reminder.enabled ? listTriggers(reminder) : [];
  return {
    notificationIds: triggers.map(trigger => trigger.notificationId),
    ...reminder,
  };
}

/** Returns an export file. entries, activities and reminders are arguments of their builders. */
export function buildFile({
  entries = [],
  activities = [],
  presets = PRESET_ACTIVITIES,
  reminders = [],
  ...fields
} = {}) {
  return {
    format: 'time-log',
    version: 1,
    exportedAt: new Date(parseTime('14:00')).toISOString(),
    activities: [...presets, ...activities.map(buildActivity)],
    entries: entries.map(buildEntry),
    reminders: reminders.map(buildReminder),
    settings: { weekStartsOn: 1, onboardingDone: true, schemaVersion: 1 },
    ...fields,
  };
}

/** Makes the document picker return file, which is an object or its text. */
export function setFileToPick(platform, file) {
  const text = typeof file === 'string' ? file : JSON.stringify(file);
  platform.documentPicker.fileToPick = { name: 'sao-luu.json', text };
}

/** Picks and imports file through the services. Resolves to the result of the import. */
export async function importFile({ platform, services }, file, mode) {
  setFileToPick(platform, file);
  const pickedFile = await services.imports.pickFile();
  return services.imports.importFile({ file: pickedFile.file, mode });
}

export async function exportText({ platform, services }, onProgress) {
  await services.exports.shareFile(onProgress);
  return platform.shareSheet.sharedFiles.at(-1).text;
}

/** Returns entryCount arguments of buildEntry: consecutive minutes from the start of 2026. */
export function listMinuteEntries(entryCount) {
  const firstStartAt = parseTime('2026-01-01 00:00');
  return Array.from({ length: entryCount }, (_, index) => ({
    start: '00:00',
    id: `minute-${index}`,
    startAt: firstStartAt + index * 60_000,
    endAt: firstStartAt + (index + 1) * 60_000,
  }));
}
