import ConfirmSheet from '../../../components/ConfirmSheet';
import ErrorMessage from '../../../components/ErrorMessage';
import { t } from '../../../localization/i18n';

export default function RefusedFileSheet({ error, onPickAgain, onClose }) {
  return (
    <ConfirmSheet
      title={t('import.refusedTitle')}
      body={t('import.refusedBody')}
      confirmLabel={t('import.pickAgain')}
      cancelLabel={t('common.later')}
      onConfirmed={onPickAgain}
      onClose={onClose}
    >
      <ErrorMessage error={error} fallbackKey="errors.fileUnreadable" />
    </ConfirmSheet>
  );
}
