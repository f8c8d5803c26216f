import { usePlatform } from '../../../context/PlatformContext';
import { useServices } from '../../../context/ServicesContext';
import { useNotificationStatusQuery } from '../../../hooks/reminderQueries';
import { t } from '../../../localization/i18n';
import PermissionWarning from './PermissionWarning';
import WarningWithAction from './WarningWithAction';

/** Explains why an enabled one of reminders would not arrive, or would arrive late. */
export default function ReminderWarning({ reminders }) {
  const { notifier } = usePlatform();
  const services = useServices();
  const { data: status, refetch } = useNotificationStatusQuery();
  const unscheduledTimes = reminders
    .filter(({ id, enabled }) => enabled && status?.unscheduledIds.includes(id))
    .map(({ time }) => time);

  return (
    <PermissionWarning blockedMessage={t('reminders.blocked')}>
      {unscheduledTimes.length > 0 && (
        <WarningWithAction
          message={t('reminders.unscheduled', {
            times: unscheduledTimes.join(', '),
          })}
          actionLabel={t('common.retry')}
          action={() => services.reminders.reconcile().finally(refetch)}
          errorKey="errors.reconcileFailed"
        />
      )}
      {status?.canScheduleExactAlarms === false && (
        <WarningWithAction
          message={t('reminders.inexact')}
          actionLabel={t('reminders.allowExactAlarms')}
          action={() => notifier.openAlarmSettings()}
        />
      )}
    </PermissionWarning>
  );
}
