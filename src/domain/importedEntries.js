import { isOverlapping } from './overlap';

function isSameEntry(first, second) {
  return (
    first.updatedAt === second.updatedAt &&
    first.startAt === second.startAt &&
    first.endAt === second.endAt &&
    first.activityId === second.activityId &&
    first.note === second.note &&
    first.source === second.source &&
    first.createdAt === second.createdAt
  );
}

/** Returns the index of the first of the disjoint sortedEntries that ends after time. */
function findFirstEndingAfter(sortedEntries, time) {
  let low = 0;
  let high = sortedEntries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((sortedEntries[middle].endAt ?? Infinity) > time) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/**
 * Returns the Set of candidates that overlap a local row that stays. A skipped update keeps its
 * local row, which is then checked in turn. Each local row is checked once, and both lists are
 * disjoint, so the time is O(n log n).
 */
function findBlockedCandidates(sortedCandidates, localById) {
  const keptById = new Map(localById);
  sortedCandidates.forEach(({ id }) => keptById.delete(id));
  const uncheckedEntries = [...keptById.values()];
  const blocked = new Set();

  while (uncheckedEntries.length > 0) {
    const kept = uncheckedEntries.pop();
    let index = findFirstEndingAfter(sortedCandidates, kept.startAt);
    while (
      index < sortedCandidates.length &&
      isOverlapping(sortedCandidates[index], kept)
    ) {
      const candidate = sortedCandidates[index++];
      if (!blocked.has(candidate) && localById.has(candidate.id)) {
        uncheckedEntries.push(localById.get(candidate.id));
      }
      blocked.add(candidate);
    }
  }
  return blocked;
}

/**
 * Merges the disjoint sortedFileEntries into localById, a Map of all local entries. localIds maps
 * the file's activity ids to the stored ones. Returns { deletedIds, inserted, skippedCount }.
 * An entry that is already stored unchanged is neither written nor counted as skipped.
 */
export function planEntryMerge(localById, sortedFileEntries, localIds) {
  const candidates = [];
  let outdatedCount = 0;
  for (const fileEntry of sortedFileEntries) {
    const activityId = localIds.get(fileEntry.activityId);
    const entry =
      activityId === fileEntry.activityId
        ? fileEntry
        : { ...fileEntry, activityId };
    const local = localById.get(entry.id);
    if (local && local.updatedAt > entry.updatedAt) {
      outdatedCount += 1;
    } else if (!local || !isSameEntry(local, entry)) {
      candidates.push(entry);
    }
  }

  const blocked = findBlockedCandidates(candidates, localById);
  const inserted = candidates.filter(entry => !blocked.has(entry));
  return {
    deletedIds: inserted.map(({ id }) => id).filter(id => localById.has(id)),
    inserted,
    skippedCount: outdatedCount + blocked.size,
  };
}
