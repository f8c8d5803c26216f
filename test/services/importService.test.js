import { PRESET_ACTIVITIES } from '../../src/constants/presetActivities';
import { getPreset, parseTime } from '../support/builders';
import {
  buildFile,
  buildReminder,
  exportText,
  importFile,
  listMinuteEntries,
  setFileToPick,
} from '../support/exportFiles';
import {
  describeEntries,
  dumpTables,
  launchServices,
} from '../support/launchServices';

const NEWER = parseTime('13:00');
const ENTRY_A = { id: 'A', activity: 'Họp', start: '09:00', end: '11:00' };
const ENTRY_B = { id: 'B', start: '10:00', end: '11:00' };

/** Imports a file into a new database. Returns the app, the result and the stored records. */
async function runImport(mode, local, file) {
  const app = await launchServices(local);
  const result = await importFile(app, buildFile(file), mode);
  const activities = await app.services.activities.list();
  return {
    ...app,
    result,
    activities,
    customActivities: activities.filter(activity => !activity.isPreset),
    entries: describeEntries(app.platform),
    reminders: await app.services.reminders.list(),
  };
}

describe('pickFile', () => {
  test('resolves to null when the user cancels', async () => {
    const { services } = await launchServices();

    expect(await services.imports.pickFile()).toBeNull();
  });

  test('refuses a file over 100 MB before reading it', async () => {
    const { platform, services } = await launchServices();
    setFileToPick(platform, buildFile());
    platform.fileSystem.getFileSize.mockResolvedValueOnce(101 * 2 ** 20);

    await expect(services.imports.pickFile()).rejects.toThrow('fileTooLarge');

    expect(platform.fileSystem.readTextFile).not.toHaveBeenCalled();
  });

  test.each([
    ['an accepted', buildFile()],
    ['a refused', 'not JSON'],
  ])('deletes the local copy of %s file', async (description, file) => {
    const { platform, services } = await launchServices();
    setFileToPick(platform, file);

    await Promise.allSettled([services.imports.pickFile()]);

    expect(platform.fileSystem.files.size).toBe(0);
  });
});

describe('merging entries', () => {
  test('judges overlap against the resulting state, whatever the order', async () => {
    const { entries, result } = await runImport(
      'merge',
      { entries: [ENTRY_A] },
      { entries: [ENTRY_B, { ...ENTRY_A, end: '10:00', updatedAt: NEWER }] },
    );

    expect(result).toMatchObject({ importedCount: 2, skippedCount: 0 });
    expect(entries).toEqual(['Họp 09:00–10:00', 'Làm việc 10:00–11:00']);
  });

  test('skips an entry that overlaps the local row of a skipped update', async () => {
    const { entries, result } = await runImport(
      'merge',
      { entries: [{ id: 'C', start: '08:00', end: '08:30' }, ENTRY_A] },
      {
        entries: [
          { ...ENTRY_A, start: '08:15', end: '10:00', updatedAt: NEWER },
          ENTRY_B,
        ],
      },
    );

    expect(result).toMatchObject({ importedCount: 0, skippedCount: 2 });
    expect(entries).toEqual(['Làm việc 08:00–08:30', 'Họp 09:00–11:00']);
  });

  test('keeps a newer local entry, and counts it as skipped', async () => {
    const { entries, result } = await runImport(
      'merge',
      { entries: [{ ...ENTRY_A, end: '10:00', updatedAt: NEWER }] },
      { entries: [ENTRY_A] },
    );

    expect(result).toMatchObject({ importedCount: 0, skippedCount: 1 });
    expect(entries).toEqual(['Họp 09:00–10:00']);
  });

  test("takes the file's entry when updatedAt is equal", async () => {
    const { entries } = await runImport(
      'merge',
      { entries: [ENTRY_A] },
      { entries: [{ ...ENTRY_A, end: '10:00' }] },
    );

    expect(entries).toEqual(['Họp 09:00–10:00']);
  });

  test('keeps the local running entry over another running entry', async () => {
    const { entries } = await runImport(
      'merge',
      { entries: [{ activity: 'Họp', start: '09:00' }] },
      { entries: [{ start: '08:00' }] },
    );

    expect(entries).toEqual(['Họp 09:00–']);
  });

  test('creates no duplicates when a file is imported twice', async () => {
    const file = {
      activities: [{ name: 'Đón con' }],
      entries: [ENTRY_A],
      reminders: [{}],
    };
    const app = await runImport('merge', {}, file);
    const expectedTables = dumpTables(app.platform);

    await importFile(app, buildFile(file), 'merge');

    expect(dumpTables(app.platform)).toEqual(expectedTables);
  });

  test('treats the names of Object properties as ordinary ids', async () => {
    const { entries } = await runImport(
      'merge',
      {},
      {
        activities: [{ id: '__proto__', name: 'Đón con' }],
        entries: [{ ...ENTRY_B, id: 'constructor', activityId: '__proto__' }],
      },
    );

    expect(entries).toEqual(['Đón con 10:00–11:00']);
  });
});

describe('merging activities', () => {
  test('matches by presetKey, and remaps entries', async () => {
    const { activities, entries } = await runImport(
      'merge',
      {},
      {
        presets: [
          { ...getPreset('Họp'), id: 'other', name: 'Giao ban', updatedAt: 5 },
        ],
        entries: [{ ...ENTRY_A, activityId: 'other' }],
      },
    );

    expect(activities).toHaveLength(PRESET_ACTIVITIES.length);
    expect(entries).toEqual(['Giao ban 09:00–11:00']);
  });

  test('matches by group and folded name, and remaps entries', async () => {
    const { customActivities, entries } = await runImport(
      'merge',
      { activities: [{ name: 'Đón con' }] },
      {
        activities: [{ id: 'other', name: 'don con' }],
        entries: [{ ...ENTRY_A, activityId: 'other' }],
      },
    );

    expect(customActivities).toHaveLength(1);
    expect(entries).toEqual(['Đón con 09:00–11:00']);
  });

  test('keeps a newer local activity', async () => {
    const { customActivities } = await runImport(
      'merge',
      { activities: [{ id: 'a', name: 'Mới', updatedAt: 2 }] },
      { activities: [{ id: 'a', name: 'Cũ' }] },
    );

    expect(customActivities).toMatchObject([{ name: 'Mới' }]);
  });

  test('keeps the local name when a rename would collide, also in a chain', async () => {
    const { customActivities } = await runImport(
      'merge',
      { activities: ['a', 'b', 'c'].map(id => ({ id, name: id })) },
      {
        activities: [
          { id: 'a', name: 'b', icon: '🎸' },
          { id: 'b', name: 'c' },
        ],
      },
    );

    expect(customActivities).toMatchObject([
      { name: 'a', icon: '🎸' },
      { name: 'b' },
      { name: 'c' },
    ]);
  });

  test('lets two activities swap names', async () => {
    const { customActivities } = await runImport(
      'merge',
      { activities: ['a', 'b'].map(id => ({ id, name: id })) },
      {
        activities: [
          { id: 'a', name: 'b' },
          { id: 'b', name: 'a' },
        ],
      },
    );

    expect(customActivities.map(({ name }) => name)).toEqual(['b', 'a']);
  });

  test('leaves one "Ăn sáng" after export, delete all and merge', async () => {
    const app = await launchServices({
      entries: [{ ...ENTRY_A, activity: 'Ăn sáng' }],
    });
    const text = await exportText(app);
    await app.services.deletion.deleteAll();

    await importFile(app, text, 'merge');

    const activities = await app.services.activities.list();
    expect(activities.filter(({ name }) => name === 'Ăn sáng')).toHaveLength(1);
  });
});

test('replace adds the missing presets whose names are free', async () => {
  const { activities } = await runImport(
    'replace',
    { activities: [{ name: 'Đón con' }] },
    { presets: [], activities: [{ name: 'NGU', group: 'life' }] },
  );

  expect(activities.map(({ name }) => name)).toEqual([
    ...PRESET_ACTIVITIES.map(({ name }) => name).filter(name => name !== 'Ngủ'),
    'NGU',
  ]);
});

test.each([
  ['merge', 1],
  ['replace', 7],
])(
  '%s leaves weekStartsOn %i and the other settings local',
  async (mode, weekStartsOn) => {
    const { services } = await runImport(
      mode,
      {},
      {
        settings: { weekStartsOn: 7, onboardingDone: false, schemaVersion: 9 },
      },
    );

    expect(await services.settings.get()).toEqual({
      weekStartsOn,
      onboardingDone: true,
      schemaVersion: 1,
    });
  },
);

describe('reminders', () => {
  test('are scheduled under new notification ids', async () => {
    const { platform, reminders } = await runImport(
      'merge',
      {},
      { reminders: [{ notificationIds: ['foreign'] }] },
    );

    expect(reminders).toEqual([buildReminder()]);
    expect([...platform.notifier.scheduled.keys()]).toEqual(['evening:daily']);
  });

  test.each([
    ['equal in time, weekdays and message', { id: 'other' }],
    ['with the same id', { time: '06:00' }],
  ])('are not merged over a local one %s', async (description, reminder) => {
    const { reminders } = await runImport(
      'merge',
      { reminders: [buildReminder()] },
      { reminders: [reminder] },
    );

    expect(reminders).toEqual([buildReminder()]);
  });

  test('that replace removes lose their triggers', async () => {
    const app = await runImport('merge', {}, { reminders: [{}] });

    await importFile(app, buildFile(), 'replace');

    expect(app.platform.notifier.scheduled.size).toBe(0);
  });

  test('beyond the trigger limit arrive disabled', async () => {
    const app = await launchServices({ reminders: [buildReminder()] });
    app.platform.notifier.triggerLimit = 2;
    const reminders = ['22:00', '23:00'].map(time => ({ id: time, time }));

    const { notices } = await importFile(
      app,
      buildFile({ reminders }),
      'merge',
    );

    expect(notices).toEqual(['triggerLimit']);
    expect(await app.services.reminders.list()).toMatchObject([
      { enabled: true },
      { enabled: true },
      { enabled: false },
    ]);
  });
});

describe.each(['merge', 'replace'])('%s', mode => {
  test('ends the chance to undo', async () => {
    const app = await launchServices({ entries: [ENTRY_A] });
    const change = await app.services.entries.remove('A');

    await importFile(app, buildFile(), mode);

    await expect(app.services.entries.undoChange(change)).rejects.toThrow(
      'undoUnavailable',
    );
  });

  test('inserts in multi-row statements, with progress after each', async () => {
    const { platform, services } = await launchServices();
    setFileToPick(platform, buildFile({ entries: listMinuteEntries(300) }));
    const { file } = await services.imports.pickFile();
    const onProgress = jest.fn();

    await services.imports.importFile({ file, mode }, onProgress);

    const inserts = platform.sqlite.statements.filter(({ sql }) =>
      sql.startsWith('INSERT INTO entries'),
    );
    expect(inserts).toHaveLength(3);
    expect(onProgress).toHaveBeenCalledTimes(3);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('leaves the data unchanged after a failure at any statement', async () => {
    const local = {
      activities: [{ name: 'Đón con' }],
      entries: [ENTRY_A],
      reminders: [buildReminder()],
    };
    const fileOptions = {
      activities: [{ name: 'Học đàn' }],
      entries: [...listMinuteEntries(130), { ...ENTRY_A, end: '10:00' }],
      reminders: [{ id: 'noon', time: '12:00' }],
      settings: { weekStartsOn: 7 },
    };
    const reference = await runImport(mode, local, fileOptions);
    const { platform, services } = await launchServices(local);
    setFileToPick(platform, buildFile(fileOptions));
    const { file } = await services.imports.pickFile();
    const expectedTables = dumpTables(platform);

    let failedSql;
    for (let statementNumber = 1; failedSql !== 'COMMIT'; statementNumber++) {
      const failedIndex =
        platform.sqlite.statements.length + statementNumber - 1;
      platform.sqlite.failNthStatement(statementNumber);

      await expect(services.imports.importFile({ file, mode })).rejects.toThrow(
        'disk I/O error',
      );

      expect(dumpTables(platform)).toEqual(expectedTables);
      failedSql = platform.sqlite.statements[failedIndex].sql;
    }

    expect(platform.notifier.schedule).not.toHaveBeenCalled();
    await services.imports.importFile({ file, mode });
    expect(dumpTables(platform)).toEqual(dumpTables(reference.platform));
  });

  test('leaves no orphaned trigger when storing its ids fails', async () => {
    const app = await launchServices();
    app.platform.sqlite.failMatchingStatement(/^UPDATE reminders/);

    const { notices } = await importFile(
      app,
      buildFile({ reminders: [{}] }),
      mode,
    );

    expect(notices).toEqual(['scheduleFailed']);
    expect(app.platform.notifier.scheduled.size).toBe(0);
  });
});
