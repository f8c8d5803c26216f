import { formatError } from '../localization/formatError';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/** Stands in for the content of a query that has no data: its error, or its loading state. */
export default function QueryFallback({ query }) {
  if (!query.isError) {
    return <LoadingState />;
  }
  return (
    <ErrorState
      body={formatError(query.error, 'errorScreen.readBody')}
      onRetry={() => query.refetch()}
    />
  );
}
