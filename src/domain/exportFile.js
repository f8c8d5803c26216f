import { lightFormat } from 'date-fns/lightFormat';

export const FILE_FORMAT = 'time-log';
export const FILE_VERSION = 1;
export const FILE_MIME_TYPE = 'application/json';

export function getExportFileName(now) {
  return `nhip-ngay-${lightFormat(now, 'yyyy-MM-dd')}.json`;
}

/** Returns the latest time in entry. */
export function getLatestTime(entry) {
  return entry.endAt ?? entry.startAt;
}

// Import refuses an unescaped U+FFFD, which is what invalid UTF-8 decodes to.
function stringifyJson(value) {
  return JSON.stringify(value).replaceAll('\uFFFD', '\\ufffd');
}

/** Returns the file's text up to its first entry. serializeEntryPage and FILE_TAIL continue it. */
export function serializeFileHead(
  { activities, reminders, settings, lastEntry },
  now,
) {
  // After the clock was set back, entries lie in the future, which import accepts up to exportedAt.
  const exportedAt = Math.max(now, lastEntry ? getLatestTime(lastEntry) : now);
  const text = stringifyJson({
    format: FILE_FORMAT,
    version: FILE_VERSION,
    exportedAt: new Date(exportedAt).toISOString(),
    settings,
    reminders,
    activities,
    entries: [],
  });
  return text.slice(0, -FILE_TAIL.length);
}

export function serializeEntryPage(entries, isFirstPage) {
  return (isFirstPage ? '' : ',') + stringifyJson(entries).slice(1, -1);
}

export const FILE_TAIL = ']}';
