import { HOURS_PER_DAY } from '../constants/time';
import { getSuggestions } from './suggestions';

const WIDGET_SUGGESTION_COUNT = 2;

/** Returns all that the widgets draw. startCounts is the Map of countStartsByHour; runningEntry may be null. */
export function buildWidgetSnapshot({
  runningEntry,
  activities,
  startCounts,
  now,
}) {
  const runningActivityId = runningEntry?.activityId;
  const suggestionsByHour = Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
    getSuggestions({
      activities,
      startCounts,
      hour,
      runningActivityId,
      count: WIDGET_SUGGESTION_COUNT,
    }).map(({ id, name, icon }) => ({ activityId: id, name, icon })),
  );
  return {
    runningName:
      activities.find(({ id }) => id === runningActivityId)?.name ?? null,
    runningStartAt: runningEntry?.startAt ?? null,
    suggestions: suggestionsByHour[new Date(now).getHours()],
    suggestionsByHour,
    writtenAt: now,
  };
}
