import { ISO_WEEKDAYS } from '../domain/weekdays';
import { t } from '../localization/i18n';

export const DEFAULT_REMINDER = {
  time: '21:00',
  weekdays: ISO_WEEKDAYS,
  message: t('reminders.defaultMessage'),
  enabled: true,
};
