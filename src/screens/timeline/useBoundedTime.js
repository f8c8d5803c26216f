import { useState } from 'react';
import { RuleError } from '../../domain/RuleError';
import { resolveTimeInBounds } from '../../domain/pickedTime';

/**
 * Keeps picked times within bounds { minimum, maximum }, which Android's picker ignores.
 * boundsError explains the latest pick if it had to be moved.
 */
export function useBoundedTime(bounds) {
  const [boundsError, setBoundsError] = useState(null);

  function resolveTime(pickedAt, currentTime) {
    const { time, isClamped } = resolveTimeInBounds(
      pickedAt,
      currentTime,
      bounds,
    );
    setBoundsError(isClamped ? new RuleError('outsideBounds', bounds) : null);
    return time;
  }

  return {
    resolveTime,
    boundsError,
    clearBoundsError: () => setBoundsError(null),
  };
}
