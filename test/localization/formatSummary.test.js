import { HOUR_MS } from '../../src/constants/time';
import { getWeekRange } from '../../src/domain/periods';
import {
  formatPeriod,
  formatPeriodHeadline,
  formatTrend,
  formatWeekdayTimeRange,
} from '../../src/localization/formatSummary';
import { parseRange, parseTime } from '../support/builders';

const getWeek = date => ({
  kind: 'week',
  ...getWeekRange(parseTime(`${date} 12:00`), 1),
});

test.each([
  ['2027-01-05', '4 – 10 tháng 1'],
  ['2026-12-08', '7 – 13 tháng 12, 2026'],
  ['2026-12-01', '30/11 – 6/12/2026'],
  ['2027-01-01', '28/12/2026 – 3/1/2027'],
])('names the week of %s "%s"', (date, expected) => {
  expect(formatPeriod(getWeek(date), parseTime('12:00'))).toBe(expected);
});

test('gives each month a line in the headline of a week in two months', () => {
  expect(formatPeriodHeadline(getWeek('2027-01-01'))).toBe(
    '28 tháng 12 –\n3 tháng 1',
  );
});

test.each([
  ['22:30', '2027-01-15 07:00', '22:30 Thứ Năm – 07:00 Thứ Sáu'],
  ['22:30', '2027-01-15 00:00', '22:30 – 24:00 Thứ Năm'],
])('names the weekdays from %s to %s', (start, end, expected) => {
  expect(formatWeekdayTimeRange(parseRange(start, end))).toBe(expected);
});

test.each([
  [null, '1g/ngày'],
  [2 * HOUR_MS, '1g/ngày · tổng tăng 2g'],
  [-2 * HOUR_MS, '1g/ngày · tổng giảm 2g'],
  [59000, '1g/ngày · tổng không đổi'],
])('formats a trend with changeMs %p', (changeMs, expected) => {
  expect(formatTrend({ dailyAverageMs: HOUR_MS, changeMs }, 'short')).toBe(
    expected,
  );
});
