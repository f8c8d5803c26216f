// Weekdays are ISO: Monday is 1 and Sunday is 7.
export const MONDAY = 1;
const SUNDAY = 7;

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const WEEK_STARTS = [MONDAY, SUNDAY];

/** Returns the ISO weekdays, beginning with weekStartsOn. */
export function listWeekdays(weekStartsOn) {
  const index = ISO_WEEKDAYS.indexOf(weekStartsOn);
  return [...ISO_WEEKDAYS.slice(index), ...ISO_WEEKDAYS.slice(0, index)];
}
