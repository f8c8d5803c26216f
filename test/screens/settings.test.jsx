import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { describePlatform } from '../setup/describePlatform';
import { press, waitForSheetClose, reopenApp } from '../support/renderApp';
import { getSwitch, openSettings } from '../support/settingsScreen';

const SWITCH_NAME = 'Thông báo việc đang chạy';

test('applies the week start at once', async () => {
  await openSettings();

  await press('Tuần bắt đầu vào Thứ Hai');
  await press('Chủ Nhật', 'radio');
  await waitForSheetClose();
  await press('Thêm nhắc nhở');

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Chủ Nhật');
});

test('shows a failed change of the week start in its sheet', async () => {
  const { platform } = await openSettings();
  platform.sqlite.failMatchingStatement(/^UPDATE settings/);

  await press('Tuần bắt đầu vào Thứ Hai');
  await press('Chủ Nhật', 'radio');

  expect(screen.getByText(/^Không lưu được/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Thứ Hai' })).toBeChecked();
});

test('states the version, the privacy terms, how to move data and the credits', async () => {
  await openSettings();
  expect(
    screen.getByText('Không tài khoản, không quảng cáo, không dùng mạng.'),
  ).toBeOnTheScreen();

  await press(/^Nhịp Ngày \d+\.\d+/);

  expect(screen.getByText(/Cách duy nhất.*xuất JSON/)).toBeOnTheScreen();
  expect(screen.getByText(/Reddit Sans/)).toBeOnTheScreen();
  expect(screen.getByText(/Font Awesome/)).toBeOnTheScreen();
});

test('offers the running notification on Android only', async () => {
  await openSettings();

  expect(screen.queryAllByRole('switch', { name: SWITCH_NAME })).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
});

describePlatform('android', () => {
  test('shows the running entry in a notification once switched on', async () => {
    const { platform } = await openSettings({ entries: [{ start: '14:00' }] });

    await press(SWITCH_NAME, 'switch');

    expect(getSwitch(SWITCH_NAME)).toBeChecked();
    expect(platform.runningNotifier.notification.title).toBe('Làm việc');
  });

  test('explains a denied permission for the running notification', async () => {
    const { platform } = await openSettings();
    platform.notifier.isPermissionGranted = false;

    await press(SWITCH_NAME, 'switch');

    expect(screen.getByText('Thông báo đang bị tắt')).toBeOnTheScreen();
  });

  test('explains a running channel that is blocked by itself', async () => {
    const { platform } = await openSettings();
    platform.notifier.getPermissionStatus.mockImplementation(
      async channelId => ({ isGranted: channelId !== 'running' }),
    );

    await press('Thông báo việc đang chạy', 'switch');

    expect(screen.getByRole('alert')).toHaveTextContent(/việc đang chạy/);
  });

  test('explains a revoked permission for the running notification', async () => {
    const { platform } = await openSettings();
    await press(SWITCH_NAME, 'switch');

    platform.notifier.isPermissionGranted = false;
    await reopenApp();

    expect(screen.getByText(/việc đang chạy sẽ không hiện/)).toBeOnTheScreen();
  });
});
