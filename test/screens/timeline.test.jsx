import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { describeEntries } from '../support/launchServices';
import {
  advanceTime,
  pickTime,
  press,
  pressBackButton,
  pressInSheet,
  renderApp,
  typeText,
  waitForSheetClose,
} from '../support/renderApp';
import { renderTimeline } from '../support/timeline';

const SLEEP = { activity: 'Ngủ', start: '2027-01-13 22:30', end: '05:45' };

describe('the timeline', () => {
  test('shows an entry from the night before with the part that lies in the day', async () => {
    await renderTimeline({ entries: [SLEEP] });

    expect(
      screen.getByRole('button', {
        name: 'Ngủ, 22:30 hôm trước – 05:45, 5 giờ 45 phút',
      }),
    ).toBeOnTheScreen();
  });

  test('shows the same entry on the day before', async () => {
    await renderTimeline({ entries: [SLEEP] });

    await press('Thứ Tư, 13 tháng 1');

    expect(
      screen.getByRole('button', {
        name: 'Ngủ, 22:30 – 05:45 hôm sau, 1 giờ 30 phút',
      }),
    ).toBeOnTheScreen();
  });

  test("shows the day's totals", async () => {
    await renderTimeline({ entries: [SLEEP] });

    expect(screen.getByText('Đã ghi 5 giờ 45 phút')).toBeOnTheScreen();
    expect(screen.getByText('Chưa ghi 8 giờ 45 phút')).toBeOnTheScreen();
  });

  test('shows a duration that agrees with the clock times', async () => {
    await renderTimeline({ entries: [{ start: '05:09:10', end: '05:23:50' }] });

    expect(
      screen.getByRole('button', { name: 'Làm việc, 05:09 – 05:23, 14 phút' }),
    ).toBeOnTheScreen();
  });

  test('adds an entry to a day that has entries', async () => {
    await renderTimeline({ entries: [SLEEP] });
    await press('Thứ Tư, 13 tháng 1');

    await press('Ghi lại việc đã làm');

    expect(
      screen.getByRole('button', { name: 'Bắt đầu, ngày Thứ Tư, 13/1' }),
    ).toBeOnTheScreen();
  });

  test('shows a note', async () => {
    await renderTimeline({ entries: [{ ...SLEEP, note: 'Con sốt' }] });

    expect(screen.getByText('Con sốt')).toBeOnTheScreen();
  });

  test('lengthens the running entry each minute', async () => {
    await renderTimeline({ entries: [{ start: '14:00' }] });

    await advanceTime(60_000);

    expect(
      screen.getByRole('button', {
        name: 'Làm việc, 14:00 – đang chạy, 31 phút',
      }),
    ).toBeOnTheScreen();
  });

  test('leads from an empty today back to the tiles', async () => {
    await renderTimeline();
    expect(screen.getByText('Chưa có ghi nhận nào hôm nay')).toBeOnTheScreen();

    await press('Chọn việc để bắt đầu');

    expect(screen.getByText('Bạn đang làm gì?')).toBeOnTheScreen();
  });

  test('adds an entry on an empty past day', async () => {
    await renderTimeline();
    await press('Thứ Ba, 12 tháng 1');

    await press('Ghi lại việc đã làm');

    expect(
      screen.getByRole('button', { name: 'Bắt đầu, ngày Thứ Ba, 12/1' }),
    ).toBeOnTheScreen();
  });

  test('disables future days', async () => {
    await renderTimeline();

    expect(
      screen.getByRole('button', { name: 'Thứ Sáu, 15 tháng 1' }),
    ).toBeDisabled();
  });

  test('pages to the same weekday of the week before', async () => {
    await renderTimeline();
    const { width } = Dimensions.get('window');

    fireEvent.scroll(screen.getByTestId('week-strip'), {
      nativeEvent: {
        contentOffset: { x: width, y: 0 },
        layoutMeasurement: { width, height: 60 },
        contentSize: { width: 100 * width, height: 60 },
      },
    });
    await advanceTime();

    expect(
      screen.getByText('Ngày 7 tháng 1 chưa có ghi nhận'),
    ).toBeOnTheScreen();
  });

  test('starts its week on Sunday when that is the setting', async () => {
    const { services } = await renderApp();
    await services.settings.setWeekStart(7);

    await press('Dòng thời gian');

    expect(
      screen.getByRole('button', { name: 'Chủ Nhật, 10 tháng 1' }),
    ).toBeOnTheScreen();
  });

  test('jumps to a day of another year through the calendar', async () => {
    await renderTimeline();
    await press(/^Chọn ngày/);
    await press('Năm trước');

    await pressInSheet('Thứ Ba, 20 tháng 1, 2026');

    expect(
      screen.getByText('Ngày 20 tháng 1, 2026 chưa có ghi nhận'),
    ).toBeOnTheScreen();
  });

  test('disables future days in the calendar', async () => {
    await renderTimeline();

    await press(/^Chọn ngày/);

    expect(
      screen.getByRole('button', { name: 'Thứ Tư, 20 tháng 1' }),
    ).toBeDisabled();
  });

  test('recovers from a failed read through Retry', async () => {
    const { platform } = await renderTimeline({ entries: [SLEEP] });
    platform.sqlite.failNthStatement(1);
    await press('Thứ Tư, 13 tháng 1');

    await press('Thử lại');

    expect(screen.getByRole('button', { name: /^Ngủ, / })).toBeOnTheScreen();
  });
});

describe('Fill Gap', () => {
  async function openGap() {
    const app = await renderTimeline({
      entries: [
        { activity: 'Ngủ', start: '00:00', end: '07:00:40' },
        { start: '09:00:20' },
      ],
    });
    await press(/^Chưa ghi, /);
    return app;
  }

  test("suggests for the gap's first hour and keeps its exact bounds", async () => {
    const { platform } = await openGap();

    await pressInSheet('Gợi ý: Ăn sáng');

    expect(describeEntries(platform)[1]).toBe('Ăn sáng 07:00:40–09:00:20');
  });

  test('saves a shortened range with a note', async () => {
    await openGap();
    await pickTime(/^Đến, giờ/, '08:00');
    await typeText('Ghi chú', 'Quanh hồ');

    await pressInSheet('Chạy bộ');

    expect(
      screen.getByRole('button', {
        name: 'Chạy bộ, 07:00 – 08:00, 1 giờ, Quanh hồ',
      }),
    ).toBeOnTheScreen();
  });

  test('does not widen past the bounds', async () => {
    await openGap();

    await pickTime(/^Từ, giờ/, '06:00');

    expect(
      screen.getByRole('button', { name: 'Từ, giờ 07:00' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Chỉ chọn được trong khoảng 07:00 – 09:00',
    );
  });

  test('finds "Ăn sáng" for "an sang"', async () => {
    const { platform } = await openGap();
    await press('Tìm việc');
    await typeText('Tìm việc', 'an sang');
    expect(screen.queryByRole('button', { name: 'Ăn trưa' })).toBeNull();

    await pressInSheet('Ăn sáng');

    expect(describeEntries(platform)[1]).toMatch(/^Ăn sáng/);
  });

  test('keeps the note and shows the message inline after a failed save', async () => {
    const { platform } = await openGap();
    await typeText('Ghi chú', 'Quanh hồ');
    platform.sqlite.failMatchingStatement(/INSERT INTO entries/);

    await pressInSheet('Chạy bộ');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Không lưu được/);
    expect(screen.getByLabelText('Ghi chú')).toHaveDisplayValue('Quanh hồ');
  });

  test('closes on the back button', async () => {
    await openGap();

    await pressBackButton();
    await waitForSheetClose();

    expect(screen.queryByText('Lúc đó bạn làm gì?')).toBeNull();
  });

  test('asks before a typed note is lost', async () => {
    await openGap();
    await typeText('Ghi chú', 'Quanh hồ');

    await pressBackButton();
    await waitForSheetClose();

    expect(
      screen.getByRole('button', { name: 'Bỏ thay đổi' }),
    ).toBeOnTheScreen();
  });
});
