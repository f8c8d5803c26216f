import { HOURS_PER_DAY, HOUR_MS } from '../constants/time';
import { isStartable } from './activities';

const HISTORY_DURATION_MS = 28 * HOURS_PER_DAY * HOUR_MS;
const DEFAULT_HOUR_SCORE = 0.5;

/** Returns the range of start times that suggestions count. It includes now. */
export function getHistoryRange(now) {
  return { startAt: now - HISTORY_DURATION_MS, endAt: now + 1 };
}

/** Returns a Map from activityId to the 24 counts of its starts in each local hour. */
export function countStartsByHour(starts) {
  const startCounts = new Map();
  for (const { activityId, startAt } of starts) {
    if (!startCounts.has(activityId)) {
      startCounts.set(activityId, new Array(HOURS_PER_DAY).fill(0));
    }
    startCounts.get(activityId)[new Date(startAt).getHours()] += 1;
  }
  return startCounts;
}

function getScore(activity, hourCounts, hour) {
  const defaultScore = activity.defaultHours.includes(hour)
    ? DEFAULT_HOUR_SCORE
    : 0;
  if (!hourCounts) {
    return defaultScore;
  }
  const nextHour = (hour + 1) % HOURS_PER_DAY;
  return (
    hourCounts.at(hour - 1) +
    hourCounts[hour] +
    hourCounts[nextHour] +
    defaultScore
  );
}

/** Returns the count best activities for hour (0–23). */
export function getSuggestions({
  activities,
  startCounts,
  hour,
  runningActivityId,
  count = 3,
}) {
  return activities
    .filter(
      activity => isStartable(activity) && activity.id !== runningActivityId,
    )
    .map(activity => ({
      activity,
      score: getScore(activity, startCounts.get(activity.id), hour),
    }))
    .sort(
      (a, b) =>
        b.score - a.score || a.activity.sortOrder - b.activity.sortOrder,
    )
    .slice(0, count)
    .map(({ activity }) => activity);
}
