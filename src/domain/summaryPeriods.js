import { addDays } from 'date-fns/addDays';
import { DAYS_PER_WEEK } from '../constants/time';
import { getDayRange, getDayStart, getWeekRange } from './periods';

// A period is a range with a kind, 'day' or 'week'.
// A selection is { kind, anchorAt }: the period that contains anchorAt, or, with null, the current one.

export function getSelectedPeriod({ kind, anchorAt }, now, weekStartsOn) {
  const timestamp = Math.min(anchorAt ?? now, now);
  const range =
    kind === 'week'
      ? getWeekRange(timestamp, weekStartsOn)
      : getDayRange(timestamp);
  return { kind, ...range };
}

/** Returns selection without its anchor if it selects the current period, so that it follows midnight. */
export function normalizeSelection(selection, now, weekStartsOn) {
  const { endAt } = getSelectedPeriod(selection, now, weekStartsOn);
  return now < endAt ? { ...selection, anchorAt: null } : selection;
}

export function shiftSelection({ kind, anchorAt }, periodCount, now) {
  const dayCount = periodCount * (kind === 'week' ? DAYS_PER_WEEK : 1);
  return {
    kind,
    anchorAt: getDayStart(Math.min(anchorAt ?? now, now), dayCount),
  };
}

/** Returns the week before week, up to the same weekday and clock time as now while week is unfinished. */
export function getComparisonRange(week, now) {
  return {
    startAt: getDayStart(week.startAt, -DAYS_PER_WEEK),
    endAt:
      now < week.endAt ? addDays(now, -DAYS_PER_WEEK).getTime() : week.startAt,
  };
}

/** Returns the range whose entries summarizePeriod needs. */
export function getSummaryReadRange({ kind, startAt, endAt }) {
  return {
    startAt: kind === 'week' ? getDayStart(startAt, -DAYS_PER_WEEK) : startAt,
    endAt,
  };
}
