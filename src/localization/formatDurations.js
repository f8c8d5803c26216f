import { MINUTE_MS, SECOND_MS } from '../constants/time';
import { t } from './i18n';

function formatWithUnits(durationMs, style) {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  if (totalMinutes === 0 && durationMs > 0) {
    return t(`durations.${style}.underOneMinute`);
  }
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return t(`durations.${style}.minutes`, { minutes });
  }
  return t(
    `durations.${style}.${minutes === 0 ? 'hours' : 'hoursAndMinutes'}`,
    { hours, minutes },
  );
}

/** "1 giờ 12 phút", for sentences and screen readers. */
export function formatDuration(durationMs) {
  return formatWithUnits(durationMs, 'long');
}

/** "1g 12p", for lists. */
export function formatShortDuration(durationMs) {
  return formatWithUnits(durationMs, 'short');
}

/** "01:12:08". A negative duration reads as zero. */
export function formatTimer(durationMs) {
  const totalSeconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  return [
    Math.floor(totalSeconds / 3600),
    Math.floor(totalSeconds / 60) % 60,
    totalSeconds % 60,
  ]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}
