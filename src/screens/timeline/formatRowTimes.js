import { getDayStart } from '../../domain/periods';
import {
  formatTime,
  formatTimeRange,
  formatTimeWithDay,
} from '../../localization/formatDates';
import { t } from '../../localization/i18n';

function formatBoundary(timestamp, dayRange) {
  const time = formatTime(timestamp);
  const dayAt = getDayStart(timestamp);
  if (dayAt === getDayStart(dayRange.startAt, -1)) {
    return t('timeline.previousDay', { time });
  }
  return dayAt === dayRange.endAt
    ? t('timeline.nextDay', { time })
    : formatTimeWithDay(timestamp, dayRange.startAt);
}

/** Returns the whole span of an entry or gap as seen from dayRange: "22:30 hôm trước – 05:45". */
export function formatRowTimes({ startAt, endAt }, dayRange) {
  if (
    endAt !== null &&
    startAt >= dayRange.startAt &&
    endAt <= dayRange.endAt
  ) {
    return formatTimeRange({ startAt, endAt });
  }
  const endText =
    endAt === null ? t('timeline.running') : formatBoundary(endAt, dayRange);
  return `${formatBoundary(startAt, dayRange)} – ${endText}`;
}
