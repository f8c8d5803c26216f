import fc from 'fast-check';
import { GROUPS } from '../../src/constants/groups';
import { getNameKey } from '../../src/domain/activities';
import { normalizeLine, normalizeText } from '../../src/domain/text';
import fixture from '../fixtures/export-v1.json';
import { getPreset, parseTime } from '../support/builders';
import {
  buildReminder,
  exportText,
  importFile,
  listMinuteEntries,
} from '../support/exportFiles';
import {
  dumpTables,
  launchServices,
  setClock,
} from '../support/launchServices';

test('saves a dated file', async () => {
  const { platform, services } = await launchServices();

  await services.exports.saveFile();

  expect(platform.documentPicker.savedFiles).toMatchObject([
    { fileName: 'nhip-ngay-2027-01-14.json', mimeType: 'application/json' },
  ]);
});

test.each([
  [0, []],
  [2000, [0.5, 1]],
  [2500, [0.4, 0.8, 1]],
])(
  'exports %i entries with progress after each page',
  async (entryCount, expectedProgress) => {
    const entries = listMinuteEntries(entryCount);
    const app = await launchServices({ entries });
    const progress = [];

    const text = await exportText(app, fraction => progress.push(fraction));

    expect(JSON.parse(text).entries.map(({ id }) => id)).toEqual(
      entries.map(({ id }) => id),
    );
    expect(progress).toEqual(expectedProgress);
  },
);

test('lets no write fall between two pages', async () => {
  const app = await launchServices({ entries: listMinuteEntries(1001) });
  let removal;

  const text = await exportText(app, () => {
    removal ??= app.services.entries.remove('minute-1000');
  });
  await removal;

  expect(JSON.parse(text).entries).toHaveLength(1001);
});

test('shares nothing when a page cannot be read', async () => {
  const app = await launchServices();
  app.platform.sqlite.failMatchingStatement(/LIMIT 1000/);

  await expect(exportText(app)).rejects.toThrow('disk I/O error');

  expect(app.platform.shareSheet.sharedFiles).toEqual([]);
});

test('dates the file no earlier than a running entry that starts in the future', async () => {
  const app = await launchServices({
    now: '08:00',
    entries: [{ start: '12:00' }],
  });

  const { exportedAt } = JSON.parse(await exportText(app));

  expect(Date.parse(exportedAt)).toBe(parseTime('12:00'));
});

test.each(['merge', 'replace'])(
  'imports the version 1 fixture whole with %s',
  async mode => {
    const app = await launchServices();

    await importFile(app, fixture, mode);

    expect(JSON.parse(await exportText(app))).toMatchObject({
      activities: fixture.activities,
      entries: fixture.entries,
      reminders: fixture.reminders,
    });
  },
);

describe('export, delete all and replace', () => {
  const CHARACTERS = [...'aĐễ 🍜\n\t"\\\'<&\uFFFD\u2028', '👨‍👩‍👧'];
  const text = maxLength =>
    fc.string({ unit: fc.constantFrom(...CHARACTERS), maxLength });
  const line = text(7).map(normalizeLine).filter(Boolean);
  const recordTimes = {
    createdAt: fc.maxSafeNat(),
    updatedAt: fc.maxSafeNat(),
  };
  const editableFields = {
    icon: fc.constantFrom('🎒', '✏️'),
    color: fc.constantFrom('#E5557C', '#1E9BC4'),
    hidden: fc.boolean(),
    archived: fc.boolean(),
  };
  const activityArbitrary = fc.record({
    id: fc.uuid(),
    name: line,
    group: fc.constantFrom(...GROUPS),
    sortOrder: fc.nat(),
    defaultHours: fc.uniqueArray(fc.nat(23)),
    ...editableFields,
    ...recordTimes,
  });
  const slotArbitrary = fc.record({
    gapMs: fc.oneof(fc.constant(0), fc.nat(1e8)),
    durationMs: fc.integer({ min: 60_000, max: 1e8 }),
    activityIndex: fc.nat(),
    note: text(40).map(normalizeText),
    source: fc.constantFrom(
      'tap',
      'widget',
      'split',
      'gap',
      'manual',
      'import',
    ),
    ...recordTimes,
  });
  const reminderArbitrary = fc.record({
    id: fc.uuid(),
    time: fc.constantFrom('00:00', '07:05', '23:59'),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    message: line,
    enabled: fc.boolean(),
  });
  const dataArbitrary = fc.record({
    activities: fc.uniqueArray(activityArbitrary, { selector: getNameKey }),
    presetFields: fc.record({
      name: fc.constant('Giao ban'),
      ...editableFields,
    }),
    slots: fc.array(slotArbitrary, { maxLength: 30 }),
    isLastRunning: fc.boolean(),
    reminders: fc.array(reminderArbitrary.map(buildReminder), { maxLength: 6 }),
    weekStartsOn: fc.constantFrom(1, 7),
    importTime: fc.constantFrom('2001-01-01 00:00', '2040-01-01 00:00'),
  });

  // The entries may reach past the clock, as after it was set back.
  function buildEntries({ slots, activities, isLastRunning }) {
    const activityIds = [getPreset('Họp'), ...activities].map(({ id }) => id);
    let time = parseTime('2027-01-10 00:00');
    return slots.map(
      ({ gapMs, durationMs, activityIndex, ...fields }, index) => {
        const startAt = time + gapMs;
        time = startAt + durationMs;
        return {
          ...fields,
          start: '00:00',
          id: `entry-${index}`,
          activityId: activityIds[activityIndex % activityIds.length],
          startAt,
          endAt: isLastRunning && index === slots.length - 1 ? null : time,
        };
      },
    );
  }

  test('restore every field of random data, on any clock', async () => {
    await fc.assert(
      fc.asyncProperty(dataArbitrary, async data => {
        const { activities, reminders } = data;
        const app = await launchServices({
          activities,
          reminders,
          entries: buildEntries(data),
        });
        await app.services.activities.update({
          id: getPreset('Họp').id,
          fields: data.presetFields,
        });
        await app.services.settings.setWeekStart(data.weekStartsOn);
        const expectedTables = dumpTables(app.platform);

        const exportedText = await exportText(app);
        await app.services.deletion.deleteAll();
        setClock(data.importTime);
        await importFile(app, exportedText, 'replace');

        expect(dumpTables(app.platform)).toEqual(expectedTables);
      }),
    );
  });
});
