import { screen } from '@testing-library/react-native';
import { describeEntries } from '../support/launchServices';
import {
  pickTime,
  press,
  pressInSheet,
  renderApp,
  typeText,
} from '../support/renderApp';
import { openEntry, renderTimeline } from '../support/timeline';

const TWO_ENTRIES = [
  { activity: 'Làm việc', start: '08:00', end: '09:00' },
  { activity: 'Họp', start: '10:00', end: '11:00' },
];

test('acceptance check 4: a split at 10:00 gives two entries', async () => {
  const { platform } = await renderTimeline({
    entries: [{ start: '09:00', end: '11:00' }],
  });
  await openEntry('Làm việc');
  await press('Tách');
  await pickTime(/^Tách lúc/, '10:00');
  await press(/^Phần sau/);
  await press('Họp');

  await pressInSheet('Lưu');

  expect(describeEntries(platform)).toEqual([
    'Làm việc 09:00–10:00',
    'Họp 10:00–11:00',
  ]);
  expect(
    screen.getByRole('button', { name: /^Họp, 10:00 – 11:00/ }),
  ).toBeOnTheScreen();
});

test('acceptance check 5: picking an activity fills the gap', async () => {
  await renderTimeline({ entries: TWO_ENTRIES });
  await press(/^Chưa ghi, 09:00 – 10:00/);

  await pressInSheet('Chạy bộ');

  expect(
    screen.getByRole('button', { name: /^Chạy bộ, 09:00 – 10:00/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Chưa ghi, 09:00/ })).toBeNull();
});

test('acceptance check 6: an overlapping save is blocked', async () => {
  const { platform } = await renderTimeline({ entries: TWO_ENTRIES });
  await openEntry('Làm việc');
  await pickTime(/^Kết thúc, giờ/, '10:30');

  await press('Lưu');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Trùng với Họp lúc 10:00',
  );
  expect(describeEntries(platform)).toEqual([
    'Làm việc 08:00–09:00',
    'Họp 10:00–11:00',
  ]);
});

test('acceptance check 7: a custom activity appears under family and starts', async () => {
  const { platform } = await renderApp();
  await press('Việc', 'tab');
  await press('Thêm việc');
  await typeText('Tên việc', 'Đón con');
  await press('Gia đình', 'radio');
  await press('Lưu');
  await press('Hôm nay', 'tab');

  await press('Đón con');

  expect(describeEntries(platform)).toEqual(['Đón con 14:30–']);
  await press('Gia đình');
  expect(screen.queryByLabelText('Đón con')).toBeNull();
});
