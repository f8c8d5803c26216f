import { screen } from '@testing-library/react-native';
import { describePlatform } from '../setup/describePlatform';
import { buildFile, buildReminder } from '../support/exportFiles';
import { describeEntries, dumpTables } from '../support/launchServices';
import {
  press,
  pressInSheet,
  renderApp,
  reopenApp,
} from '../support/renderApp';
import { openSettings, pickFile, runTask } from '../support/settingsScreen';

const FAILURE = new Error('adapter failure');
const ENTRIES = [{ start: '09:00' }];
const EXPORT_MESSAGE = /^Không xuất được tệp/;
const OPEN_SETTINGS_MESSAGE = /^Không mở được cài đặt/;

test.each([
  ['shareSheet', 'shareFile', 'Xuất JSON', 'sharedFiles'],
  ['documentPicker', 'saveFile', 'Lưu tệp vào máy', 'savedFiles'],
])(
  'a failed %s.%s is reported, and the next export works',
  async (adapterName, methodName, buttonName, resultName) => {
    const { platform } = await openSettings({ entries: ENTRIES });
    platform[adapterName][methodName].mockRejectedValueOnce(FAILURE);

    await runTask(buttonName);
    expect(screen.getByText(EXPORT_MESSAGE)).toBeOnTheScreen();

    await runTask(buttonName);
    expect(platform[adapterName][resultName]).toHaveLength(1);
  },
);

test('a failed save before delete all is reported inside its sheet', async () => {
  const { platform } = await openSettings({ entries: ENTRIES });
  platform.documentPicker.saveFile.mockRejectedValueOnce(FAILURE);
  await press('Xoá toàn bộ dữ liệu');

  await runTask('Lưu tệp vào máy');

  expect(screen.getByRole('alert')).toHaveTextContent(EXPORT_MESSAGE);
});

test.each(['getFileSize', 'readTextFile'])(
  'a failed fileSystem.%s changes nothing, and picking again works',
  async methodName => {
    const { platform } = await openSettings({ entries: ENTRIES });
    const originalRows = dumpTables(platform);
    platform.fileSystem[methodName].mockRejectedValueOnce(FAILURE);

    await pickFile(platform, buildFile());
    expect(screen.getByRole('alert')).toHaveTextContent(/^Không mở được tệp/);
    expect(dumpTables(platform)).toEqual(originalRows);

    await pressInSheet('Chọn tệp khác');
    expect(
      await screen.findByRole('radio', { name: /^Gộp/ }),
    ).toBeOnTheScreen();
  },
);

test('a copy that cannot be deleted does not stop an import', async () => {
  const { platform } = await openSettings();
  platform.fileSystem.deleteFile.mockRejectedValueOnce(FAILURE);

  await pickFile(platform, buildFile());

  expect(screen.getByRole('radio', { name: /^Gộp/ })).toBeOnTheScreen();
});

describe('enabling a reminder', () => {
  const openWithReminder = () =>
    openSettings({
      reminders: [buildReminder({ enabled: false, notificationIds: [] })],
    });
  const pressSwitch = () => press('Nhắc nhở lúc 21:00', 'switch');

  test('reports a failed permission request, and works on the next attempt', async () => {
    const { platform } = await openWithReminder();
    platform.notifier.requestPermission.mockRejectedValueOnce(FAILURE);

    await pressSwitch();
    expect(screen.getByText(/^Không đặt được lịch/)).toBeOnTheScreen();

    await pressSwitch();
    expect(
      screen.getByRole('switch', { name: 'Nhắc nhở lúc 21:00' }),
    ).toBeChecked();
  });

  test.each([
    [
      'systemSettings',
      'openAppSettings',
      { isPermissionGranted: false },
      'Mở cài đặt',
    ],
    [
      'notifier',
      'openAlarmSettings',
      { canScheduleExactAlarms: false },
      'Cho phép báo đúng giờ',
    ],
  ])(
    'reports a failed %s.%s inside its sheet',
    async (adapterName, methodName, permissions, buttonName) => {
      const { platform } = await openWithReminder();
      Object.assign(platform.notifier, permissions);
      platform[adapterName][methodName].mockRejectedValueOnce(FAILURE);
      await pressSwitch();

      await press(buttonName);

      expect(screen.getByText(OPEN_SETTINGS_MESSAGE)).toBeOnTheScreen();
    },
  );
});

test.each([
  ['notifier', 'getScheduledIds', /^Chưa cập nhật được lịch nhắc/],
  ['systemTimeZone', 'getUtcOffsetMinutes', /^Chưa cập nhật được múi giờ/],
])(
  'a failed %s.%s on foreground is reported, and a tap works',
  async (adapterName, methodName, expectedMessage) => {
    const { platform } = await renderApp();
    platform[adapterName][methodName].mockRejectedValueOnce(FAILURE);

    await reopenApp('15:00');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

    await press('Họp');
    expect(describeEntries(platform)).toEqual(['Họp 15:00–']);
  },
);

describePlatform('android', () => {
  test.each([
    ['show', 'Họp', ['Làm việc 09:00–14:30', 'Họp 14:30–']],
    ['hide', 'Dừng', ['Làm việc 09:00–14:30']],
  ])(
    'a failed runningNotifier.%s is reported, and the tap stands',
    async (methodName, buttonName, expectedEntries) => {
      const { platform } = await openSettings({ entries: ENTRIES });
      await press('Thông báo việc đang chạy', 'switch');
      await press('Hôm nay', 'tab');
      platform.runningNotifier[methodName].mockRejectedValueOnce(FAILURE);

      await press(buttonName);

      expect(screen.getByText(/^Chưa cập nhật được widget/)).toBeOnTheScreen();
      expect(describeEntries(platform)).toEqual(expectedEntries);
    },
  );
});
