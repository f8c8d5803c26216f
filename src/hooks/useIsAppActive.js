import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False while the app is in the background. iOS's brief 'inactive' state counts as active. */
export function useIsAppActive() {
  const [isActive, setIsActive] = useState(
    AppState.currentState !== 'background',
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsActive(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  return isActive;
}
