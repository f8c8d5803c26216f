import { useState } from 'react';
import {
  getSelectedPeriod,
  normalizeSelection,
  shiftSelection,
} from '../../domain/summaryPeriods';
import { useSettings } from '../../hooks/coreQueries';

/** Returns the period that the user selected, today at first, and the functions that change it. */
export function useSelectedPeriod(now) {
  const { weekStartsOn } = useSettings();
  const [selection, setSelection] = useState({ kind: 'day', anchorAt: null });

  function updateSelection(getSelection) {
    setSelection(current =>
      normalizeSelection(getSelection(current), now, weekStartsOn),
    );
  }

  return {
    period: getSelectedPeriod(selection, now, weekStartsOn),
    selectKind: kind => updateSelection(current => ({ ...current, kind })),
    shiftPeriod: periodCount =>
      updateSelection(current => shiftSelection(current, periodCount, now)),
    selectCurrentPeriod: () =>
      updateSelection(current => ({ ...current, anchorAt: null })),
  };
}
