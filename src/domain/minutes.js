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

export function clamp(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}
