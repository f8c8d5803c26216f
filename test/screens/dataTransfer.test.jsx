import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { setAppState } from '../setup/device';
import { buildFile } from '../support/exportFiles';
import { describeEntries } from '../support/launchServices';
import {
  advanceTime,
  press,
  pressInSheet,
  typeText,
  waitForSheetClose,
} from '../support/renderApp';
import {
  confirmImport,
  deleteAllData,
  getSwitch,
  openSettings,
  pickFile,
  runTask,
} from '../support/settingsScreen';

const FAILURE = new Error('Adapter failure');
const FILE = buildFile({
  entries: [
    { activity: 'Họp', start: '08:30', end: '09:30' },
    { activity: 'Họp', start: '10:00', end: '11:00' },
  ],
  reminders: [{}],
});

async function openWithOneEntry() {
  const app = await openSettings({
    entries: [{ start: '08:00', end: '09:00' }],
  });
  return app.platform;
}

describe('export', () => {
  test('shows the progress view before the work starts', async () => {
    const { fileSystem } = await openWithOneEntry();
    jest.spyOn(global, 'requestAnimationFrame').mockReturnValueOnce(0);

    await press('Xuất JSON');

    expect(
      screen.getByRole('progressbar', { name: 'Đang tạo tệp…' }),
    ).toBeOnTheScreen();
    expect(fileSystem.writeCacheFile).not.toHaveBeenCalled();
  });

  test('finishes in the background, where no timer runs', async () => {
    const { shareSheet } = await openWithOneEntry();
    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'Xuất JSON' })),
    );

    await setAppState('background');

    expect(shareSheet.sharedFiles).toHaveLength(1);
    await advanceTime();
  });

  test('claims no backup after the share sheet', async () => {
    const { shareSheet } = await openWithOneEntry();

    await runTask('Xuất JSON');

    expect(shareSheet.sharedFiles).toHaveLength(1);
    expect(screen.queryByText(/Đã (lưu|xuất)/)).toBeNull();
  });

  test.each([
    ['confirms a saved file', false, 1],
    ['confirms nothing after a cancelled save', true, 0],
  ])('%s', async (description, isSaveCancelled, messageCount) => {
    const { documentPicker } = await openWithOneEntry();
    documentPicker.isSaveCancelled = isSaveCancelled;

    await runTask('Lưu tệp vào máy');

    expect(screen.queryAllByText('Đã lưu tệp')).toHaveLength(messageCount);
  });

  test('reports a failure, and works on the next attempt', async () => {
    const { fileSystem, shareSheet } = await openWithOneEntry();
    fileSystem.writeCacheFile.mockRejectedValueOnce(FAILURE);

    await runTask('Xuất JSON');
    expect(screen.getByText(/^Không xuất được tệp/)).toBeOnTheScreen();
    await runTask('Xuất JSON');

    expect(shareSheet.sharedFiles).toHaveLength(1);
  });
});

describe('import', () => {
  test('shows what the file holds and what Replace removes, before writing', async () => {
    const platform = await openWithOneEntry();

    await pickFile(platform, FILE);

    expect(screen.getByText('sao-luu.json')).toBeOnTheScreen();
    expect(screen.getByText('Ghi nhận từ 14/1 đến 14/1')).toBeOnTheScreen();
    expect(screen.getByText(/^Xoá 1 ghi nhận/)).toBeOnTheScreen();
    expect(describeEntries(platform)).toEqual(['Làm việc 08:00–09:00']);
  });

  test('counts the entries that a merge imports and skips', async () => {
    const platform = await openWithOneEntry();

    await pickFile(platform, FILE);
    await confirmImport('Gộp');

    expect(screen.getByText('Đã nhập 1, bỏ qua 1')).toBeOnTheScreen();
  });

  test('cannot be dismissed while it writes', async () => {
    const platform = await openWithOneEntry();
    platform.notifier.requestPermission.mockReturnValueOnce(
      new Promise(() => {}),
    );
    await pickFile(platform, FILE);
    await confirmImport('Gộp');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await waitForSheetClose();

    expect(
      screen.getByRole('progressbar', { name: 'Đang nhập…' }),
    ).toBeOnTheScreen();
  });

  test('explains that reminders arrive disabled without permission', async () => {
    const platform = await openWithOneEntry();
    platform.notifier.isPermissionGranted = false;

    await pickFile(platform, FILE);
    await confirmImport('Thay thế');

    expect(screen.getByText(/^Nhắc nhở vừa nhập đang tắt/)).toBeOnTheScreen();
    await pressInSheet('Xong');
    expect(getSwitch('Nhắc nhở lúc 21:00')).not.toBeChecked();
  });

  test('reports a failure after the commit as a completed import', async () => {
    const platform = await openWithOneEntry();
    platform.notifier.schedule.mockRejectedValueOnce(FAILURE);

    await pickFile(platform, FILE);
    await confirmImport('Thay thế');

    expect(screen.getByText('Đã nhập 2, bỏ qua 0')).toBeOnTheScreen();
    expect(screen.getByText(/^Dữ liệu đã được nhập, nhưng/)).toBeOnTheScreen();
  });

  test('reports a failed write in the sheet, and works on the next attempt', async () => {
    const platform = await openWithOneEntry();
    platform.sqlite.failMatchingStatement(/^INSERT INTO entries/);

    await pickFile(platform, FILE);
    await confirmImport('Thay thế');
    expect(screen.getByText(/dữ liệu vẫn như cũ/)).toBeOnTheScreen();
    await runTask('Thay thế');

    expect(screen.getByText('Đã nhập 2, bỏ qua 0')).toBeOnTheScreen();
  });

  test.each([
    ['', /^Tệp này trống/],
    ['a,b', /không phải JSON mã hoá UTF-8/],
    ['{}', /không phải bản xuất của Nhịp Ngày/],
    ['{"format":"time-log","version":2}', /phiên bản mới hơn/],
  ])('names the cause of refusing "%s"', async (text, message) => {
    const platform = await openWithOneEntry();

    await pickFile(platform, text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('reports a failure of the picker', async () => {
    const platform = await openWithOneEntry();
    platform.documentPicker.pickFile.mockRejectedValueOnce(FAILURE);

    await pickFile(platform, FILE);

    expect(screen.getByText(/^Không mở được tệp/)).toBeOnTheScreen();
  });
});

describe('delete all', () => {
  test('is disabled until the word is typed', async () => {
    await openWithOneEntry();
    const getButton = () =>
      screen.getByRole('button', { name: 'Xoá vĩnh viễn' });

    await press('Xoá toàn bộ dữ liệu');
    expect(getButton()).toBeDisabled();
    await typeText('Gõ XOÁ để xác nhận', 'xóa');

    expect(getButton()).toBeEnabled();
  });

  test('offers to save a file first', async () => {
    const { documentPicker } = await openWithOneEntry();

    await press('Xoá toàn bộ dữ liệu');
    await runTask('Lưu tệp vào máy');

    expect(documentPicker.savedFiles).toHaveLength(1);
    expect(screen.getByText('Đã lưu tệp')).toBeOnTheScreen();
  });

  test('confirms the deletion', async () => {
    await openWithOneEntry();

    await deleteAllData();

    expect(screen.getByText('Đã xoá toàn bộ dữ liệu')).toBeOnTheScreen();
  });

  test('reports a failed transaction as no change', async () => {
    const { sqlite } = await openWithOneEntry();
    sqlite.failMatchingStatement(/^DELETE FROM activities/);

    await deleteAllData();

    expect(screen.getByText(/^Không xoá được/)).toBeOnTheScreen();
  });

  test('reports a failed cleanup as a completed deletion', async () => {
    const { fileSystem } = await openWithOneEntry();
    fileSystem.clearCache.mockRejectedValueOnce(FAILURE);

    await deleteAllData();

    expect(screen.getByText(/^Đã xoá dữ liệu, nhưng/)).toBeOnTheScreen();
  });
});
