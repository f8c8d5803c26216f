import { Platform } from 'react-native';
import { nativeNotifee } from '../fakes/nativeModules/nativeNotifee';
import { describePlatform } from '../setup/describePlatform';
import {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { notifier } from '../../src/platform/notifier';

const REMINDER = {
  id: 'reminder',
  time: '10:01',
  weekdays: [3],
  message: 'Ghi lại buổi sáng',
};
const ANDROID_TRIGGER_TYPE = 2;

// 2026-03-04 is a Wednesday.
const parseTime = (time, date = '2026-03-04') =>
  Date.parse(`${date}T${time}+07:00`);

function setSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
}) {
  const settings = { authorizationStatus, android: { alarm }, ios: {} };
  nativeNotifee.getNotificationSettings.mockResolvedValue(settings);
  nativeNotifee.requestPermission.mockResolvedValue(settings);
}

function getCreatedTriggers() {
  return nativeNotifee.createTriggerNotification.mock.calls.map(
    ([notification, trigger]) => ({ notification, trigger }),
  );
}

function getCancelledTriggerIds() {
  return Platform.OS === 'ios'
    ? nativeNotifee.cancelTriggerNotificationsWithIds.mock.calls.flatMap(
        ([ids]) => ids,
      )
    : nativeNotifee.cancelAllNotificationsWithIds.mock.calls
        .filter(([, type]) => type === ANDROID_TRIGGER_TYPE)
        .flatMap(([ids]) => ids);
}

beforeEach(() => {
  jest.useFakeTimers({ now: parseTime('10:00:00') });
  setSettings({});
});

describe('permission', () => {
  test.each([
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ])('treats %s as isGranted %s', async (statusName, isGranted) => {
    setSettings({ authorizationStatus: AuthorizationStatus[statusName] });

    expect(await notifier.requestPermission()).toBe(isGranted);
    expect(await notifier.getPermissionStatus()).toEqual({
      isGranted,
      canScheduleExactAlarms: true,
    });
  });
});

describe('schedule', () => {
  test('creates an exact weekly trigger at the next occurrence', async () => {
    await notifier.schedule(REMINDER);

    expect(getCreatedTriggers()).toEqual([
      {
        notification: expect.objectContaining({
          id: 'reminder:3',
          title: 'Nhịp Ngày',
          body: 'Ghi lại buổi sáng',
        }),
        trigger: {
          type: TriggerType.TIMESTAMP,
          timestamp: parseTime('10:01:00'),
          repeatFrequency: RepeatFrequency.WEEKLY,
          alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        },
      },
    ]);
    expect(nativeNotifee.displayNotification).not.toHaveBeenCalled();
  });

  test('creates one trigger per weekday and returns their ids', async () => {
    const ids = await notifier.schedule({ ...REMINDER, weekdays: [1, 7] });

    expect(ids).toEqual(['reminder:1', 'reminder:7']);
    expect(
      getCreatedTriggers().map(({ trigger }) => trigger.timestamp),
    ).toEqual([
      parseTime('10:01:00', '2026-03-09'),
      parseTime('10:01:00', '2026-03-08'),
    ]);
  });

  test('creates one daily trigger for all seven weekdays', async () => {
    await notifier.schedule({ ...REMINDER, weekdays: [1, 2, 3, 4, 5, 6, 7] });

    expect(getCreatedTriggers()).toMatchObject([
      { trigger: { repeatFrequency: RepeatFrequency.DAILY } },
    ]);
  });

  test('displays a reminder saved in its due minute, then repeats it next week', async () => {
    jest.setSystemTime(parseTime('10:01:05'));

    await notifier.schedule(REMINDER);

    expect(nativeNotifee.displayNotification.mock.calls).toMatchObject([
      [{ id: 'reminder:now', body: REMINDER.message }],
    ]);
    expect(getCreatedTriggers()).toMatchObject([
      { trigger: { timestamp: parseTime('10:01:00', '2026-03-11') } },
    ]);
  });

  test('displays nothing when reconciling in the due minute', async () => {
    jest.setSystemTime(parseTime('10:01:05'));

    await notifier.schedule(REMINDER, { isReconciling: true });

    expect(nativeNotifee.displayNotification).not.toHaveBeenCalled();
  });

  test("cancels the reminder's triggers when one fails", async () => {
    nativeNotifee.createTriggerNotification
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new Error('alarm limit'));

    await expect(
      notifier.schedule({ ...REMINDER, weekdays: [1, 2] }),
    ).rejects.toThrow('alarm limit');

    expect(getCancelledTriggerIds()).toEqual(['reminder:1', 'reminder:2']);
  });

  test('escapes the message only where it is parsed as HTML', async () => {
    await notifier.schedule({ ...REMINDER, message: '<b> & <3' });

    expect(getCreatedTriggers()[0].notification.body).toBe(
      Platform.select({ android: '&lt;b&gt; &amp; &lt;3', ios: '<b> & <3' }),
    );
  });
});

test('cancels the triggers with the given ids', async () => {
  await notifier.cancel(['reminder:3']);

  expect(getCancelledTriggerIds()).toEqual(['reminder:3']);
});

test('cancels all triggers and displayed notifications', async () => {
  await notifier.cancelAll();

  expect(nativeNotifee.cancelAllNotifications).toHaveBeenCalledTimes(1);
});

test('lists the scheduled ids', async () => {
  nativeNotifee.getTriggerNotificationIds.mockResolvedValue(['reminder:3']);

  expect(await notifier.getScheduledIds()).toEqual(['reminder:3']);
});

test("has the platform's trigger limit", () => {
  expect(notifier.triggerLimit).toBe(Platform.select({ android: 50, ios: 64 }));
});

describePlatform('ios', () => {
  test('plays a sound and shows a banner in the foreground', async () => {
    await notifier.schedule(REMINDER);

    expect(getCreatedTriggers()[0].notification.ios).toMatchObject({
      sound: 'default',
      foregroundPresentationOptions: { banner: true },
    });
  });
});

describePlatform('android', () => {
  test('creates an audible channel before the trigger', async () => {
    await notifier.schedule(REMINDER);

    const { createChannel, createTriggerNotification } = nativeNotifee;
    expect(createChannel.mock.calls).toMatchObject([
      [{ id: 'reminders', name: 'Nhắc nhở', sound: 'default' }],
    ]);
    expect(createChannel.mock.invocationCallOrder[0]).toBeLessThan(
      createTriggerNotification.mock.invocationCallOrder[0],
    );
  });

  test('sets the channel, the small icon and a press action that opens the app', async () => {
    await notifier.schedule(REMINDER);

    expect(getCreatedTriggers()[0].notification.android).toMatchObject({
      channelId: 'reminders',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default', launchActivity: 'default' },
    });
  });

  test('uses an inexact alarm without the exact alarm permission', async () => {
    setSettings({ alarm: AndroidNotificationSetting.DISABLED });

    await notifier.schedule(REMINDER);

    expect(getCreatedTriggers()[0].trigger.alarmManager).toEqual({
      type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  test('reports a withheld exact alarm permission', async () => {
    setSettings({ alarm: AndroidNotificationSetting.DISABLED });

    expect(await notifier.getPermissionStatus()).toEqual({
      isGranted: true,
      canScheduleExactAlarms: false,
    });
  });

  test('treats a blocked reminder channel as denied', async () => {
    nativeNotifee.isChannelBlocked.mockImplementation(
      async channelId => channelId === 'reminders',
    );

    expect(await notifier.requestPermission()).toBe(false);
    expect(await notifier.getPermissionStatus()).toMatchObject({
      isGranted: false,
    });
  });

  test('grants the running channel while only reminders are blocked', async () => {
    nativeNotifee.isChannelBlocked.mockImplementation(
      async channelId => channelId === 'reminders',
    );

    expect(await notifier.requestPermission('running')).toBe(true);
  });

  test('opens the exact alarm settings', async () => {
    await notifier.openAlarmSettings();

    expect(nativeNotifee.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });
});
