import { STOP_LINK } from '../../src/domain/commandLinks';
import { parseTime } from '../support/builders';
import {
  describeEntries,
  launchServices,
  setClock,
  startServices,
} from '../support/launchServices';

/** Returns the platform of an app that was closed with the notification showing, as a background event finds it. */
async function launchInBackground({ start = '09:00' } = {}) {
  const { platform, services } = await launchServices({
    now: '10:00',
    entries: [{ id: 'meeting', activity: 'Họp', start }],
  });
  await services.runningNotification.setEnabled(true);
  return { platform, services: startServices(platform) };
}

test('shows the activity, its start, Stop and two suggestions', async () => {
  const { platform } = await launchInBackground();

  expect(platform.runningNotifier.notification).toMatchObject({
    title: 'Họp',
    startAt: parseTime('09:00'),
    actions: [
      { title: 'Dừng' },
      { title: '🏠 Việc nhà' },
      { title: '💻 Làm việc' },
    ],
  });
});

test('is off by default', async () => {
  const { platform, services } = await launchServices({
    entries: [{ start: '09:00' }],
  });

  await services.status.publish();

  expect(platform.runningNotifier.notification).toBeNull();
});

test('stays off without permission', async () => {
  const { platform, services } = await launchServices();
  platform.notifier.isPermissionGranted = false;

  await expect(
    services.runningNotification.setEnabled(true),
  ).rejects.toMatchObject({ code: 'notificationsDenied' });

  expect(
    (await services.settings.getDeviceState()).isRunningNotificationEnabled,
  ).toBe(false);
});

test('disappears when it is switched off', async () => {
  const { platform, services } = await launchInBackground();

  await services.runningNotification.setEnabled(false);

  expect(platform.runningNotifier.notification).toBeNull();
});

test('follows an edit of the running entry', async () => {
  const { platform, services } = await launchInBackground();

  await services.entries.save({
    id: 'meeting',
    fields: { startAt: parseTime('08:00') },
  });
  await jest.advanceTimersByTimeAsync(0);

  expect(platform.runningNotifier.notification.startAt).toBe(
    parseTime('08:00'),
  );
});

describe('with no screen mounted', () => {
  test('Stop ends the entry and removes the notification', async () => {
    const { platform } = await launchInBackground();

    await platform.runningNotifier.pressAction(STOP_LINK);

    expect(describeEntries(platform)).toEqual(['Họp 09:00–10:00']);
    expect(platform.runningNotifier.notification).toBeNull();
  });

  test('a suggestion switches, and updates the widget before the handler settles', async () => {
    const { platform } = await launchInBackground();
    const { runningNotifier, widgetStore } = platform;

    await runningNotifier.pressAction(
      runningNotifier.notification.actions[2].id,
    );

    expect(describeEntries(platform)).toEqual([
      'Họp 09:00–10:00',
      'Làm việc 10:00–',
    ]);
    expect(widgetStore.snapshot.runningName).toBe('Làm việc');
  });

  test('Stop on a forgotten timer asks for the end time instead', async () => {
    const { platform } = await launchInBackground();
    setClock('2027-01-15 10:00');

    await platform.runningNotifier.pressAction(STOP_LINK);

    expect(describeEntries(platform)).toEqual(['Họp 09:00–']);
    expect(platform.runningNotifier.notification.body).toBe(
      'Đã chạy hơn 16 giờ. Chạm để chọn giờ kết thúc.',
    );
  });

  test('the question disappears once the forgotten timer is dismissed', async () => {
    const { platform, services } = await launchInBackground();
    setClock('2027-01-15 10:00');
    await platform.runningNotifier.pressAction(STOP_LINK);

    await services.logging.dismissForgottenTimer('meeting');
    await jest.advanceTimersByTimeAsync(0);

    expect(platform.runningNotifier.notification.body).toBe(
      'Bắt đầu lúc 09:00',
    );
  });

  test('a failed action says so in the notification', async () => {
    const { platform } = await launchInBackground();
    platform.sqlite.failMatchingStatement(/INSERT INTO entries/);

    await platform.runningNotifier.pressAction(STOP_LINK);

    expect(platform.runningNotifier.notification.body).toBe(
      'Chưa ghi được. Chạm để mở ứng dụng.',
    );
  });

  test('an action does not count as opening the app', async () => {
    const { platform, services } = await launchInBackground();

    await platform.runningNotifier.pressAction(STOP_LINK);

    expect((await services.settings.getDeviceState()).lastForegroundAt).toBe(0);
  });
});
