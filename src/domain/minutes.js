import { MINUTE_MS } from '../constants/time';

export function floorToMinute(timestamp) {
  return Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
}

export function ceilToMinute(timestamp) {
  return Math.ceil(timestamp / MINUTE_MS) * MINUTE_MS;
}

export function isSameMinute(first, second) {
  return floorToMinute(first) === floorToMinute(second);
}

/**
 * Returns the duration to show beside a range's clock times, which drop their seconds:
 * 05:09:10–05:23:50 reads "05:09 – 05:23, 14p".
 */
export function getClockDuration({ startAt, endAt }) {
  return isSameMinute(startAt, endAt)
    ? endAt - startAt
    : floorToMinute(endAt) - floorToMinute(startAt);
}
