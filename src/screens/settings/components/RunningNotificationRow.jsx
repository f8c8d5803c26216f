import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { useState } from 'react';
import ListRow from '../../../components/ListRow';
import NotificationPermissionSheet from '../../../components/NotificationPermissionSheet';
import Toggle from '../../../components/Toggle';
import { showErrorToast } from '../../../components/toasts';
import { useServices } from '../../../context/ServicesContext';
import { t } from '../../../localization/i18n';
import RowIcon from '../../../components/RowIcon';

export default function RunningNotificationRow({ isOn }) {
  const services = useServices();
  const [isDenied, setIsDenied] = useState(false);

  function handleError(error) {
    if (error.code === 'notificationsDenied') {
      setIsDenied(true);
    } else {
      showErrorToast(error);
    }
  }

  return (
    <>
      <ListRow
        leading={<RowIcon icon={faStopwatch} />}
        title={t('settings.runningNotification')}
        caption={t('settings.runningNotificationCaption')}
        trailing={
          <Toggle
            label={t('settings.runningNotification')}
            isOn={isOn}
            onChange={isEnabled =>
              services.runningNotification
                .setEnabled(isEnabled)
                .catch(handleError)
            }
          />
        }
      />
      {isDenied && (
        <NotificationPermissionSheet onClose={() => setIsDenied(false)} />
      )}
    </>
  );
}
