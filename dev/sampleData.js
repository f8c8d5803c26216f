import { PRESET_ACTIVITIES } from '../src/constants/presetActivities';
import { NOTES, WEEKDAY_SCHEDULE, WEEKEND_SCHEDULE } from './sampleSchedules';

const MINUTE_MS = 60_000;
const MAX_SLOT_OFFSET_MS = 4 * MINUTE_MS;
const MAX_DAY_OFFSET_MS = 15 * MINUTE_MS;
const NOTE_PROBABILITY = 0.2;
const ACTIVITY_IDS = Object.fromEntries(
  PRESET_ACTIVITIES.map(({ presetKey, id }) => [presetKey, id]),
);

/** The Park–Miller generator. Returns a function that yields numbers in (0, 1). */
function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

const pickItem = (items, random) => items[Math.floor(random() * items.length)];
const pickOffset = (limit, random) => Math.round((random() * 2 - 1) * limit);

function generateId(random) {
  const getHex = length =>
    Math.floor(random() * 16 ** length)
      .toString(16)
      .padStart(length, '0');
  return [
    getHex(4) + getHex(4),
    getHex(4),
    `4${getHex(3)}`,
    `8${getHex(3)}`,
    getHex(6) + getHex(6),
  ].join('-');
}

/** Yields { presetKey, startAt } without end, going back from the end of the day of endAt. */
function* generateSlots(endAt, random) {
  for (const day = new Date(endAt); ; day.setDate(day.getDate() - 1)) {
    const isWeekend = [0, 6].includes(day.getDay());
    const schedule = isWeekend ? WEEKEND_SCHEDULE : WEEKDAY_SCHEDULE;
    const dayOffset = pickOffset(MAX_DAY_OFFSET_MS, random);
    for (const [time, ...choices] of [...schedule].reverse()) {
      const [hours, minutes] = time.split(':').map(Number);
      const offset = dayOffset + pickOffset(MAX_SLOT_OFFSET_MS, random);
      yield {
        presetKey: pickItem(choices, random),
        startAt: day.setHours(hours, minutes, 0, 0) + offset,
      };
    }
  }
}

function buildEntry({ presetKey, startAt }, endAt, random) {
  const hasNote = presetKey in NOTES && random() < NOTE_PROBABILITY;
  return {
    id: generateId(random),
    activityId: ACTIVITY_IDS[presetKey],
    startAt,
    endAt,
    note: hasNote ? pickItem(NOTES[presetKey], random) : '',
    source: 'tap',
    createdAt: startAt,
    updatedAt: endAt ?? startAt,
  };
}

/**
 * Returns entryCount entries of a working parent, in start order, that end by endAt.
 * Equal arguments give equal entries in the same time zone.
 */
export function generateEntries({
  entryCount,
  endAt,
  seed = 1,
  isLastEntryRunning = false,
}) {
  const random = createRandom(seed);
  const slots = generateSlots(endAt, random);
  const entries = [];
  let slotEndAt = endAt;

  while (entries.length < entryCount) {
    const slot = slots.next().value;
    if (slotEndAt - slot.startAt < MINUTE_MS) {
      continue;
    }
    if (slot.presetKey) {
      const isRunning = isLastEntryRunning && entries.length === 0;
      entries.push(buildEntry(slot, isRunning ? null : slotEndAt, random));
    }
    slotEndAt = slot.startAt;
  }
  return entries.reverse();
}
