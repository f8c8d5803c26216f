import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import { showToast } from '../../../components/toasts';
import { useServices } from '../../../context/ServicesContext';
import { t } from '../../../localization/i18n';

export default function DeleteReminderButton({ reminder, onDeleted }) {
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDeleted() {
    showToast(t('reminders.deleted'));
    onDeleted();
  }

  return (
    <>
      <Button
        label={t('reminders.delete')}
        icon={faTrashCan}
        variant="dangerTonal"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('reminders.deleteTitle')}
          body={t('reminders.deleteBody', { time: reminder.time })}
          confirmLabel={t('reminders.delete')}
          confirmVariant="danger"
          action={() => services.reminders.remove(reminder.id)}
          onConfirmed={handleDeleted}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
