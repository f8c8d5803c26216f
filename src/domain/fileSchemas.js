import * as v from 'valibot';
import { GROUPS } from '../constants/groups';
import { HOURS_PER_DAY } from '../constants/time';
import { FILE_VERSION } from './exportFile';
import { normalizeReminder } from './reminders';
import { normalizeLine, normalizeText } from './text';
import { ISO_WEEKDAYS, MONDAY, WEEK_STARTS } from './weekdays';

// These schemas check types and formats and apply defaults. The rules that the editors share,
// such as lengths and durations, are applied by parseImportFile.

const ENTRY_SOURCES = ['tap', 'widget', 'split', 'gap', 'manual', 'import'];

// SQLite's bindings truncate a string at NUL, and Android cannot read a row over 2 MB.
const ShortString = v.pipe(v.string(), v.regex(/^[^\0]{1,255}$/));
const Timestamp = v.pipe(v.number(), v.safeInteger());
const Flag = v.optional(v.boolean(), false);
// A record without updatedAt never wins a merge against an edited one.
const RecordTime = v.optional(Timestamp, 0);
const UnparsedList = v.custom(Array.isArray);

export const FileSchema = v.object({
  version: v.literal(FILE_VERSION),
  exportedAt: v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.transform(text => Date.parse(text)),
    v.number(),
  ),
  activities: UnparsedList,
  entries: UnparsedList,
  reminders: v.optional(UnparsedList, []),
  settings: v.optional(v.unknown(), {}),
});

export const ActivitySchema = v.pipe(
  v.object({
    id: ShortString,
    name: v.pipe(v.string(), v.transform(normalizeLine)),
    group: v.picklist(GROUPS),
    icon: ShortString,
    color: v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i), v.toUpperCase()),
    isPreset: v.optional(v.boolean()),
    presetKey: v.nullish(ShortString, null),
    hidden: Flag,
    archived: Flag,
    sortOrder: v.pipe(v.number(), v.finite()),
    defaultHours: v.optional(
      v.array(
        v.pipe(
          v.number(),
          v.integer(),
          v.minValue(0),
          v.ltValue(HOURS_PER_DAY),
        ),
      ),
      [],
    ),
    createdAt: RecordTime,
    updatedAt: RecordTime,
  }),
  v.transform(activity => ({
    ...activity,
    isPreset: activity.isPreset ?? activity.presetKey !== null,
  })),
);

export const EntrySchema = v.object({
  id: ShortString,
  activityId: v.string(),
  startAt: Timestamp,
  endAt: v.nullable(Timestamp),
  note: v.optional(v.pipe(v.string(), v.transform(normalizeText)), ''),
  source: v.optional(v.picklist(ENTRY_SOURCES), 'import'),
  createdAt: RecordTime,
  updatedAt: RecordTime,
});

export const ReminderSchema = v.pipe(
  v.object({
    id: ShortString,
    time: v.pipe(v.string(), v.isoTime()),
    weekdays: v.array(v.picklist(ISO_WEEKDAYS)),
    message: v.string(),
    enabled: Flag,
  }),
  v.transform(normalizeReminder),
);

export const SettingsSchema = v.object({
  weekStartsOn: v.optional(v.picklist(WEEK_STARTS), MONDAY),
});
