import { screen } from '@testing-library/react-native';
import { describeEntries, dumpTables } from '../support/launchServices';
import {
  advanceTime,
  pickTime,
  press,
  pressInSheet,
  renderApp,
} from '../support/renderApp';
import { openEntry, renderTimeline } from '../support/timeline';

const RUNNING_WORK = { now: '10:20', entries: [{ start: '08:00' }] };

describe('undo', () => {
  test.each([
    ['start', { entries: [] }, 'Họp'],
    ['switch', RUNNING_WORK, 'Họp'],
    ['stop', RUNNING_WORK, 'Dừng'],
  ])(
    'in the card restores the rows before a %s',
    async (_name, options, buttonName) => {
      const { platform } = await renderApp(options);
      const originalRows = dumpTables(platform);
      await press(buttonName);
      await advanceTime(1000);

      await press('Hoàn tác');

      expect(dumpTables(platform)).toEqual(originalRows);
    },
  );

  test('ignores the second tap of a double tap on Stop', async () => {
    const { platform } = await renderApp(RUNNING_WORK);
    await press('Dừng');

    await press('Hoàn tác');

    expect(describeEntries(platform)).toEqual(['Làm việc 08:00–10:20']);
  });

  const CORRECTIONS = {
    async edit() {
      await openEntry('Làm việc');
      await pickTime(/^Kết thúc, giờ/, '09:30');
      await press('Lưu');
    },
    async split() {
      await openEntry('Làm việc');
      await press('Tách');
      await pressInSheet('Lưu');
    },
    async fill() {
      await press(/^Chưa ghi, 09:00/);
      await pressInSheet('Họp');
    },
    async delete() {
      await openEntry('Làm việc');
      await press('Xoá');
      await pressInSheet('Xoá ghi nhận');
    },
  };

  test.each(Object.keys(CORRECTIONS))(
    'in the toast restores the rows before a %s',
    async name => {
      const { platform } = await renderTimeline({
        entries: [{ start: '08:00', end: '09:00' }],
      });
      const originalRows = dumpTables(platform);
      await CORRECTIONS[name]();
      expect(dumpTables(platform)).not.toEqual(originalRows);

      await press('Hoàn tác');

      expect(dumpTables(platform)).toEqual(originalRows);
    },
  );
});

describe('a late start', () => {
  test('moves the start and the previous end together', async () => {
    const { platform } = await renderApp(RUNNING_WORK);
    await press('Họp');

    await press('Bắt đầu sớm hơn 15 phút');

    expect(describeEntries(platform)).toEqual([
      'Làm việc 08:00–10:05',
      'Họp 10:05–',
    ]);
  });

  test('adds up over taps', async () => {
    const { platform } = await renderApp(RUNNING_WORK);
    await press('Họp');

    await press('Bắt đầu sớm hơn 15 phút');
    await press('Bắt đầu sớm hơn 5 phút');

    expect(describeEntries(platform)).toEqual([
      'Làm việc 08:00–10:00',
      'Họp 10:00–',
    ]);
  });

  test('is disabled where the previous entry would fall under a minute', async () => {
    await renderApp({ now: '10:20', entries: [{ start: '10:04:30' }] });

    await press('Họp');

    expect(
      screen.getByRole('button', { name: 'Bắt đầu sớm hơn 5 phút' }),
    ).toBeEnabled();
    expect(
      screen.getByRole('button', { name: 'Bắt đầu sớm hơn 15 phút' }),
    ).toBeDisabled();
  });

  test('is offered for two minutes', async () => {
    await renderApp(RUNNING_WORK);
    await press('Họp');
    await advanceTime(119_000);
    expect(screen.getByText('Bắt đầu sớm hơn')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.queryByText('Bắt đầu sớm hơn')).toBeNull();
  });
});

describe('an overlap', () => {
  const NEIGHBORS = {
    entries: [
      { start: '08:00', end: '09:00' },
      { activity: 'Họp', start: '10:00', end: '11:00' },
    ],
  };

  test("is resolved by moving the next entry's start", async () => {
    const { platform } = await renderTimeline(NEIGHBORS);
    await openEntry('Làm việc');
    await pickTime(/^Kết thúc, giờ/, '10:30');
    await press('Lưu');

    await press('Dời “Họp” sang 10:30 và lưu');

    expect(describeEntries(platform)).toEqual([
      'Làm việc 08:00–10:30',
      'Họp 10:30–11:00',
    ]);
  });

  test("is resolved by moving the previous entry's end", async () => {
    const { platform } = await renderTimeline(NEIGHBORS);
    await openEntry('Họp');
    await pickTime(/^Bắt đầu, giờ/, '08:30');
    await press('Lưu');

    await press('Kết thúc “Làm việc” lúc 08:30 và lưu');

    expect(describeEntries(platform)).toEqual([
      'Làm việc 08:00–08:30',
      'Họp 08:30–11:00',
    ]);
  });

  test('inside another entry is resolved by inserting', async () => {
    const { platform } = await renderApp({
      entries: [{ activity: 'Ngủ', start: '2027-01-13 22:30', end: '06:00' }],
    });
    await press('Ghi lại việc đã làm');
    await press('Việc: Chọn việc');
    await pressInSheet('Chăm con');
    await pickTime(/^Bắt đầu, giờ/, '02:00');
    await pickTime(/^Kết thúc, giờ/, '02:20');
    await press('Lưu');

    await press('Chèn vào giữa “Ngủ” và lưu');

    expect(describeEntries(platform)).toEqual([
      'Ngủ 2027-01-13 22:30–02:00',
      'Chăm con 02:00–02:20',
      'Ngủ 02:20–06:00',
    ]);
  });

  test('that covers a whole entry offers no resolution', async () => {
    await renderTimeline(NEIGHBORS);
    await openEntry('Làm việc');
    await pickTime(/^Kết thúc, giờ/, '11:30');

    await press('Lưu');

    expect(screen.getByText('Trùng với Họp lúc 10:00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /và lưu$/ })).toBeNull();
  });
});
