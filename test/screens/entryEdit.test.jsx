import { fireEvent, screen } from '@testing-library/react-native';
import { parseTime } from '../support/builders';
import { describeEntries } from '../support/launchServices';
import {
  advanceTime,
  pickTime,
  press,
  pressBackButton,
  pressInSheet,
  renderApp,
  typeText,
} from '../support/renderApp';
import { openEntry, renderTimeline } from '../support/timeline';

async function renderEditor(entry = { start: '09:00', end: '11:00' }, options) {
  const app = await renderTimeline({
    entries: [{ id: 'edited', ...entry }],
    ...options,
  });
  await openEntry('Làm việc');
  return app;
}

describe('Entry Edit', () => {
  test('returns to the timeline with the saved activity and note', async () => {
    await renderEditor();
    await press('Việc: Làm việc');
    await pressInSheet('Họp');
    await typeText('Ghi chú', 'Giao ban');

    await press('Lưu');

    expect(
      screen.getByRole('button', {
        name: 'Họp, 09:00 – 11:00, 2 giờ, Giao ban',
      }),
    ).toBeOnTheScreen();
  });

  test('changes the date of the start', async () => {
    const { platform } = await renderEditor();
    await pickTime(/^Bắt đầu, ngày/, '2027-01-13 00:00');

    await press('Lưu');

    expect(describeEntries(platform)).toEqual([
      'Làm việc 2027-01-13 09:00–11:00',
    ]);
  });

  test('keeps the seconds of a time that is picked again', async () => {
    const { platform } = await renderEditor({
      start: '09:00:40',
      end: '11:00:20',
    });
    await pickTime(/^Bắt đầu, giờ/, '09:00');
    await pickTime(/^Kết thúc, giờ/, '11:30');

    await press('Lưu');

    expect(describeEntries(platform)).toEqual(['Làm việc 09:00:40–11:30']);
  });

  test('rejects an end before the start and keeps the input', async () => {
    await renderEditor();
    await pickTime(/^Kết thúc, giờ/, '08:00');

    await press('Lưu');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Giờ kết thúc phải sau giờ bắt đầu',
    );
    expect(
      screen.getByRole('button', { name: 'Kết thúc, giờ 08:00' }),
    ).toBeOnTheScreen();
  });

  test('leaves a running entry running', async () => {
    const { platform } = await renderEditor({ start: '09:00' });
    await pickTime(/^Bắt đầu, giờ/, '08:00');

    await press('Lưu');

    expect(describeEntries(platform)).toEqual(['Làm việc 08:00–']);
  });

  test('ends a running entry at a picked time', async () => {
    const { platform } = await renderEditor({ start: '09:00' });
    await pickTime(/^Kết thúc, giờ/, '10:00');

    await press('Lưu');

    expect(describeEntries(platform)).toEqual(['Làm việc 09:00–10:00']);
  });

  test.each([
    ['Xoá ghi nhận', []],
    ['Huỷ', ['Làm việc 09:00–11:00']],
  ])(
    'answers the delete question with "%s"',
    async (answer, expectedEntries) => {
      const { platform } = await renderEditor();
      await press('Xoá');

      await pressInSheet(answer);

      expect(describeEntries(platform)).toEqual(expectedEntries);
    },
  );

  test('keeps unsaved changes when leaving is cancelled', async () => {
    await renderEditor();
    await typeText('Ghi chú', 'Giao ban');
    await press('Quay lại');

    await pressInSheet('Tiếp tục sửa');

    expect(screen.getByLabelText('Ghi chú')).toHaveDisplayValue('Giao ban');
  });

  test('drops unsaved changes when leaving is confirmed', async () => {
    await renderEditor();
    await typeText('Ghi chú', 'Giao ban');
    await press('Quay lại');

    await pressInSheet('Bỏ thay đổi');

    expect(
      screen.getByRole('button', { name: 'Làm việc, 09:00 – 11:00, 2 giờ' }),
    ).toBeOnTheScreen();
  });

  test('offers hidden activities but not archived ones', async () => {
    await renderEditor(undefined, {
      activities: [
        { name: 'Đón con', hidden: true },
        { name: 'Đưa con', archived: true },
      ],
    });

    await press('Việc: Làm việc');

    expect(screen.getByRole('button', { name: 'Đón con' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Đưa con' })).toBeNull();
  });

  test('adds an entry in the latest gap from the center button', async () => {
    const { platform } = await renderApp({
      entries: [
        { start: '05:00', end: '09:00:40' },
        { activity: 'Họp', start: '10:00' },
      ],
    });
    await press('Ghi lại việc đã làm');
    await press('Việc: Chọn việc');
    await pressInSheet('Cà phê');

    await press('Lưu');

    expect(describeEntries(platform)[1]).toBe('Cà phê 09:00:40–10:00');
  });

  test('asks for the activity of a new entry', async () => {
    await renderApp();
    await press('Ghi lại việc đã làm');

    await press('Lưu');

    expect(screen.getByRole('alert')).toHaveTextContent('Hãy chọn một việc');
  });
});

describe('Split', () => {
  async function renderSplit(entry) {
    const app = await renderEditor(entry);
    await press('Tách');
    return app;
  }

  test('is disabled, with the reason, for an entry that is too short', async () => {
    await renderEditor({ start: '09:00:40', end: '09:02:50' });

    expect(screen.getByRole('button', { name: 'Tách' })).toBeDisabled();
    expect(screen.getByText(/quá ngắn để tách/)).toBeOnTheScreen();
  });

  test('has no slider when one minute is the only choice', async () => {
    await renderSplit({ start: '09:00:40', end: '09:03:10' });

    expect(
      screen.getByRole('button', { name: 'Tách lúc 09:02' }),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId('split-slider')).toBeNull();
  });

  test('reads the slider in minutes from the first choice', async () => {
    await renderSplit();

    fireEvent(screen.getByTestId('split-slider'), 'valueChange', 14);

    expect(
      screen.getByRole('button', { name: 'Tách lúc 09:15' }),
    ).toBeOnTheScreen();
  });

  test('steps by five minutes', async () => {
    await renderSplit();

    await press('Muộn hơn 5 phút');

    expect(
      screen.getByRole('button', { name: 'Tách lúc 10:05' }),
    ).toBeOnTheScreen();
  });

  test('keeps a picked time inside the entry', async () => {
    await renderSplit();

    await pickTime(/^Tách lúc/, '12:00');

    expect(
      screen.getByRole('button', { name: 'Tách lúc 10:59' }),
    ).toBeOnTheScreen();
  });

  test("keeps one part's activity when the other's is chosen", async () => {
    const { platform } = await renderSplit();
    await press(/^Phần sau/);
    await press('Họp');
    await press(/^Phần đầu/);
    await press('Cà phê');

    await pressInSheet('Lưu');

    expect(describeEntries(platform)).toEqual([
      'Cà phê 09:00–10:00',
      'Họp 10:00–11:00',
    ]);
  });

  test('returns from the activity picker on the back button', async () => {
    await renderSplit();
    await press(/^Phần sau/);

    await pressBackButton();
    await advanceTime(1000);

    expect(screen.getByText('Tách làm hai')).toBeOnTheScreen();
  });

  test('asks before a chosen time is lost', async () => {
    await renderSplit();
    await press('Muộn hơn 5 phút');

    await pressInSheet('Đóng');

    expect(
      screen.getByRole('button', { name: 'Bỏ thay đổi' }),
    ).toBeOnTheScreen();
  });

  test("saves the editor's pending changes", async () => {
    const { services } = await renderEditor();
    await pickTime(/^Bắt đầu, giờ/, '07:00');
    await typeText('Ghi chú', 'Báo cáo');
    await press('Tách');

    await pressInSheet('Lưu');

    expect(await services.entries.get('edited')).toMatchObject({
      startAt: parseTime('07:00'),
      endAt: parseTime('09:00'),
      note: 'Báo cáo',
    });
  });

  test('does not open over invalid pending changes', async () => {
    await renderEditor();
    await pickTime(/^Kết thúc, giờ/, '15:00');

    await press('Tách');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Giờ kết thúc không được ở tương lai',
    );
    expect(screen.queryByText('Tách làm hai')).toBeNull();
  });
});
