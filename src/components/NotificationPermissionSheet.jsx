import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import PermissionSheet from './PermissionSheet';
import { t } from '../localization/i18n';

export default function NotificationPermissionSheet({ onClose }) {
  return (
    <PermissionSheet
      icon={faBellSlash}
      title={t('notificationPermission.title')}
      body={t('notificationPermission.body')}
      onClose={onClose}
    />
  );
}
