import {
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { showErrorToast } from '../components/toasts';
import { useServices } from './ServicesContext';

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      // A query without data shows its own error state; one with old data would look current.
      onError(error, query) {
        if (query.state.data !== undefined) {
          showErrorToast(error, 'errors.readFailed');
        }
      },
    }),
  });
}

/** Caches reads, and refreshes each query when a table in its meta.tableNames changes. */
export default function QueryProvider({ children }) {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      services.subscribeToCommits(({ tableNames }) => {
        queryClient.invalidateQueries({
          predicate: query =>
            query.state.status === 'error' ||
            query.meta?.tableNames.some(name => tableNames.includes(name)),
        });
      }),
    [services, queryClient],
  );

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
