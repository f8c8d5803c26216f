import { useQueryClient } from '@tanstack/react-query';
import { View } from 'react-native';
import ErrorScreen from '../components/ErrorScreen';
import { useCoreStatus } from '../hooks/coreQueries';
import { formatError } from '../localization/formatError';

/** Renders children once the database is open and the core queries are loaded. */
export default function LaunchGate({ children }) {
  const queryClient = useQueryClient();
  const { isReady, error } = useCoreStatus();

  if (error) {
    return (
      <ErrorScreen
        body={formatError(error, 'errorScreen.readBody')}
        onRetry={() => queryClient.refetchQueries()}
      />
    );
  }
  return isReady ? children : <View className="flex-1 bg-background" />;
}
