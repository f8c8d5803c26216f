import { MINUTE_MS } from '../constants/time';
import { RuleError } from './RuleError';
import { applyAdjustments } from './entries';
import { validateEntry } from './entryValidation';
import { isSameMinute } from './minutes';
import { findAdjustments, isOverlapping } from './overlap';
import { normalizeText } from './text';

/** Returns the range whose entries planSave needs as neighbors of entry. */
export function getNeighborRange({ startAt, endAt }) {
  return {
    startAt: startAt - MINUTE_MS,
    endAt: endAt === null ? null : endAt + MINUTE_MS,
  };
}

/** Returns the first of boundaries in the minute of a picked (whole-minute) time, else time. */
function snapToBoundary(time, boundaries) {
  const isPicked = time !== null && time % MINUTE_MS === 0;
  const boundary = boundaries.find(
    other => isPicked && other !== null && isSameMinute(other, time),
  );
  return boundary ?? time;
}

function normalizeEntry(entry, originalRange, neighbors) {
  const starts = neighbors.map(neighbor => neighbor.startAt);
  const ends = neighbors.map(neighbor => neighbor.endAt);
  const snapField = (field, boundaries) =>
    entry[field] === originalRange?.[field]
      ? entry[field]
      : snapToBoundary(entry[field], boundaries);
  return {
    ...entry,
    startAt: snapField('startAt', [...ends, ...starts]),
    endAt: snapField('endAt', [...starts, ...ends]),
    note: normalizeText(entry.note).trim(),
  };
}

/**
 * Returns the change that stores entry, with the stored row first in `after`. storedEntry is null
 * for a new entry, and nearbyEntries are those of getNeighborRange(entry), in start order.
 * gap is the one that a new entry fills, if any; a time that equals its bound stays exact.
 * An overlap is rejected unless shouldAdjustNeighbors is set and shortening them resolves it.
 */
export function planSave(
  { entry, storedEntry, gap, nearbyEntries, shouldAdjustNeighbors },
  context,
) {
  const neighbors = nearbyEntries.filter(other => other.id !== entry.id);
  const savedEntry = normalizeEntry(entry, storedEntry ?? gap, neighbors);
  validateEntry(savedEntry, storedEntry, context.now);

  const conflicts = neighbors.filter(other => isOverlapping(other, savedEntry));
  const adjustments = findAdjustments(savedEntry, conflicts);
  if (conflicts.length > 0 && !(shouldAdjustNeighbors && adjustments)) {
    const [conflict] = conflicts;
    throw new RuleError('overlap', {
      field: conflict.startAt <= savedEntry.startAt ? 'startAt' : 'endAt',
      conflict,
      referenceAt: savedEntry.startAt,
      adjustments,
    });
  }
  return {
    kind: storedEntry ? 'edit' : 'add',
    before: storedEntry ? [storedEntry, ...conflicts] : conflicts,
    after: [savedEntry, ...applyAdjustments(adjustments, context)],
  };
}
