import { usePlatform } from '../context/PlatformContext';
import { t } from '../localization/i18n';
import ConfirmSheet from './ConfirmSheet';

/** Explains a denied permission, with a link to the app's system settings. */
export default function PermissionSheet({ icon, title, body, onClose }) {
  const { systemSettings } = usePlatform();

  return (
    <ConfirmSheet
      icon={icon}
      title={title}
      body={body}
      confirmLabel={t('common.openSettings')}
      cancelLabel={t('common.later')}
      action={() => systemSettings.openAppSettings()}
      errorKey="errors.openSettingsFailed"
      onClose={onClose}
    />
  );
}
