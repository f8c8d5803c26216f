import { useQueries, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { LIGHT_COLORS } from '../constants/theme';
import { useServices } from '../context/ServicesContext';
import { findRunningEntry } from '../domain/entries';

// These load before the first screen and stay loaded, so their hooks return data directly.
const CORE_QUERIES = {
  settings: {
    tableNames: ['settings'],
    read: services => services.settings.get(),
  },
  deviceState: {
    tableNames: ['deviceState'],
    read: services => services.settings.getDeviceState(),
  },
  activities: {
    tableNames: ['activities'],
    read: services => services.activities.list(),
  },
  latest: {
    tableNames: ['entries', 'activities'],
    read: services => services.entries.getLatest(),
  },
  startCounts: {
    tableNames: ['entries'],
    read: services => services.suggestions.getStartCounts(),
  },
};

// After an import or delete all, cached entries and activities are refreshed a moment apart.
const MISSING_ACTIVITY = {
  id: '',
  name: '',
  group: 'life',
  icon: '',
  color: LIGHT_COLORS.border,
};

function getQueryOptions(name, services) {
  const { tableNames, read } = CORE_QUERIES[name];
  return {
    queryKey: [name],
    queryFn: () => read(services),
    meta: { tableNames },
  };
}

function useCoreData(name) {
  return useQuery(getQueryOptions(name, useServices())).data;
}

function combineStatuses(queries) {
  const pendingQueries = queries.filter(query => query.data === undefined);
  return {
    isReady: pendingQueries.length === 0,
    error: pendingQueries.find(query => query.error)?.error ?? null,
  };
}

/** Loads the core queries. Returns { isReady, error }. */
export function useCoreStatus() {
  const services = useServices();
  return useQueries({
    queries: Object.keys(CORE_QUERIES).map(name =>
      getQueryOptions(name, services),
    ),
    combine: combineStatuses,
  });
}

export function useSettings() {
  return useCoreData('settings');
}

export function useDeviceState() {
  return useCoreData('deviceState');
}

/** Returns every activity, by sortOrder. */
export function useActivities() {
  return useCoreData('activities');
}

/** Returns getActivity(id). */
export function useActivityLookup() {
  const activities = useActivities();
  return useMemo(() => {
    const activitiesById = new Map(
      activities.map(activity => [activity.id, activity]),
    );
    return id => activitiesById.get(id) ?? MISSING_ACTIVITY;
  }, [activities]);
}

/** Returns { entries, change }: the last two entries, and the change that can be undone or null. */
export function useLatest() {
  return useCoreData('latest');
}

export function useRunningEntry() {
  return findRunningEntry(useLatest().entries);
}

export function useStartCounts() {
  return useCoreData('startCounts');
}
