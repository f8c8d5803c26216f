import { buildReminder } from '../support/exportFiles';
import {
  launchServices,
  setClock,
  startServices,
} from '../support/launchServices';

const FIELDS = {
  time: '21:00',
  weekdays: [4],
  message: 'Ghi lại nhé',
  enabled: true,
};
const FAILURE = new Error('Notifier failure');

async function launchReminders(reminders = [], now = '14:30') {
  const { platform, services } = await launchServices({
    now,
    reminders: reminders.map(buildReminder),
  });
  await services.reminders.reconcile();
  platform.notifier.schedule.mockClear();
  return { ...platform, service: services.reminders };
}

const listScheduledTimes = notifier =>
  [...notifier.scheduled.values()].map(trigger => trigger.time);

describe('save', () => {
  test('stores the normalized reminder with its notification ids', async () => {
    const { notifier, service } = await launchReminders();

    await service.save({
      fields: { ...FIELDS, weekdays: [7, 1], message: ' Ghi  lại ' },
    });

    expect(await service.list()).toMatchObject([
      {
        weekdays: [1, 7],
        message: 'Ghi lại',
        enabled: true,
        notificationIds: [...notifier.scheduled.keys()],
      },
    ]);
  });

  test.each([
    [{ weekdays: [] }, 'weekdayRequired'],
    [{ message: ' ' }, 'messageRequired'],
    [{ message: '🔔'.repeat(81) }, 'messageTooLong'],
  ])('refuses invalid fields, case %#', async (fields, code) => {
    const { service } = await launchReminders();

    await expect(
      service.save({ fields: { ...FIELDS, ...fields } }),
    ).rejects.toMatchObject({ code });
  });

  test('fires a reminder that is saved within its own minute, and keeps its trigger', async () => {
    const { notifier, service } = await launchReminders([], '10:01:05');

    await service.save({ fields: { ...FIELDS, time: '10:01' } });

    expect(notifier.displayed).toMatchObject([{ message: 'Ghi lại nhé' }]);
    expect(listScheduledTimes(notifier)).toEqual(['10:01']);
  });

  test('cancels the old ids before it schedules an edit', async () => {
    const { notifier, service } = await launchReminders([{}]);

    await service.save({ id: 'evening', fields: { weekdays: [1] } });

    expect(notifier.cancel).toHaveBeenCalledWith(['evening:daily']);
    expect(notifier.cancel.mock.invocationCallOrder[0]).toBeLessThan(
      notifier.schedule.mock.invocationCallOrder[0],
    );
  });

  test('never schedules without permission', async () => {
    const { notifier, service } = await launchReminders();
    notifier.isPermissionGranted = false;

    const result = await service.save({ fields: FIELDS });

    expect(result).toMatchObject({
      reminder: { enabled: false },
      notice: 'permissionDenied',
    });
    expect(notifier.schedule).not.toHaveBeenCalled();
  });

  test('asks for no permission for a disabled reminder', async () => {
    const { notifier, service } = await launchReminders();

    await service.save({ fields: { ...FIELDS, enabled: false } });

    expect(notifier.requestPermission).not.toHaveBeenCalled();
  });

  test('asks for exact alarms with the first enabled reminder only', async () => {
    const { notifier, service } = await launchReminders();
    notifier.canScheduleExactAlarms = false;

    expect((await service.save({ fields: FIELDS })).notice).toBe(
      'inexactAlarms',
    );
    expect((await service.save({ fields: FIELDS })).notice).toBeNull();
  });

  test('counts an edited reminder once against the trigger limit', async () => {
    const { notifier, service } = await launchReminders([{ weekdays: [1, 2] }]);
    notifier.triggerLimit = 3;

    await service.save({ id: 'evening', fields: { weekdays: [1, 2, 3] } });

    expect(notifier.scheduled.size).toBe(3);
  });

  test('refuses an edit over the trigger limit, and keeps the old triggers', async () => {
    const { notifier, service } = await launchReminders([{ weekdays: [1] }]);
    notifier.triggerLimit = 2;

    await expect(
      service.save({ id: 'evening', fields: { weekdays: [1, 2, 3] } }),
    ).rejects.toMatchObject({ code: 'tooManyTriggers' });

    expect([...notifier.scheduled.keys()]).toEqual(['evening:1']);
  });

  test('applies concurrent operations in order', async () => {
    const { notifier, service } = await launchReminders([{}]);

    await Promise.all([
      service.save({ id: 'evening', fields: { time: '20:00' } }),
      service.reconcile(),
      service.save({ id: 'evening', fields: { enabled: false } }),
      service.reconcile(),
    ]);

    expect(await service.list()).toMatchObject([
      { time: '20:00', enabled: false },
    ]);
    expect(notifier.scheduled.size).toBe(0);
  });
});

describe('after a failure', () => {
  test('of an insert, no trigger remains', async () => {
    const { notifier, sqlite, service } = await launchReminders();
    sqlite.failMatchingStatement(/^INSERT INTO reminders/);

    await expect(service.save({ fields: FIELDS })).rejects.toThrow('disk');

    expect(notifier.scheduled.size).toBe(0);
  });

  test.each([
    [
      'an update',
      service => service.save({ id: 'evening', fields: { time: '08:00' } }),
    ],
    ['a deletion', service => service.remove('evening')],
  ])('of %s, the old trigger is back', async (description, operation) => {
    const { notifier, sqlite, service } = await launchReminders(
      [{}],
      '21:00:30',
    );
    sqlite.failMatchingStatement(/^COMMIT/);

    await expect(operation(service)).rejects.toThrow('disk');

    expect(listScheduledTimes(notifier)).toEqual(['21:00']);
  });

  test('of cancel, the reminder is unchanged', async () => {
    const { notifier, service } = await launchReminders([{}]);
    notifier.cancel.mockRejectedValueOnce(FAILURE);

    await expect(service.remove('evening')).rejects.toBe(FAILURE);

    expect(await service.list()).toEqual([buildReminder()]);
  });

  test('of schedule, the edited reminder is disabled', async () => {
    const { notifier, service } = await launchReminders([{}]);
    notifier.schedule.mockRejectedValueOnce(FAILURE);

    await service.save({ id: 'evening', fields: { time: '08:00' } });

    expect(await service.list()).toMatchObject([
      { time: '08:00', enabled: false, notificationIds: [] },
    ]);
    expect(notifier.scheduled.size).toBe(0);
  });
});

describe('reconcile', () => {
  async function launchWithInexactAlarm() {
    const app = await launchReminders([{}]);
    app.notifier.canScheduleExactAlarms = false;
    await app.service.reconcile();
    app.notifier.schedule.mockClear();
    return app;
  }

  test('schedules again although the ids are listed, as after a force-stop', async () => {
    const { notifier, service } = await launchReminders([{}]);
    setClock('21:02');

    await service.reconcile();

    expect(notifier.schedule).toHaveBeenCalledWith(buildReminder(), {
      isReconciling: true,
    });
  });

  test('cancels a trigger that no reminder owns', async () => {
    const { notifier, service } = await launchReminders([{}]);
    notifier.scheduled.set('orphan:1', { time: '06:00' });

    await service.reconcile();

    expect(listScheduledTimes(notifier)).toEqual(['21:00']);
  });

  test('schedules nothing while the permission is revoked', async () => {
    const { notifier, service } = await launchReminders([{}]);
    notifier.isPermissionGranted = false;

    await service.reconcile();

    expect(notifier.schedule).not.toHaveBeenCalled();
  });

  test.each([
    ['21:59', 0],
    ['22:01', 1],
  ])(
    'at %s replaces an inexact 21:00 alarm %i times',
    async (time, callCount) => {
      const { notifier, service } = await launchWithInexactAlarm();
      setClock(time);

      await service.reconcile();

      expect(notifier.schedule).toHaveBeenCalledTimes(callCount);
    },
  );

  test('replaces an overdue inexact alarm in a new process, as after a force-stop', async () => {
    const app = await launchWithInexactAlarm();
    setClock('21:20');

    await startServices(app).reminders.reconcile();

    expect(app.notifier.schedule).toHaveBeenCalledTimes(1);
  });

  test('keeps an overdue inexact alarm after exact alarms were allowed', async () => {
    const { notifier, service } = await launchWithInexactAlarm();
    setClock('21:10');
    notifier.canScheduleExactAlarms = true;

    await service.reconcile();
    await service.reconcile();

    expect(notifier.schedule).not.toHaveBeenCalled();
  });

  test('replaces an alarm after a zone change, even just after its time', async () => {
    const { notifier, service } = await launchWithInexactAlarm();
    global.setTimeZone('Asia/Tokyo');
    setClock('21:10');

    await service.reconcile();

    expect(notifier.schedule).toHaveBeenCalledTimes(1);
  });

  test('schedules the other reminders when one fails, and reports that one', async () => {
    const { notifier, service } = await launchReminders([
      { id: 'noon', time: '12:00' },
      {},
    ]);
    notifier.scheduled.clear();
    notifier.schedule.mockRejectedValueOnce(FAILURE);

    await expect(service.reconcile()).rejects.toBe(FAILURE);

    expect((await service.getStatus()).unscheduledIds).toEqual(['noon']);
  });
});
