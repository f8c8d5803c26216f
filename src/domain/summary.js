import { GROUPS } from '../constants/groups';
import { listDayRanges } from './periods';
import { rankByDuration } from './shares';
import { getComparisonRange } from './summaryPeriods';
import { clipEntries, getDisplayTotals, sumDurations } from './totals';

function sumDurationsByActivityId(segments) {
  const durations = new Map();
  for (const { entry, startAt, endAt } of segments) {
    const durationMs = durations.get(entry.activityId) ?? 0;
    durations.set(entry.activityId, durationMs + endAt - startAt);
  }
  return durations;
}

function summarizeDay(range, entries, now) {
  const segments = clipEntries(entries, range, now);
  return {
    ...range,
    segments,
    durationMs: sumDurations(segments),
    isFuture: range.startAt > now,
  };
}

function listGroupShares(activityShares) {
  const groupTotals = GROUPS.map(group => ({
    group,
    durationMs: activityShares
      .filter(share => share.activity.group === group)
      .reduce((sum, share) => sum + share.durationMs, 0),
  }));
  return rankByDuration(groupTotals.filter(total => total.durationMs > 0));
}

/** 100 is reserved for a period without unlogged time. */
function getLoggedPercent({ elapsedMs, loggedMs, unloggedMs }) {
  const percent = elapsedMs > 0 ? Math.round((100 * loggedMs) / elapsedMs) : 0;
  return unloggedMs > 0 ? Math.min(percent, 99) : percent;
}

/**
 * Summarizes period from the entries of getSummaryReadRange(period). Returns the fields of
 * getDisplayTotals, and:
 * - segments (see clipEntries), and days: { startAt, endAt, segments, durationMs, isFuture }
 * - groupShares: { group, durationMs, percent }, descending
 * - activityShares: { activityId, activity, durationMs, percent, dailyAverageMs, changeMs }, descending.
 *   changeMs is null unless period is a week and its comparison range has entries.
 */
export function summarizePeriod({ entries, period, now, getActivity }) {
  const segments = clipEntries(entries, period, now);
  const periodEntries = segments.map(segment => segment.entry);
  const days = listDayRanges(period).map(range =>
    summarizeDay(range, periodEntries, now),
  );
  const startedDayCount = days.filter(day => !day.isFuture).length;
  const previousDurations = sumDurationsByActivityId(
    period.kind === 'week'
      ? clipEntries(entries, getComparisonRange(period, now), now)
      : [],
  );
  const activityShares = rankByDuration(
    [...sumDurationsByActivityId(segments)].map(([id, durationMs]) => ({
      activityId: id,
      activity: getActivity(id),
      durationMs,
      dailyAverageMs: durationMs / startedDayCount,
      changeMs:
        previousDurations.size > 0
          ? durationMs - (previousDurations.get(id) ?? 0)
          : null,
    })),
  );
  const totals = getDisplayTotals(segments, period, now);

  return {
    period,
    now,
    isCurrent: now < period.endAt,
    isEmpty: segments.length === 0,
    ...totals,
    loggedPercent: getLoggedPercent(totals),
    dailyAverageMs: totals.loggedMs / Math.max(startedDayCount, 1),
    segments,
    days,
    activityShares,
    groupShares: listGroupShares(activityShares),
  };
}

/** Returns { share, days } of one activity in summary, or null if it has no time there. */
export function summarizeActivity(summary, activityId) {
  const share = summary.activityShares.find(
    other => other.activityId === activityId,
  );
  if (!share) {
    return null;
  }
  const days = summary.days
    .filter(day => !day.isFuture)
    .map(day => {
      const segments = day.segments.filter(
        ({ entry }) => entry.activityId === activityId,
      );
      return { ...day, segments, durationMs: sumDurations(segments) };
    });
  return { share, days };
}

/** Returns { activity, start, end } for each segment of day, in fractions of the day's length. */
export function listDaySpans(day, getActivity) {
  const dayLengthMs = day.endAt - day.startAt;
  return day.segments.map(({ entry, startAt, endAt }) => ({
    activity: getActivity(entry.activityId),
    start: (startAt - day.startAt) / dayLengthMs,
    end: (endAt - day.startAt) / dayLengthMs,
  }));
}
