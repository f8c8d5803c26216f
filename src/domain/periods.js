import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfWeek } from 'date-fns/startOfWeek';
import { DAYS_PER_WEEK } from '../constants/time';

// A range is { startAt, endAt }: half-open, in UTC milliseconds.

/** Returns the start of the local day that lies dayCount days after timestamp's day. */
export function getDayStart(timestamp, dayCount = 0) {
  return startOfDay(addDays(timestamp, dayCount)).getTime();
}

export function getDayRange(timestamp) {
  return { startAt: getDayStart(timestamp), endAt: getDayStart(timestamp, 1) };
}

/** weekStartsOn is an ISO weekday: 1 for Monday, 7 for Sunday. */
export function getWeekRange(timestamp, weekStartsOn) {
  const startAt = startOfWeek(timestamp, {
    weekStartsOn: weekStartsOn % DAYS_PER_WEEK,
  }).getTime();
  return { startAt, endAt: getDayStart(startAt, DAYS_PER_WEEK) };
}

/** Returns the ranges of the local days that intersect range. */
export function listDayRanges(range) {
  const dayRanges = [];
  for (
    let day = getDayRange(range.startAt);
    day.startAt < range.endAt;
    day = getDayRange(day.endAt)
  ) {
    dayRanges.push(day);
  }
  return dayRanges;
}

/** Returns the local zone's offset at timestamp, in minutes east of UTC. */
export function getUtcOffset(timestamp) {
  return -new Date(timestamp).getTimezoneOffset();
}
