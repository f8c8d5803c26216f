import { getISODay } from 'date-fns/getISODay';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';
import { getDayStart } from '../domain/periods';
import { t } from './i18n';

/** "08:05" */
export function formatTime(timestamp) {
  return lightFormat(timestamp, 'HH:mm');
}

/** "09:30". An end at the midnight after startAt reads "24:00". */
export function formatEndTime({ startAt, endAt }) {
  return endAt === getDayStart(startAt, 1) ? '24:00' : formatTime(endAt);
}

/** "08:05 – 09:30" */
export function formatTimeRange(range) {
  return `${formatTime(range.startAt)} – ${formatEndTime(range)}`;
}

/** "Thứ Năm" */
export function formatWeekday(timestamp) {
  return t(`weekdays.long.${getISODay(timestamp)}`);
}

/** "T5" */
export function formatShortWeekday(timestamp) {
  return t(`weekdays.short.${getISODay(timestamp)}`);
}

/** "14/1", or "14/1/2026" outside the year of now. */
export function formatNumericDate(timestamp, now) {
  return lightFormat(
    timestamp,
    isSameYear(timestamp, now) ? 'd/M' : 'd/M/yyyy',
  );
}

/** "14 tháng 1", or "14 tháng 1, 2026" outside the year of now. */
export function formatDayAndMonth(timestamp, now) {
  const date = new Date(timestamp);
  return t(
    isSameYear(date, now) ? 'dates.dayAndMonth' : 'dates.dayMonthAndYear',
    {
      day: date.getDate(),
      month: date.getMonth() + 1,
      year: date.getFullYear(),
    },
  );
}

/** "Thứ Năm, 14 tháng 1" */
export function formatLongDate(timestamp, now) {
  return `${formatWeekday(timestamp)}, ${formatDayAndMonth(timestamp, now)}`;
}

/** "Thứ Năm, 14/1" */
export function formatShortDate(timestamp, now) {
  return `${formatWeekday(timestamp)}, ${formatNumericDate(timestamp, now)}`;
}

/** "08:05", or "22:30 ngày 13/1" outside the day of referenceAt. */
export function formatTimeWithDay(timestamp, referenceAt) {
  const time = formatTime(timestamp);
  return isSameDay(timestamp, referenceAt)
    ? time
    : t('dates.timeOnDate', {
        time,
        date: formatNumericDate(timestamp, referenceAt),
      });
}

/** "Tháng 1", or "1/2026" outside the year of now. */
export function formatMonth(timestamp, now) {
  return isSameYear(timestamp, now)
    ? t('dates.month', { month: new Date(timestamp).getMonth() + 1 })
    : lightFormat(timestamp, 'M/yyyy');
}
