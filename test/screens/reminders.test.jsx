import { screen } from '@testing-library/react-native';
import { buildReminder } from '../support/exportFiles';
import {
  pickTime,
  press,
  pressInSheet,
  renderApp,
  typeText,
  reopenApp,
} from '../support/renderApp';
import { getSwitch, openSettings } from '../support/settingsScreen';

const SWITCH_NAME = 'Nhắc nhở lúc 21:00';
const PERMISSION_TITLE = 'Thông báo đang bị tắt';

async function openReminders(...reminders) {
  const app = await openSettings({ reminders: reminders.map(buildReminder) });
  return app.platform;
}

describe('list', () => {
  test.each([
    [[1, 2, 3, 4, 5, 6, 7], 'Hằng ngày'],
    [[1, 2, 3, 4, 5], 'T2 – T6'],
    [[6, 7], 'T7, CN'],
    [[1, 3, 5], 'T2, T4, T6'],
  ])('shows the weekdays %j as "%s"', async (weekdays, text) => {
    await openReminders({ weekdays });

    expect(screen.getByText(`${text} · Ghi lại nhé`)).toBeOnTheScreen();
  });

  test('cancels a reminder that is switched off', async () => {
    const { notifier } = await openReminders({});

    await press(SWITCH_NAME, 'switch');

    expect(getSwitch(SWITCH_NAME)).not.toBeChecked();
    expect(notifier.scheduled.size).toBe(0);
  });

  test('keeps the switch off without permission, and links to the settings', async () => {
    const { notifier, systemSettings } = await openReminders({
      enabled: false,
    });
    notifier.isPermissionGranted = false;

    await press(SWITCH_NAME, 'switch');
    expect(screen.getByText(PERMISSION_TITLE)).toBeOnTheScreen();
    await pressInSheet('Mở cài đặt');

    expect(systemSettings.openAppSettings).toHaveBeenCalled();
    expect(getSwitch(SWITCH_NAME)).not.toBeChecked();
  });

  test('keeps the switch off and shows a toast when scheduling throws', async () => {
    const { notifier } = await openReminders({ enabled: false });
    notifier.schedule.mockRejectedValueOnce(new Error('Notifier failure'));

    await press(SWITCH_NAME, 'switch');

    expect(screen.getByText(/^Không đặt được lịch/)).toBeOnTheScreen();
    expect(getSwitch(SWITCH_NAME)).not.toBeChecked();
  });

  test('asks for exact alarms, and keeps a warning while they are withheld', async () => {
    const { notifier } = await openReminders({ enabled: false });
    notifier.canScheduleExactAlarms = false;

    await press(SWITCH_NAME, 'switch');
    expect(screen.getByText('Nhắc bạn đúng giờ')).toBeOnTheScreen();
    await pressInSheet('Cho phép báo đúng giờ');

    expect(notifier.openAlarmSettings).toHaveBeenCalled();
    expect(screen.getByText(/^Nhắc nhở có thể đến muộn/)).toBeOnTheScreen();
  });

  test('explains a revoked permission until it is restored', async () => {
    const { notifier } = await openReminders({});

    notifier.isPermissionGranted = false;
    notifier.scheduled.clear();
    await reopenApp();
    expect(screen.getByText(/nhắc nhở sẽ không hiện/)).toBeOnTheScreen();
    notifier.isPermissionGranted = true;
    await reopenApp();

    expect(screen.queryByText(/nhắc nhở sẽ không hiện/)).toBeNull();
    expect(notifier.scheduled.size).toBe(1);
  });

  test('explains a reminder that reconciling could not schedule, and retries', async () => {
    const { notifier } = await openReminders({});
    notifier.scheduled.clear();
    notifier.schedule.mockRejectedValueOnce(new Error('Notifier failure'));

    await reopenApp();
    expect(screen.getByText(/nhắc nhở lúc 21:00\.$/)).toBeOnTheScreen();
    await press('Thử lại');

    expect(screen.queryByText(/nhắc nhở lúc 21:00\.$/)).toBeNull();
  });

  test('says so when the permission cannot be read', async () => {
    const { notifier } = await openReminders({});
    notifier.getPermissionStatus.mockRejectedValue(
      new Error('Notifier failure'),
    );

    await reopenApp();

    expect(screen.getByText(/^Chưa kiểm tra được quyền/)).toBeOnTheScreen();
  });
});

describe('editor', () => {
  async function openEditor() {
    const platform = await openReminders({ weekdays: [4] });
    await press(/^Sửa nhắc nhở 21:00/);
    return platform;
  }

  test('shows an edit in the list', async () => {
    await openEditor();

    await pickTime(/^Nhắc lúc/, '06:45');
    await press('Lưu');

    expect(getSwitch('Nhắc nhở lúc 06:45')).toBeChecked();
  });

  test('requires a weekday', async () => {
    await openEditor();

    await press('Thứ Năm', 'checkbox');
    await press('Lưu');

    expect(screen.getByText('Hãy chọn ít nhất một ngày')).toBeOnTheScreen();
  });

  test('requires a message', async () => {
    await openEditor();

    await typeText('Lời nhắc', ' ');
    await press('Lưu');

    expect(screen.getByText('Hãy nhập lời nhắc')).toBeOnTheScreen();
  });

  test('explains the trigger limit', async () => {
    const { notifier } = await openEditor();
    notifier.triggerLimit = 1;

    await press('Thứ Hai', 'checkbox');
    await press('Lưu');

    expect(screen.getByText(/^Máy chỉ cho đặt 1 lịch nhắc/)).toBeOnTheScreen();
  });

  test('keeps the input when the write fails', async () => {
    const { sqlite } = await openEditor();
    sqlite.failMatchingStatement(/^UPDATE reminders/);

    await typeText('Lời nhắc', 'Uống nước');
    await press('Lưu');

    expect(screen.getByText(/^Không lưu được/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Lời nhắc')).toHaveDisplayValue('Uống nước');
  });

  test('saves the reminder switched off when permission is denied', async () => {
    const { notifier } = await openReminders();
    notifier.isPermissionGranted = false;

    await press('Thêm nhắc nhở');
    await press('Lưu');
    expect(screen.getByText(PERMISSION_TITLE)).toBeOnTheScreen();
    await pressInSheet('Để sau');

    expect(getSwitch(SWITCH_NAME)).not.toBeChecked();
  });

  test('asks before it discards a change', async () => {
    await openEditor();

    await press('Bật nhắc nhở', 'switch');
    await press('Quay lại');

    expect(screen.getByText('Bỏ thay đổi?')).toBeOnTheScreen();
  });

  test('deletes the reminder and its triggers after a confirmation', async () => {
    const { notifier } = await openEditor();

    await press('Xoá nhắc nhở');
    await pressInSheet('Xoá nhắc nhở');

    expect(
      screen.getByRole('button', { name: 'Thêm nhắc nhở' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('21:00')).toBeNull();
    expect(notifier.scheduled.size).toBe(0);
  });
});

describe('onboarding', () => {
  const switchName = 'Nhắc tôi lúc 21:00';

  test('keeps one daily reminder however often the switch is pressed', async () => {
    const { services } = await renderApp({ onboardingDone: false });

    await press(switchName, 'switch');
    await press(switchName, 'switch');
    await press(switchName, 'switch');

    expect(await services.reminders.list()).toMatchObject([
      { time: '21:00', weekdays: [1, 2, 3, 4, 5, 6, 7], enabled: true },
    ]);
  });

  test('explains a denied permission', async () => {
    const { platform } = await renderApp({ onboardingDone: false });
    platform.notifier.isPermissionGranted = false;

    await press(switchName, 'switch');
    expect(screen.getByText(PERMISSION_TITLE)).toBeOnTheScreen();
    await pressInSheet('Để sau');

    expect(getSwitch(switchName)).not.toBeChecked();
  });
});
