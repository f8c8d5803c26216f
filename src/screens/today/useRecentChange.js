import { showErrorToast } from '../../components/toasts';
import { MINUTE_MS } from '../../constants/time';
import { useServices } from '../../context/ServicesContext';
import { useActivityLookup, useLatest } from '../../hooks/coreQueries';
import { useIsBefore } from '../../hooks/useIsBefore';
import { formatChange } from '../../localization/formatChange';

const UNDO_OFFER_MS = 2 * MINUTE_MS;
// Corrections made on other screens are confirmed by a toast.
const LOGGING_KINDS = [
  'start',
  'switch',
  'stop',
  'discardShort',
  'roundUp',
  'replace',
  'lateStart',
];

/** Returns { message, changedAt, undo } for two minutes after a start, switch or stop, else null. */
export function useRecentChange() {
  const services = useServices();
  const getActivity = useActivityLookup();
  const { change } = useLatest();
  const isRecent = useIsBefore(
    LOGGING_KINDS.includes(change?.kind) ? change.changedAt + UNDO_OFFER_MS : 0,
  );

  if (!isRecent) {
    return null;
  }
  return {
    message: formatChange(change, getActivity),
    changedAt: change.changedAt,
    undo: () => services.entries.undoChange(change).catch(showErrorToast),
  };
}
