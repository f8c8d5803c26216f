import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import ConfirmSheet from '../../../components/ConfirmSheet';
import { showErrorToast } from '../../../components/toasts';
import { useServices } from '../../../context/ServicesContext';
import { t } from '../../../localization/i18n';

/** Archive, restore and delete, as far as activity allows them. */
export default function ActivityRemoval({
  activity,
  onSetArchived,
  onDeleted,
}) {
  const services = useServices();
  const [openSheet, setOpenSheet] = useState(null);
  const { id, name, archived, isPreset } = activity;
  const closeSheet = () => setOpenSheet(null);

  function askToDelete() {
    services.activities.hasEntries(id).then(
      hasEntries => setOpenSheet(hasEntries ? 'archive' : 'delete'),
      error => showErrorToast(error, 'errors.readFailed'),
    );
  }

  if (isPreset && !archived) {
    return (
      <AppText variant="caption" tone="textMuted" className="px-1">
        {t('activities.presetNotice')}
      </AppText>
    );
  }
  return (
    <View>
      <ButtonRow>
        <Button
          label={archived ? t('activities.restore') : t('activities.archive')}
          icon={archived ? faRotateLeft : faBoxArchive}
          variant="tonal"
          onPress={() => onSetArchived(!archived)}
        />
        {!isPreset && (
          <Button
            label={t('common.delete')}
            icon={faTrashCan}
            variant="dangerTonal"
            onPress={askToDelete}
          />
        )}
      </ButtonRow>
      {openSheet === 'archive' && (
        <ConfirmSheet
          title={t('activities.deleteBlockedTitle')}
          body={t('activities.deleteBlockedBody', { name })}
          confirmLabel={t('activities.archiveConfirm')}
          onConfirmed={() => onSetArchived(true)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('activities.deleteTitle')}
          body={t('activities.deleteBody', { name })}
          confirmLabel={t('activities.deleteConfirm')}
          confirmVariant="danger"
          action={() => services.activities.remove(id)}
          onConfirmed={onDeleted}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
