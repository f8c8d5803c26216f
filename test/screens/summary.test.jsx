import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/constants/time';
import { advanceTime, press, pressInSheet } from '../support/renderApp';
import { DAY_ENTRIES, renderSummary } from '../support/renderSummary';

const getButton = name => screen.getByRole('button', { name });

describe('a day', () => {
  test('shows logged and unlogged time', async () => {
    await renderSummary();

    expect(screen.getByLabelText('Đã ghi 10 giờ')).toBeOnTheScreen();
    expect(getButton('Chưa ghi 4 giờ 30 phút')).toBeOnTheScreen();
  });

  test('describes the ring in text', async () => {
    await renderSummary();

    expect(
      getButton(
        /Ngủ 00:00 – 06:00, Họp 08:00 – 09:00, Làm việc 09:00 – 12:00$/,
      ),
    ).toBeOnTheScreen();
  });

  test('counts the entries of an archived activity', async () => {
    await renderSummary({
      activities: [{ id: 'archived', name: 'Đón con', archived: true }],
      entries: [{ activityId: 'archived', start: '08:00', end: '09:00' }],
    });

    expect(getButton('Đón con, 1 giờ, 100%')).toBeOnTheScreen();
  });

  test('updates a running total each minute', async () => {
    await renderSummary({ entries: [{ start: '14:00' }] });

    await advanceTime(MINUTE_MS);

    expect(screen.getByLabelText('Đã ghi 31 phút')).toBeOnTheScreen();
  });

  test('opens its Timeline from the unlogged total', async () => {
    await renderSummary();
    await press('Ngày trước');

    await press('Chưa ghi 22 giờ');

    expect(
      screen.getByRole('heading', { name: 'Dòng thời gian' }),
    ).toBeOnTheScreen();
    expect(screen.getByText(/06:00 hôm sau/)).toBeOnTheScreen();
  });
});

describe('a week', () => {
  test('shows the daily average and the change', async () => {
    const previousWork = { start: '2027-01-05 09:00', end: '2027-01-05 10:00' };
    await renderSummary({ entries: [previousWork, ...DAY_ENTRIES] });

    await press('Tuần', 'radio');

    expect(screen.getByText('45p/ngày · tổng tăng 2g')).toBeOnTheScreen();
  });

  test("opens a day's Timeline from its column", async () => {
    await renderSummary();
    await press('Tuần', 'radio');

    await press('Thứ Ba, 12 tháng 1: chưa ghi gì');

    expect(
      screen.getByText('Ngày 12 tháng 1 chưa có ghi nhận'),
    ).toBeOnTheScreen();
  });

  test('disables future days', async () => {
    await renderSummary();

    await press('Tuần', 'radio');

    expect(getButton(/^Thứ Sáu/)).toBeDisabled();
  });

  test('follows a change of week start', async () => {
    const { services } = await renderSummary();
    await press('Tuần', 'radio');

    await act(() => services.settings.setWeekStart(7));
    await advanceTime();

    expect(screen.getByText('10 – 16 tháng 1')).toBeOnTheScreen();
  });
});

describe('the period switcher', () => {
  test('stops at the present', async () => {
    await renderSummary();

    expect(getButton('Ngày sau')).toBeDisabled();
  });

  test('returns to today', async () => {
    await renderSummary();
    await press('Ngày trước');

    await press(/Về hôm nay/);

    expect(screen.getByText('Hôm nay, 14 tháng 1')).toBeOnTheScreen();
  });

  test('selects the week of the selected day', async () => {
    await renderSummary({ now: '2027-01-18 08:00' });
    await press('Ngày trước');

    await press('Tuần', 'radio');

    expect(screen.getByText('11 – 17 tháng 1')).toBeOnTheScreen();
  });

  test('keeps the last period on screen until the next has loaded', async () => {
    await renderSummary();

    fireEvent.press(getButton('Ngày trước'));
    expect(screen.getByLabelText('Đã ghi 10 giờ')).toBeOnTheScreen();

    await advanceTime();
    expect(screen.getByLabelText('Đã ghi 2 giờ')).toBeOnTheScreen();
  });

  test('does not flash the outdated empty state of a cached period', async () => {
    await renderSummary({ entries: [] });
    await press('Tuần', 'radio');
    await press('Chọn việc để bắt đầu');
    await press('Họp');
    await advanceTime(MINUTE_MS);
    await press('Tổng kết', 'tab');

    fireEvent.press(screen.getByRole('radio', { name: 'Ngày' }));

    expect(screen.queryByText(/^Chưa có ghi nhận nào/)).toBeNull();
  });

  test('follows midnight after a return to the present', async () => {
    await renderSummary({ now: '23:59' });
    await press('Ngày trước');
    await press('Ngày sau');

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Hôm nay, 15 tháng 1')).toBeOnTheScreen();
  });

  test('keeps a past day at midnight', async () => {
    await renderSummary({ now: '23:59' });
    await press('Ngày trước');

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Thứ Tư, 13 tháng 1')).toBeOnTheScreen();
  });
});

test('an empty period says so and disables the recap', async () => {
  await renderSummary({ entries: [] });

  expect(screen.getByText('Chưa có ghi nhận nào hôm nay')).toBeOnTheScreen();
  expect(getButton('Tạo recap')).toBeDisabled();
});

test('a failed read can be retried', async () => {
  const { platform } = await renderSummary();
  platform.sqlite.failMatchingStatement(/FROM entries/);
  await press('Ngày trước');

  await press('Thử lại');

  expect(screen.getByLabelText('Đã ghi 2 giờ')).toBeOnTheScreen();
});

describe('the activity detail', () => {
  test('shows the time of each day of a week', async () => {
    await renderSummary();
    await press('Tuần', 'radio');

    await press(/^Ngủ, 8 giờ/);

    expect(
      screen.getByLabelText('Thứ Tư, 13 tháng 1: đã ghi 2 giờ'),
    ).toBeOnTheScreen();
    expect(getButton('22:00 – 24:00, 2 giờ')).toBeOnTheScreen();
    expect(getButton('00:00 – 06:00, 6 giờ')).toBeOnTheScreen();
  });

  test('marks the running entry', async () => {
    await renderSummary({ entries: [{ start: '14:00' }] });

    await press(/^Làm việc, 30 phút/);

    expect(screen.getByText('14:00 – đang chạy')).toBeOnTheScreen();
  });

  test('opens Entry Edit from an entry with its note', async () => {
    await renderSummary();
    await press(/^Họp, 1 giờ/);

    await press('08:00 – 09:00, 1 giờ, Chốt ngân sách');

    expect(screen.getByDisplayValue('Chốt ngân sách')).toBeOnTheScreen();
  });

  test('is empty once its last entry is deleted', async () => {
    await renderSummary();
    await press(/^Họp, 1 giờ/);
    await press(/^08:00 – 09:00/);

    await press('Xoá');
    await pressInSheet('Xoá ghi nhận');

    expect(screen.getByText('Không còn ghi nhận nào')).toBeOnTheScreen();
  });
});
