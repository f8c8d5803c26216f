import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import ConfirmSheet from './ConfirmSheet';
import { usePlatform } from '../context/PlatformContext';
import { t } from '../localization/i18n';
import NotificationPermissionSheet from './NotificationPermissionSheet';

/** Explains the notice of a saved reminder if it concerns a permission, else renders nothing. */
export default function ReminderNoticeSheet({ notice, onClose }) {
  const { notifier } = usePlatform();

  if (notice === 'permissionDenied') {
    return <NotificationPermissionSheet onClose={onClose} />;
  }
  if (notice === 'inexactAlarms') {
    return (
      <ConfirmSheet
        icon={faClock}
        title={t('reminders.exactAlarmTitle')}
        body={t('reminders.exactAlarmBody')}
        confirmLabel={t('reminders.allowExactAlarms')}
        cancelLabel={t('common.later')}
        action={() => notifier.openAlarmSettings()}
        errorKey="errors.openSettingsFailed"
        onClose={onClose}
      />
    );
  }
  return null;
}
