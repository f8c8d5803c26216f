import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 300;

/** True for 300 ms after value changes: the second tap of a double tap must not hit the control that moved in. */
export function useIsJustChanged(value) {
  const [settledValue, setSettledValue] = useState(value);

  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledValue(value), DOUBLE_TAP_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);

  return value !== settledValue;
}
