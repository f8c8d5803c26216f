// A change is { kind, before, after }: the entry rows that a write removes and those that it adds.
// A context is { now, createId }: the clock and id source of one write.

export function createEntry(
  { activityId, startAt, endAt = null, note = '', source },
  { now, createId },
) {
  return {
    id: createId(),
    activityId,
    startAt,
    endAt,
    note,
    source,
    createdAt: now,
    updatedAt: now,
  };
}

export function updateEntry(entry, fields, { now }) {
  return { ...entry, ...fields, updatedAt: getUpdateTime(entry, now) };
}

/** Merging keeps the record with the later updatedAt, so it must grow even if the clock was set back. */
export function getUpdateTime(record, now) {
  return Math.max(now, record.updatedAt + 1);
}

/** Returns the rows that replace each conflict of adjustments (see findAdjustments). */
export function applyAdjustments(adjustments, context) {
  return adjustments.flatMap(
    ({ conflict, ranges: [firstRange, secondRange] }) => {
      const firstPart = updateEntry(conflict, firstRange, context);
      if (!secondRange) {
        return [firstPart];
      }
      const { activityId } = conflict;
      return [
        firstPart,
        createEntry({ activityId, ...secondRange, source: 'split' }, context),
      ];
    },
  );
}

export function findRunningEntry(entries) {
  return entries.find(entry => entry.endAt === null) ?? null;
}
