import { useMemo } from 'react';
import { getSuggestions } from '../domain/suggestions';
import { useActivities, useRunningEntry, useStartCounts } from './coreQueries';

/** Returns the three activities suggested for the local hour of timestamp. */
export function useSuggestions(timestamp) {
  const activities = useActivities();
  const startCounts = useStartCounts();
  const runningActivityId = useRunningEntry()?.activityId;
  const hour = new Date(timestamp).getHours();
  return useMemo(
    () => getSuggestions({ activities, startCounts, hour, runningActivityId }),
    [activities, startCounts, hour, runningActivityId],
  );
}
