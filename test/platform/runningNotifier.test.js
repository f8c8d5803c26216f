import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import { nativeNotifee } from '../fakes/nativeModules/nativeNotifee';
import { describePlatform } from '../setup/describePlatform';

// Notifee registers its headless task on load, so it is required after the spy is installed.
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const { AndroidImportance, EventType } = require('@notifee/react-native');
const { runningNotifier } = require('../../src/platform/runningNotifier');

const EVENT_NAME = 'app.notifee.notification-event';
const NOTIFICATION = {
  title: 'R&D <1>',
  body: 'Từ <09:00>',
  startAt: 1772928000123,
  actions: [{ id: 'stop', title: 'Dừng & nghỉ' }],
};
const STOP_EVENT = {
  type: EventType.ACTION_PRESS,
  detail: { notification: { id: 'running' }, pressAction: { id: 'stop' } },
};

async function showNotification() {
  await runningNotifier.show(NOTIFICATION);
  return nativeNotifee.displayNotification.mock.lastCall[0];
}

function runHeadlessTask(event) {
  const [, getTask] = registerHeadlessTask.mock.calls.find(
    ([taskName]) => taskName === EVENT_NAME,
  );
  return getTask()(event);
}

test('is supported on Android only', () => {
  expect(runningNotifier.isSupported).toBe(Platform.OS === 'android');
});

describePlatform('android', () => {
  const handleAction = jest.fn();

  beforeAll(() => runningNotifier.registerActionHandler(handleAction));
  beforeEach(() => {
    handleAction.mockReset();
  });

  test('shows an ongoing chronometer without a foreground service', async () => {
    const { android } = await showNotification();

    expect(android).toMatchObject({
      ongoing: true,
      autoCancel: false,
      asForegroundService: false,
      showChronometer: true,
      showTimestamp: true,
      timestamp: NOTIFICATION.startAt,
      smallIcon: 'ic_notification',
    });
  });

  test('uses a silent channel', async () => {
    const { android } = await showNotification();

    const [channel] = nativeNotifee.createChannel.mock.lastCall;
    expect(channel).toMatchObject({
      id: android.channelId,
      importance: AndroidImportance.LOW,
      vibration: false,
    });
    expect(channel.sound).toBeUndefined();
  });

  test('escapes the title, the body and the action titles', async () => {
    expect(await showNotification()).toMatchObject({
      title: 'R&amp;D &lt;1&gt;',
      body: 'Từ &lt;09:00&gt;',
      android: { actions: [{ title: 'Dừng &amp; nghỉ' }] },
    });
  });

  test('opens the app from the body, but not from an action', async () => {
    const { android } = await showNotification();

    expect(android.pressAction.launchActivity).toBe('default');
    expect(android.actions[0].pressAction).toEqual({ id: 'stop' });
  });

  test('hides the notification that it showed', async () => {
    const { id } = await showNotification();

    await runningNotifier.hide();

    expect(
      nativeNotifee.cancelAllNotificationsWithIds.mock.lastCall[0],
    ).toEqual([id]);
  });

  test('routes a foreground action press to the handler', () => {
    DeviceEventEmitter.emit(EVENT_NAME, STOP_EVENT);

    expect(handleAction.mock.calls).toEqual([['stop']]);
  });

  test('keeps the headless task running until the handler finishes', async () => {
    const finishedActionIds = [];
    handleAction.mockImplementation(async actionId => {
      await new Promise(resolve => setImmediate(resolve));
      finishedActionIds.push(actionId);
    });

    await runHeadlessTask(STOP_EVENT);

    expect(finishedActionIds).toEqual(['stop']);
  });

  test.each(['PRESS', 'DELIVERED', 'DISMISSED'])(
    'ignores a %s event',
    async typeName => {
      await runHeadlessTask({ ...STOP_EVENT, type: EventType[typeName] });

      expect(handleAction).not.toHaveBeenCalled();
    },
  );
});
