import { getClockDuration } from '../domain/minutes';
import { formatDuration } from './formatDurations';
import { t } from './i18n';

// The running card itself shows the result of these.
const SILENT_KINDS = ['start', 'switch', 'lateStart'];

/** Returns the confirmation of a change to entries, or null if it needs none. */
export function formatChange({ kind, before, after }, getActivity) {
  if (SILENT_KINDS.includes(kind)) {
    return null;
  }
  const entry = kind === 'replace' ? before[0] : after[0] ?? before[0];
  return t(`changes.${kind}`, {
    name: getActivity(entry.activityId).name,
    duration: formatDuration(
      getClockDuration({ ...entry, endAt: entry.endAt ?? entry.startAt }),
    ),
  });
}
