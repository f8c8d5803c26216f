import PermissionSheet from './PermissionSheet';
import { t } from '../localization/i18n';

export default function NotificationPermissionSheet({ onClose }) {
  return (
    <PermissionSheet
      title={t('notificationPermission.title')}
      body={t('notificationPermission.body')}
      onClose={onClose}
    />
  );
}
