export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const HOURS_PER_DAY = 24;
export const DAYS_PER_WEEK = 7;

/** The hours that a day's straight axis labels. */
export const AXIS_HOURS = [0, 6, 12, 18, 24];
