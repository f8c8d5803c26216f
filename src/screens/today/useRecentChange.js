import { showErrorToast } from '../../components/toasts';
import { MINUTE_MS } from '../../constants/time';
import { useServices } from '../../context/ServicesContext';
import { useActivityLookup, useLatest } from '../../hooks/coreQueries';
import { useIsBefore } from '../../hooks/useIsBefore';
import { formatChange } from '../../localization/formatChange';

const UNDO_OFFER_MS = 2 * MINUTE_MS;
const MESSAGE_VISIBLE_MS = 4000;

/** Returns { message, isMessageNew, undo } for two minutes after a change to entries, else null. */
export function useRecentChange() {
  const services = useServices();
  const getActivity = useActivityLookup();
  const { change } = useLatest();
  const changedAt = change?.changedAt ?? 0;
  const message = change && formatChange(change, getActivity);
  const isRecent = useIsBefore(changedAt + UNDO_OFFER_MS);
  const isMessageNew = useIsBefore(
    message ? changedAt + MESSAGE_VISIBLE_MS : 0,
  );

  if (!change || !isRecent) {
    return null;
  }
  return {
    message,
    isMessageNew,
    undo: () => services.entries.undoChange(change).catch(showErrorToast),
  };
}
