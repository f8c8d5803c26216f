import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/** Stands in for the content of a query that has no data: its error, or its loading state. */
export default function QueryFallback({ query }) {
  return query.isError ? (
    <ErrorState onRetry={() => query.refetch()} />
  ) : (
    <LoadingState />
  );
}
