import { getPreset, parseRange, parseTime } from '../support/builders';
import { tapTile } from '../support/commands';
import { buildReminder } from '../support/exportFiles';
import { dumpTables, launchServices } from '../support/launchServices';

const MEETING_ID = getPreset('Họp').id;
const GAP = parseRange('09:00', '10:00');

// Each takes the services and the change that deleted an entry beforehand.
const WRITES = {
  switch: services => tapTile(services, 'Họp'),
  stop: services => services.logging.runCommand({ type: 'stop' }),
  'start from a link': services =>
    services.logging.runCommand({
      type: 'start',
      activityId: MEETING_ID,
      source: 'widget',
    }),
  'stop at a time': services =>
    services.logging.stopAt({ entryId: 'running', endAt: parseTime('12:00') }),
  'late start': services => services.logging.startEarlier(15),
  edit: services =>
    services.entries.save({
      id: 'finished',
      fields: { endAt: parseTime('10:30') },
      shouldAdjustNeighbors: true,
    }),
  split: services =>
    services.entries.split({
      draft: { id: 'finished', fields: {} },
      splitAt: parseTime('08:30'),
      firstActivityId: MEETING_ID,
      secondActivityId: MEETING_ID,
    }),
  fill: services =>
    services.entries.fillGap({
      gap: GAP,
      fields: { ...GAP, activityId: MEETING_ID },
    }),
  delete: services => services.entries.remove('finished'),
  undo: (services, change) => services.entries.undoChange(change),
  'new activity': services =>
    services.activities.create({
      name: 'Đi chợ',
      group: 'life',
      icon: '🛒',
      color: '#E8961E',
    }),
  'activity edit': services =>
    services.activities.update({ id: 'custom', fields: { group: 'life' } }),
  'activity move': services =>
    services.activities.move({ id: 'custom', offset: -1 }),
  'activity delete': services => services.activities.remove('custom'),
  'new reminder': services =>
    services.reminders.save({ fields: { ...buildReminder(), time: '12:00' } }),
  'reminder edit': services =>
    services.reminders.save({ id: 'reminder', fields: { time: '12:00' } }),
  'reminder delete': services => services.reminders.remove('reminder'),
  'delete all': services => services.deletion.deleteAll(),
  'completed onboarding': services => services.settings.completeOnboarding(),
  'notification switch': services =>
    services.runningNotification.setEnabled(true),
  'foreground record': services => services.logging.recordForegroundTime(),
  'week start change': services => services.settings.setWeekStart(7),
  'section collapse': services => services.settings.toggleGroup('work'),
  'banner dismissal': services =>
    services.logging.dismissForgottenTimer('running'),
};

async function launchWithLog() {
  const { platform, services } = await launchServices({
    onboardingDone: false,
    reminders: [buildReminder({ id: 'reminder' })],
    activities: [{ id: 'custom', name: 'Đón con' }],
    entries: [
      { id: 'deleted', start: '06:00', end: '07:00' },
      { id: 'finished', start: '08:00', end: '09:00' },
      { id: 'running', start: '10:00' },
    ],
  });
  await services.reminders.reconcile();
  const change = await services.entries.remove('deleted');
  await services.status.publish();
  platform.sqlite.statements.length = 0;
  return { platform, services, change };
}

async function countStatements(write) {
  const { platform, services, change } = await launchWithLog();
  await write(services, change);
  return (
    platform.sqlite.statements.findIndex(({ sql }) => sql === 'COMMIT') + 1
  );
}

function dumpDatabase(platform) {
  return {
    ...dumpTables(platform),
    deviceState: platform.sqlite.query('SELECT * FROM device_state'),
  };
}

test.each(Object.keys(WRITES))(
  'a failure at any statement of a %s changes nothing, and a retry works',
  async name => {
    const write = WRITES[name];
    const statementCount = await countStatements(write);
    expect(statementCount).toBeGreaterThanOrEqual(3);

    for (
      let statementNumber = 1;
      statementNumber <= statementCount;
      statementNumber++
    ) {
      const { platform, services, change } = await launchWithLog();
      const originalRows = dumpDatabase(platform);
      platform.sqlite.failNthStatement(statementNumber);

      await expect(write(services, change)).rejects.toThrow('disk I/O error');
      expect(dumpDatabase(platform)).toEqual(originalRows);

      await write(services, change);
      expect(dumpDatabase(platform)).not.toEqual(originalRows);
    }
  },
);
