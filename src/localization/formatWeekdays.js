import { DAYS_PER_WEEK } from '../constants/time';
import { t } from './i18n';

/** "Hằng ngày", "T2 – T6" or "T2, T4", for sorted ISO weekdays. length is 'short' or 'long'. */
export function formatWeekdays(weekdays, length = 'short') {
  if (weekdays.length === DAYS_PER_WEEK) {
    return t('reminders.daily');
  }
  const names = weekdays.map(weekday => t(`weekdays.${length}.${weekday}`));
  const isRange =
    weekdays.length > 2 &&
    weekdays.at(-1) - weekdays[0] === weekdays.length - 1;
  return isRange ? `${names[0]} – ${names.at(-1)}` : names.join(', ');
}
