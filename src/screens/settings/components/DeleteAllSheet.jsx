import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ErrorMessage from '../../../components/ErrorMessage';
import Sheet from '../../../components/Sheet';
import TextField from '../../../components/TextField';
import { showErrorToast, showToast } from '../../../components/toasts';
import { useServices } from '../../../context/ServicesContext';
import { isDeleteConfirmed } from '../../../domain/deleteConfirmation';
import { useLongTask } from '../../../hooks/useLongTask';
import { t } from '../../../localization/i18n';
import SuccessMessage from './SuccessMessage';
import TaskProgress from './TaskProgress';

function showDeletionResult({ isCleanupComplete }) {
  if (isCleanupComplete) {
    showToast(t('deleteAll.done'));
  } else {
    showErrorToast(null, 'errors.cleanupFailed');
  }
}

export default function DeleteAllSheet({ onClose }) {
  const services = useServices();
  const sheetRef = useRef(null);
  const [confirmation, setConfirmation] = useState('');
  // On iOS the picker presents on the topmost controller, so it can open above this sheet.
  const save = useLongTask(services.exports.saveFile);
  const deletion = useMutation({
    mutationFn: services.deletion.deleteAll,
    onSuccess: result =>
      sheetRef.current.close(() => showDeletionResult(result)),
  });
  const isDeleting = deletion.isPending || deletion.isSuccess;

  // The footer stays above the keyboard, so it holds the field.
  const footer = (
    <>
      <TextField
        label={t('deleteAll.field')}
        value={confirmation}
        autoCapitalize="characters"
        autoComplete="off"
        spellCheck={false}
        returnKeyType="done"
        onChangeText={setConfirmation}
      />
      <ErrorMessage
        error={deletion.error}
        fallbackKey="errors.deleteAllFailed"
      />
      <Button
        label={t('deleteAll.confirm')}
        variant="danger"
        disabled={!isDeleteConfirmed(confirmation) || save.isPending}
        isBusy={isDeleting}
        onPress={() => deletion.mutate()}
      />
    </>
  );

  return (
    <Sheet
      ref={sheetRef}
      title={t('deleteAll.title')}
      footer={footer}
      isLocked={isDeleting || save.isPending}
      onClose={onClose}
    >
      <AppText tone="textMuted" className="px-1">
        {t('deleteAll.body')}
      </AppText>
      {save.isPending ? (
        <TaskProgress label={t('export.progress')} progress={save.progress} />
      ) : (
        <Button
          label={t('export.save')}
          icon={faDownload}
          variant="tonal"
          disabled={isDeleting}
          onPress={save.start}
        />
      )}
      {save.data && <SuccessMessage message={t('export.saved')} />}
      <ErrorMessage error={save.error} fallbackKey="errors.exportFailed" />
    </Sheet>
  );
}
