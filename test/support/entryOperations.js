import fc from 'fast-check';
import { PRESET_ACTIVITIES } from '../../src/constants/presetActivities';
import { MINUTE_MS } from '../../src/constants/time';
import { findGaps } from '../../src/domain/gaps';
import { floorToMinute } from '../../src/domain/minutes';
import { getDayRange } from '../../src/domain/periods';

const ALL_TIME = { startAt: 0, endAt: null };

function getMinutesFrom(timestamp, minuteCount) {
  return floorToMinute(timestamp) + minuteCount * MINUTE_MS;
}

// Each takes (services, parameters, entry), where entry is an existing one, and resolves to a change.
const OPERATIONS = {
  tap: (services, { activityId }) =>
    services.logging.runCommand({ type: 'toggle', activityId, source: 'tap' }),
  startEarlier: (services, { minuteCount }) =>
    services.logging.startEarlier(Math.abs(minuteCount)),
  add: (services, { activityId, minuteCount, shouldAdjustNeighbors }, entry) =>
    services.entries.save({
      fields: {
        activityId,
        startAt: getMinutesFrom(entry.startAt, minuteCount),
        endAt: getMinutesFrom(entry.startAt, minuteCount + 10),
      },
      shouldAdjustNeighbors,
    }),
  moveStart: (services, { minuteCount, shouldAdjustNeighbors }, entry) =>
    services.entries.save({
      id: entry.id,
      fields: { startAt: getMinutesFrom(entry.startAt, minuteCount) },
      shouldAdjustNeighbors,
    }),
  moveEnd: (services, { minuteCount, shouldAdjustNeighbors }, entry) =>
    services.entries.save({
      id: entry.id,
      fields: { endAt: getMinutesFrom(entry.endAt ?? Date.now(), minuteCount) },
      shouldAdjustNeighbors,
    }),
  split: (services, { activityId, minuteCount }, entry) =>
    services.entries.split({
      draft: { id: entry.id, fields: {} },
      splitAt: getMinutesFrom(entry.startAt, Math.abs(minuteCount)),
      firstActivityId: entry.activityId,
      secondActivityId: activityId,
    }),
  async fillGap(services, { activityId }, entry) {
    const dayRange = getDayRange(entry.startAt);
    const gap = findGaps(
      await services.entries.listInRange(dayRange),
      dayRange,
      Date.now(),
    ).at(-1);
    return gap
      ? services.entries.fillGap({ gap, fields: { ...gap, activityId } })
      : null;
  },
  remove: (services, _parameters, entry) => services.entries.remove(entry.id),
};

export const operationArbitrary = fc.record({
  name: fc.oneof(
    fc.constant('tap'),
    fc.constantFrom(...Object.keys(OPERATIONS)),
  ),
  activityId: fc.constantFrom(
    ...PRESET_ACTIVITIES.slice(0, 3).map(preset => preset.id),
  ),
  entryIndex: fc.nat(),
  minuteCount: fc.integer({ min: -20, max: 20 }),
  shouldAdjustNeighbors: fc.boolean(),
  // Seconds apart, minutes apart, or a clock set backwards.
  clockStepMs: fc.oneof(
    fc.integer({ min: 0, max: 70_000 }),
    fc.integer({ min: 10, max: 90 }).map(minuteCount => minuteCount * 61_001),
    fc.integer({ min: -90_000, max: 0 }),
  ),
});

export function listAllEntries(services) {
  return services.entries.listInRange(ALL_TIME);
}

/** Resolves to the operation's change, or null if a rule rejects it. Any other error rejects. */
export async function applyOperation(services, operation) {
  jest.setSystemTime(Date.now() + operation.clockStepMs);
  const entries = await listAllEntries(services);
  const entry = entries[operation.entryIndex % entries.length];
  try {
    return await OPERATIONS[entry ? operation.name : 'tap'](
      services,
      operation,
      entry,
    );
  } catch (error) {
    if (error.name !== 'RuleError') {
      throw error;
    }
    return null;
  }
}
