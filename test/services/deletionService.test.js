import { getPreset } from '../support/builders';
import { buildReminder, exportText } from '../support/exportFiles';
import { dumpTables, launchServices } from '../support/launchServices';

const NOTE = 'private note';

async function launchUsedApp() {
  const app = await launchServices({
    activities: [{ name: 'Đón con' }],
    entries: [
      { id: 'finished', start: '08:00', end: '09:00', note: NOTE },
      { start: '14:00' },
    ],
    reminders: [buildReminder()],
  });
  const { platform, services } = app;
  await services.activities.update({
    id: getPreset('Họp').id,
    fields: { name: 'Giao ban' },
  });
  await services.settings.setWeekStart(7);
  await services.runningNotification.setEnabled(true);
  await services.reminders.reconcile();
  platform.notifier.fire('evening:daily');
  await exportText(app);
  return app;
}

test('leaves the tables of a new install with onboarding done', async () => {
  const newApp = await launchServices();
  const { platform, services } = await launchUsedApp();

  await services.deletion.deleteAll();

  expect(dumpTables(platform)).toEqual(dumpTables(newApp.platform));
});

test('removes scheduled, displayed and running notifications', async () => {
  const { platform, services } = await launchUsedApp();

  await services.deletion.deleteAll();

  expect(platform.notifier.scheduled.size).toBe(0);
  expect(platform.notifier.displayed).toEqual([]);
  expect(platform.runningNotifier.notification).toBeNull();
});

test('resets the widget snapshot', async () => {
  const { platform, services } = await launchUsedApp();

  await services.deletion.deleteAll();

  expect(platform.widgetStore.writeSnapshot).toHaveBeenLastCalledWith(
    expect.objectContaining({ runningName: null, runningStartAt: null }),
  );
});

test('removes cached files', async () => {
  const { platform, services } = await launchUsedApp();

  await services.deletion.deleteAll();

  expect(platform.fileSystem.files.size).toBe(0);
});

test('removes the bytes of deleted rows', async () => {
  const { platform, services } = await launchUsedApp();
  const hasNoteBytes = () =>
    Buffer.from(platform.sqlite.exportBytes()).includes(NOTE);
  expect(hasNoteBytes()).toBe(true);

  await services.deletion.deleteAll();

  expect(hasNoteBytes()).toBe(false);
});

test('ends the chance to undo', async () => {
  const { services } = await launchUsedApp();
  const change = await services.entries.remove('finished');

  await services.deletion.deleteAll();

  await expect(services.entries.undoChange(change)).rejects.toThrow(
    'undoUnavailable',
  );
});

test('keeps data and triggers when the transaction fails', async () => {
  const { platform, services } = await launchUsedApp();
  const expectedTables = dumpTables(platform);
  platform.sqlite.failMatchingStatement(/^COMMIT/);

  await expect(services.deletion.deleteAll()).rejects.toThrow('disk I/O error');

  expect(dumpTables(platform)).toEqual(expectedTables);
  expect(platform.notifier.scheduled.size).toBe(1);
});

test.each([
  [
    'cancelAll',
    ({ notifier }) => notifier.cancelAll.mockRejectedValueOnce(new Error()),
  ],
  [
    'clearCache',
    ({ fileSystem }) =>
      fileSystem.clearCache.mockRejectedValueOnce(new Error()),
  ],
  ['VACUUM', ({ sqlite }) => sqlite.failMatchingStatement(/^VACUUM/)],
])(
  'reports an incomplete cleanup when %s fails',
  async (stepName, injectFailure) => {
    const { platform, services } = await launchUsedApp();
    injectFailure(platform);

    expect(await services.deletion.deleteAll()).toEqual({
      isCleanupComplete: false,
    });
    expect(dumpTables(platform).entries).toEqual([]);
  },
);
