import { useEffect, useReducer } from 'react';
import { HOUR_MS } from '../constants/time';
import { useIsAppActive } from './useIsAppActive';

/** True until deadline (a timestamp), at which the component renders again. */
export function useIsBefore(deadline) {
  const [renderCount, renderAgain] = useReducer(count => count + 1, 0);
  const isAppActive = useIsAppActive();
  const isBefore = Date.now() < deadline;

  useEffect(() => {
    if (!isBefore || !isAppActive) {
      return undefined;
    }
    // setTimeout overflows above 24 days, which a clock set backwards can produce.
    const timeoutId = setTimeout(
      renderAgain,
      Math.min(deadline - Date.now(), HOUR_MS),
    );
    return () => clearTimeout(timeoutId);
  }, [deadline, isBefore, isAppActive, renderCount]);

  return isBefore;
}
