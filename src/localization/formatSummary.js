import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';
import { MINUTE_MS } from '../constants/time';
import {
  formatDayAndMonth,
  formatLongDate,
  formatTime,
  formatTimeRange,
  formatWeekday,
} from './formatDates';
import { formatDuration, formatShortDuration } from './formatDurations';
import { t } from './i18n';

const getDayOfMonth = timestamp => new Date(timestamp).getDate();

/** "14/1/2027", "4 – 10/1/2027", "25/1 – 1/2/2027" or "28/12/2026 – 3/1/2027" */
export function formatNumericPeriod({ kind, startAt, endAt }) {
  const lastAt = endAt - 1;
  const lastDate = lightFormat(lastAt, 'd/M/yyyy');
  if (kind === 'day') {
    return lastDate;
  }
  if (isSameMonth(startAt, lastAt)) {
    return `${getDayOfMonth(startAt)} – ${lastDate}`;
  }
  const pattern = isSameYear(startAt, lastAt) ? 'd/M' : 'd/M/yyyy';
  return `${lightFormat(startAt, pattern)} – ${lastDate}`;
}

/** "Hôm nay, 14 tháng 1", "Thứ Tư, 13 tháng 1", "4 – 10 tháng 1", or numeric for a week in two months. */
export function formatPeriod(period, now) {
  const { kind, startAt, endAt } = period;
  if (kind === 'day') {
    return isSameDay(startAt, now)
      ? `${t('common.today')}, ${formatDayAndMonth(startAt, now)}`
      : formatLongDate(startAt, now);
  }
  return isSameMonth(startAt, endAt - 1)
    ? `${getDayOfMonth(startAt)} – ${formatDayAndMonth(endAt - 1, now)}`
    : formatNumericPeriod(period);
}

/** Two lines without the year: "Thứ Năm / 14 tháng 1", "4 – 10 / tháng 1" or "28 tháng 12 – / 3 tháng 1". */
export function formatPeriodHeadline({ kind, startAt, endAt }) {
  const lastAt = endAt - 1;
  const firstDate = formatDayAndMonth(startAt, startAt);
  if (kind === 'day') {
    return `${formatWeekday(startAt)}\n${firstDate}`;
  }
  return isSameMonth(startAt, lastAt)
    ? t('recap.period.weekTitle', {
        firstDay: getDayOfMonth(startAt),
        lastDay: getDayOfMonth(lastAt),
        month: new Date(startAt).getMonth() + 1,
      })
    : `${firstDate} –\n${formatDayAndMonth(lastAt, lastAt)}`;
}

/** "08:00 – 12:00 Thứ Sáu" or "22:30 Thứ Sáu – 07:00 Thứ Bảy" */
export function formatWeekdayTimeRange(range) {
  if (isSameDay(range.startAt, range.endAt - 1)) {
    return `${formatTimeRange(range)} ${formatWeekday(range.startAt)}`;
  }
  return [range.startAt, range.endAt]
    .map(timestamp => `${formatTime(timestamp)} ${formatWeekday(timestamp)}`)
    .join(' – ');
}

/** Returns the daily average of share and, if it has one, its change. style is 'short' or 'long'. */
export function formatTrend({ dailyAverageMs, changeMs }, style) {
  const format = style === 'short' ? formatShortDuration : formatDuration;
  const average = t(`summary.trend.${style}.average`, {
    duration: format(dailyAverageMs),
  });
  if (changeMs === null) {
    return average;
  }
  const differenceMs = Math.abs(changeMs);
  const direction = changeMs > 0 ? 'increase' : 'decrease';
  const change = t(
    `summary.trend.${style}.${
      differenceMs < MINUTE_MS ? 'unchanged' : direction
    }`,
    { duration: format(differenceMs) },
  );
  return t(`summary.trend.${style}.both`, { average, change });
}

/** "52%" */
export function formatPercent(percent) {
  return `${percent}%`;
}

/** The text equivalent of a day's ring: each of its segments, in order. */
export function formatDayChart(day, getActivity) {
  const segmentTexts = day.segments.map(
    segment =>
      `${getActivity(segment.entry.activityId).name} ${formatTimeRange(
        segment,
      )}`,
  );
  const total = t('running.stripLabel', {
    duration: formatDuration(day.durationMs),
  });
  return `${total}: ${segmentTexts.join(', ')}`;
}

/** The text equivalent of a day's column. */
export function formatDayTotal(day, now) {
  return t(day.durationMs > 0 ? 'summary.dayTotal' : 'summary.emptyDayTotal', {
    date: formatLongDate(day.startAt, now),
    duration: formatDuration(day.durationMs),
  });
}
