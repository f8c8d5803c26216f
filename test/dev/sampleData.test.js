import { validate as isUuid } from 'uuid';
import { generateEntries } from '../../dev/sampleData';
import { PRESET_ACTIVITIES } from '../../src/constants/presetActivities';

const DAY_MS = 24 * 60 * 60_000;
const endAt = new Date(2027, 0, 14, 14, 30).getTime();

test('generates 100,000 valid entries at about 25 a day', () => {
  const activityIds = new Set(PRESET_ACTIVITIES.map(({ id }) => id));

  const entries = generateEntries({ entryCount: 100_000, endAt });

  const invalidEntry = entries.find(
    (entry, index) =>
      !isUuid(entry.id) ||
      !activityIds.has(entry.activityId) ||
      entry.endAt - entry.startAt < 60_000 ||
      entry.endAt > (entries[index + 1]?.startAt ?? endAt),
  );
  const dayCount = (endAt - entries[0].startAt) / DAY_MS;
  expect(invalidEntry).toBeUndefined();
  expect(new Set(entries.map(({ id }) => id)).size).toBe(100_000);
  expect(entries.length / dayCount).toBeCloseTo(25, 0);
});

test('includes gaps, notes and entries across midnight', () => {
  const entries = generateEntries({ entryCount: 200, endAt });

  const getDate = time => new Date(time).getDate();
  expect(
    entries.some((entry, index) => entry.startAt > entries[index - 1]?.endAt),
  ).toBe(true);
  expect(entries.some(({ note }) => note !== '')).toBe(true);
  expect(
    entries.some(entry => getDate(entry.startAt) !== getDate(entry.endAt)),
  ).toBe(true);
});

test('depends on the seed only', () => {
  const generateLog = seed => generateEntries({ entryCount: 50, endAt, seed });

  expect(generateLog(7)).toEqual(generateLog(7));
  expect(generateLog(7)).not.toEqual(generateLog(8));
});

test('leaves only the last entry running on request', () => {
  const entries = generateEntries({
    entryCount: 50,
    endAt,
    isLastEntryRunning: true,
  });

  expect(entries.filter(entry => entry.endAt === null)).toEqual([
    entries.at(-1),
  ]);
});
