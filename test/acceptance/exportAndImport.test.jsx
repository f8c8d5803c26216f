import { screen } from '@testing-library/react-native';
import { buildFile, buildReminder } from '../support/exportFiles';
import { dumpTables } from '../support/launchServices';
import { pressInSheet } from '../support/renderApp';
import {
  confirmImport,
  deleteAllData,
  getSwitch,
  openSettings,
  pickFile,
  runTask,
} from '../support/settingsScreen';

const DATA = {
  activities: [{ id: 'pickup', name: 'Đón con' }],
  entries: [
    { start: '08:00', end: '09:00', activityId: 'pickup', note: 'Mưa 🌧\nto' },
    { start: '13:00' },
  ],
  reminders: [buildReminder()],
};

test('acceptance check 10: export, delete all and Replace restore entries, activities and reminders', async () => {
  const { platform } = await openSettings(DATA);
  const expectedTables = dumpTables(platform);

  await runTask('Xuất JSON');
  await deleteAllData();
  expect(dumpTables(platform)).toMatchObject({ entries: [], reminders: [] });
  await pickFile(platform, platform.shareSheet.sharedFiles[0].text);
  await confirmImport('Thay thế');

  expect(screen.getByText('Đã nhập 2, bỏ qua 0')).toBeOnTheScreen();
  await pressInSheet('Xong');
  expect(dumpTables(platform)).toEqual(expectedTables);
  expect(getSwitch('Nhắc nhở lúc 21:00')).toBeChecked();
  expect(platform.notifier.scheduled.size).toBe(1);
});

test('acceptance check 11: a file with endAt before startAt is refused, and the data is unchanged', async () => {
  const { platform } = await openSettings(DATA);
  const expectedTables = dumpTables(platform);

  await pickFile(
    platform,
    buildFile({ entries: [{ start: '11:00', end: '10:00' }] }),
  );

  expect(
    screen.getByText(
      'Ghi nhận thứ 1, giờ kết thúc (endAt): phải sau giờ bắt đầu.',
    ),
  ).toBeOnTheScreen();
  expect(dumpTables(platform)).toEqual(expectedTables);
});
