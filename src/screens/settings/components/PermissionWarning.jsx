import { usePlatform } from '../../../context/PlatformContext';
import { useNotificationStatusQuery } from '../../../hooks/reminderQueries';
import { t } from '../../../localization/i18n';
import WarningWithAction from './WarningWithAction';

/** Shows blockedMessage without the notification permission, and children with it. */
export default function PermissionWarning({
  channelId,
  blockedMessage,
  children = null,
}) {
  const { systemSettings } = usePlatform();
  const query = useNotificationStatusQuery(channelId);

  if (query.isError) {
    return (
      <WarningWithAction
        message={t('settings.statusUnknown')}
        actionLabel={t('common.retry')}
        action={query.refetch}
      />
    );
  }
  if (query.data?.isGranted === false) {
    return (
      <WarningWithAction
        message={blockedMessage}
        actionLabel={t('common.openSettings')}
        action={() => systemSettings.openAppSettings()}
      />
    );
  }
  return children;
}
