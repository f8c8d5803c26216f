import { useDeferredValue } from 'react';

/** Returns the first visibleCount of items for the first paint, and all of them right after it. */
export function useFirstPaintItems(items, visibleCount) {
  const isPainted = useDeferredValue(true, false);
  return isPainted ? items : items.slice(0, visibleCount);
}
