import { screen } from '@testing-library/react-native';
import { press } from '../support/renderApp';
import { renderSummary } from '../support/renderSummary';

test('acceptance check 8: the weekly totals equal the sum of the entries, and the percentages sum to 100', async () => {
  await renderSummary({
    entries: [
      { activity: 'Họp', start: '2027-01-11 08:00', end: '2027-01-11 10:00' },
      {
        activity: 'Chạy bộ',
        start: '2027-01-12 06:00',
        end: '2027-01-12 08:00',
      },
      { activity: 'Nấu ăn', start: '10:00', end: '12:00' },
    ],
  });

  await press('Tuần', 'radio');

  expect(screen.getByLabelText('Đã ghi 6 giờ')).toBeOnTheScreen();
  expect(screen.getByLabelText('Chưa ghi 80 giờ 30 phút')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Họp, 2 giờ, 34%/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Chạy bộ, 2 giờ, 33%/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Nấu ăn, 2 giờ, 33%/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      'Tỉ lệ theo nhóm: Công việc 34%, Bản thân 33%, Gia đình 33%',
    ),
  ).toBeOnTheScreen();
});
