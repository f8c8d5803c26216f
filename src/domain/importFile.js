import { safeParse } from 'valibot';
import { RuleError } from './RuleError';
import { getNameKey, validateActivityName } from './activities';
import { validateEntry } from './entryValidation';
import { FILE_FORMAT, FILE_VERSION } from './exportFile';
import {
  ActivitySchema,
  EntrySchema,
  FileSchema,
  ReminderSchema,
  SettingsSchema,
} from './fileSchemas';
import { isOverlapping } from './overlap';
import { validateReminder } from './reminders';

const MAX_FILE_MEGABYTES = 100;
const BATCH_SIZE = 1000;
const PARSE_CONFIG = { abortEarly: true };

export function validateFileSize(byteCount) {
  if (byteCount === 0) {
    throw new RuleError('fileEmpty');
  }
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new RuleError('fileTooLarge', { maxSize: MAX_FILE_MEGABYTES });
  }
}

/** Returns the JSON document in text, if it has this app's format and no newer version. */
export function parseDocument(text) {
  // Invalid UTF-8 decodes to U+FFFD, which exports write only as an escape.
  if (text.includes('\uFFFD')) {
    throw new RuleError('fileNotJson');
  }
  let document;
  try {
    document = JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    throw new RuleError('fileNotJson');
  }
  if (document?.format !== FILE_FORMAT) {
    throw new RuleError('fileOtherFormat');
  }
  if (document.version > FILE_VERSION) {
    throw new RuleError('fileNewerVersion');
  }
  return document;
}

function getIssueCode({ input, kind, type }) {
  if (input === undefined) {
    return 'missingField';
  }
  const isTypeIssue =
    kind === 'schema' && type !== 'picklist' && type !== 'literal';
  return isTypeIssue ? 'invalidType' : 'invalidValue';
}

function parseValue(schema, value) {
  const { success, output, issues } = safeParse(schema, value, PARSE_CONFIG);
  if (!success) {
    const [issue] = issues;
    throw new RuleError(getIssueCode(issue), {
      field: issue.path?.[0].key ?? 'record',
    });
  }
  return output;
}

/** Returns the error that names the section and the record (at index) in which a rule failed. */
function locateError(error, section, index = 0) {
  if (!(error instanceof RuleError)) {
    return error;
  }
  return new RuleError('invalidRecord', {
    ...error.params,
    problem: error.code,
    section,
    position: index + 1,
  });
}

/** Parses value and passes it to the optional validateRecord. */
function parseRecord({ section, schema, validateRecord }, value, index) {
  try {
    const record = parseValue(schema, value);
    validateRecord?.(record);
    return record;
  } catch (error) {
    throw locateError(error, section, index);
  }
}

/** Returns checkUnique(key), which throws for a key that it was given before. */
function createUniqueCheck(field, code = 'duplicateValue') {
  const keys = new Set();
  return key => {
    if (keys.has(key)) {
      throw new RuleError(code, { field });
    }
    keys.add(key);
  };
}

function parseActivities(values) {
  const checkId = createUniqueCheck('id');
  const checkName = createUniqueCheck('name', 'duplicateName');
  const checkPresetKey = createUniqueCheck('presetKey');
  const rules = {
    section: 'activities',
    schema: ActivitySchema,
    validateRecord(activity) {
      validateActivityName(activity, []);
      checkId(activity.id);
      checkName(getNameKey(activity));
      if (activity.presetKey !== null) {
        checkPresetKey(activity.presetKey);
      }
    },
  };
  return values.map((value, index) => parseRecord(rules, value, index));
}

function parseReminders(values) {
  const checkId = createUniqueCheck('id');
  const rules = {
    section: 'reminders',
    schema: ReminderSchema,
    validateRecord(reminder) {
      validateReminder(reminder);
      checkId(reminder.id);
    },
  };
  return values.map((value, index) => parseRecord(rules, value, index));
}

function createEntryRules(activities, maxTime) {
  const activityIds = new Set(activities.map(activity => activity.id));
  const checkId = createUniqueCheck('id');
  const checkRunning = createUniqueCheck('endAt', 'secondRunningEntry');
  return {
    section: 'entries',
    schema: EntrySchema,
    validateRecord(entry) {
      checkId(entry.id);
      if (!activityIds.has(entry.activityId)) {
        throw new RuleError('unknownActivity', { field: 'activityId' });
      }
      validateEntry(entry, null, maxTime);
      if (entry.endAt === null) {
        checkRunning(entry.endAt);
      }
    },
  };
}

/** Returns entries in start order. Throws if two overlap, naming their positions in entries. */
function sortDisjointEntries(entries) {
  const sortedEntries = [...entries].sort((a, b) => a.startAt - b.startAt);
  const sortedIndex = sortedEntries.findIndex(
    (entry, index) =>
      index > 0 && isOverlapping(sortedEntries[index - 1], entry),
  );
  if (sortedIndex !== -1) {
    const error = new RuleError('overlap', {
      field: 'startAt',
      otherPosition: entries.indexOf(sortedEntries[sortedIndex - 1]) + 1,
    });
    const index = entries.indexOf(sortedEntries[sortedIndex]);
    throw locateError(error, 'entries', index);
  }
  return sortedEntries;
}

async function parseEntries(values, rules, onProgress) {
  const entries = [];
  try {
    for (let index = 0; index < values.length; index++) {
      entries.push(parseRecord(rules, values[index], index));
      if (entries.length % BATCH_SIZE === 0) {
        await onProgress?.(entries.length / values.length);
      }
    }
  } catch (error) {
    // An overlap among the preceding records is the earlier error.
    sortDisjointEntries(entries);
    throw error;
  }
  return sortDisjointEntries(entries);
}

/**
 * Validates the result of parseDocument, and resolves to { exportedAt, activities, entries,
 * reminders, settings } with entries in start order. Rejects with the first error.
 * onProgress(fraction), if given, is awaited after each batch of entries.
 */
export async function parseImportFile(document, now, onProgress) {
  const file = parseRecord({ section: 'file', schema: FileSchema }, document);
  const activities = parseActivities(file.activities);
  const entryRules = createEntryRules(
    activities,
    Math.max(now, file.exportedAt),
  );
  return {
    exportedAt: file.exportedAt,
    activities,
    entries: await parseEntries(file.entries, entryRules, onProgress),
    reminders: parseReminders(file.reminders),
    settings: parseRecord(
      { section: 'settings', schema: SettingsSchema },
      file.settings,
    ),
  };
}
