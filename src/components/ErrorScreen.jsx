import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { usePlatform } from '../context/PlatformContext';
import ErrorState from './ErrorState';

/** Replaces the whole app when it cannot start or render. Takes ErrorState's props. */
export default function ErrorScreen(errorStateProps) {
  const { splashScreen } = usePlatform();

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <ScrollView
      className="flex-1 bg-background"
      contentContainerClassName="grow justify-center px-4 py-16"
    >
      <ErrorState {...errorStateProps} />
    </ScrollView>
  );
}
