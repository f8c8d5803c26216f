import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../constants/time';
import { useServices } from '../context/ServicesContext';
import { useIsAppActive } from './useIsAppActive';

/**
 * Returns the current time, updated at each multiple of intervalMs after originAt, after each
 * write to entries, and when the screen comes back into view. No timer runs while it is out of view.
 */
export function useNow(intervalMs = MINUTE_MS, originAt = 0) {
  const services = useServices();
  const isAppActive = useIsAppActive();
  const isVisible = useIsFocused() && isAppActive;
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    let timeoutId;
    function updateNow() {
      const currentTime = Date.now();
      const tickCount = Math.floor((currentTime - originAt) / intervalMs);
      clearTimeout(timeoutId);
      timeoutId = setTimeout(
        updateNow,
        originAt + (tickCount + 1) * intervalMs - currentTime,
      );
      setNow(currentTime);
    }
    updateNow();
    const unsubscribe = services.subscribeToCommits(({ tableNames }) => {
      if (tableNames.includes('entries')) {
        updateNow();
      }
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [isVisible, intervalMs, originAt, services]);

  return now;
}
