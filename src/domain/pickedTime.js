import { set } from 'date-fns/set';
import { floorToMinute, isSameMinute } from './minutes';
import { clamp } from './numbers';
import { listDayRanges } from './periods';

/** Returns the date of dateSource at the hour and minute of timeSource, with second 0. */
export function combineDateAndTime(dateSource, timeSource) {
  const time = new Date(timeSource);
  return set(dateSource, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  }).getTime();
}

/** Returns originalTime (or null) if pickedTime lies in its minute, so that it keeps its milliseconds. */
export function keepUnchangedTime(pickedTime, originalTime) {
  return originalTime !== null && isSameMinute(pickedTime, originalTime)
    ? originalTime
    : pickedTime;
}

/**
 * Finds the hour and minute of pickedTime in [minimum, maximum], which may span several days,
 * as near to currentTime as possible. Returns { time, isClamped }.
 */
export function resolveTimeInBounds(
  pickedTime,
  currentTime,
  { minimum, maximum },
) {
  const [best] = listDayRanges({ startAt: minimum, endAt: maximum + 1 })
    .map(day => {
      const candidate = combineDateAndTime(day.startAt, pickedTime);
      const time = clamp(candidate, minimum, maximum);
      return { time, clampDistance: Math.abs(floorToMinute(time) - candidate) };
    })
    .sort(
      (a, b) =>
        a.clampDistance - b.clampDistance ||
        Math.abs(a.time - currentTime) - Math.abs(b.time - currentTime),
    );
  return { time: best.time, isClamped: best.clampDistance > 0 };
}
