import AppText from '../../../components/AppText';
import ErrorMessage from '../../../components/ErrorMessage';
import Sheet from '../../../components/Sheet';
import { t } from '../../../localization/i18n';

export default function RefusedFileSheet({ error, onClose }) {
  return (
    <Sheet title={t('import.refusedTitle')} onClose={onClose}>
      <ErrorMessage error={error} fallbackKey="errors.fileUnreadable" />
      <AppText tone="textMuted" className="px-1">
        {t('import.refusedBody')}
      </AppText>
    </Sheet>
  );
}
