import {
  findEntry,
  listEntriesInRange,
  listLatestEntries,
} from '../database/entryRepository';
import { RuleError } from '../domain/RuleError';
import { createEntry, updateEntry } from '../domain/entries';
import { getNeighborRange, planSave } from '../domain/entryEditing';
import { getNewEntryRange } from '../domain/gaps';
import { getDayRange } from '../domain/periods';
import { getSplitBounds, splitEntry } from '../domain/split';

async function getEntry(connection, id) {
  const entry = await findEntry(connection, id);
  if (!entry) {
    throw new RuleError('entryNotFound');
  }
  return entry;
}

async function planDraft(
  connection,
  { id, fields, gap, shouldAdjustNeighbors },
  context,
) {
  const storedEntry = id ? await getEntry(connection, id) : null;
  const entry = storedEntry
    ? updateEntry(storedEntry, fields, context)
    : createEntry({ ...fields, source: gap ? 'gap' : 'manual' }, context);
  const nearbyEntries = await listEntriesInRange(
    connection,
    getNeighborRange(entry),
  );
  return planSave(
    { entry, storedEntry, gap, nearbyEntries, shouldAdjustNeighbors },
    context,
  );
}

/**
 * Reads and corrects entries. A draft is { id, fields }: the fields that the user changed in the
 * entry with that id, or, without id, all fields of a new entry.
 */
export function createEntryService(store, entryWriter) {
  const listInRange = range =>
    store.read(connection => listEntriesInRange(connection, range));

  return {
    listInRange,

    /** Resolves to the last two entries and the change that can be undone, or null. */
    getLatest: () =>
      store.read(async connection => ({
        entries: await listLatestEntries(connection),
        change: entryWriter.getLatestChange(),
      })),

    /** Resolves to the fields with which a new entry on the day of dayAt is prefilled. */
    async getNewEntry(dayAt) {
      const dayRange = getDayRange(dayAt);
      const entries = await listInRange(dayRange);
      return {
        activityId: null,
        note: '',
        ...getNewEntryRange(entries, dayRange, Date.now()),
      };
    },

    get: id => store.read(connection => getEntry(connection, id)),
    undoChange: entryWriter.undoChange,

    /** Validates draft without saving it. Resolves to the entry that a split would divide, and its bounds. */
    async prepareSplit(draft) {
      const change = await entryWriter.previewChange((connection, context) =>
        planDraft(connection, draft, context),
      );
      const [entry] = change.after;
      const bounds = getSplitBounds(entry, Date.now());
      if (!bounds) {
        throw new RuleError('splitOutOfRange');
      }
      return { entry, bounds };
    },

    /** draft.shouldAdjustNeighbors resolves an overlap by shortening the neighbors. */
    save: draft =>
      entryWriter.writeChange((connection, context) =>
        planDraft(connection, draft, context),
      ),

    fillGap: ({ gap, fields }) =>
      entryWriter.writeChange(async (connection, context) => {
        const change = await planDraft(connection, { fields, gap }, context);
        const [{ startAt, endAt }] = change.after;
        if (startAt < gap.startAt || endAt > gap.endAt) {
          throw new RuleError('outsideBounds', {
            minimum: gap.startAt,
            maximum: gap.endAt,
          });
        }
        return change;
      }),

    /** Saves draft and splits it in one transaction. */
    split: ({ draft, ...parts }) =>
      entryWriter.writeChange(async (connection, context) => {
        const { before, after } = await planDraft(connection, draft, context);
        return {
          kind: 'split',
          before,
          after: splitEntry(after[0], parts, context),
        };
      }),

    remove: id =>
      entryWriter.writeChange(async connection => ({
        kind: 'delete',
        before: [await getEntry(connection, id)],
        after: [],
      })),
  };
}
