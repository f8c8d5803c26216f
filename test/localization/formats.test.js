import {
  formatLongDate,
  formatTimeRange,
  formatTimeWithDay,
} from '../../src/localization/formatDates';
import {
  formatDuration,
  formatShortDuration,
  formatTimer,
} from '../../src/localization/formatDurations';
import { t } from '../../src/localization/i18n';
import { parseRange, parseTime } from '../support/builders';

const now = parseTime('12:00');

test.each([
  [0, '0 phút', '0p'],
  [20, 'dưới 1 phút', '<1p'],
  [45 * 60, '45 phút', '45p'],
  [59 * 60 + 40, '1 giờ', '1g'],
  [72 * 60, '1 giờ 12 phút', '1g 12p'],
])('formats %i seconds as "%s" and "%s"', (seconds, longText, shortText) => {
  expect([
    formatDuration(seconds * 1000),
    formatShortDuration(seconds * 1000),
  ]).toEqual([longText, shortText]);
});

test('formats a timer beyond 24 hours', () => {
  expect(formatTimer((25 * 3600 + 62) * 1000 + 999)).toBe('25:01:02');
});

test('formats a negative timer as zero', () => {
  expect(formatTimer(-5000)).toBe('00:00:00');
});

test('omits the current year from a date', () => {
  expect(formatLongDate(now, now)).toBe('Thứ Năm, 14 tháng 1');
});

test('adds another year to a date', () => {
  expect(formatLongDate(parseTime('2026-12-27 12:00'), now)).toBe(
    'Chủ Nhật, 27 tháng 12, 2026',
  );
});

test('adds the date to a time on another day', () => {
  expect(formatTimeWithDay(parseTime('2027-01-13 22:30'), now)).toBe(
    '22:30 ngày 13/1',
  );
});

test('formats an end at midnight as 24:00', () => {
  expect(formatTimeRange(parseRange('22:00', '2027-01-15 00:00'))).toBe(
    '22:00 – 24:00',
  );
});

test("inserts users' text literally", () => {
  const name = '$t(app.name) {{time}} $& <b>';

  expect(t('errors.overlap', { name, time: '08:00' })).toBe(
    `Trùng với ${name} lúc 08:00`,
  );
});
