import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

/** Returns the query of the entries that intersect the range. A screen out of view reads nothing. */
export function useEntriesInRange({ startAt, endAt }) {
  const services = useServices();
  return useQuery({
    queryKey: ['entries', startAt, endAt],
    queryFn: () => services.entries.listInRange({ startAt, endAt }),
    meta: { tableNames: ['entries'] },
    subscribed: useIsFocused(),
  });
}
