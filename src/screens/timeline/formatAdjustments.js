import { formatTimeWithDay } from '../../localization/formatDates';
import { t } from '../../localization/i18n';

function formatAdjustment({ conflict, ranges }, referenceAt, getActivity) {
  const { name } = getActivity(conflict.activityId);
  const [{ startAt, endAt }] = ranges;
  if (ranges.length === 2) {
    return t('overlap.insert', { name });
  }
  return startAt === conflict.startAt
    ? t('overlap.endEarlier', {
        name,
        time: formatTimeWithDay(endAt, referenceAt),
      })
    : t('overlap.startLater', {
        name,
        time: formatTimeWithDay(startAt, referenceAt),
      });
}

/** Says exactly what resolving an overlap will do. Takes the params of an overlap error. */
export function formatAdjustments({ adjustments, referenceAt }, getActivity) {
  const text = t('overlap.action', {
    adjustments: adjustments
      .map(adjustment => formatAdjustment(adjustment, referenceAt, getActivity))
      .join(', '),
  });
  return text[0].toUpperCase() + text.slice(1);
}
