import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faFileExport } from '@fortawesome/free-solid-svg-icons/faFileExport';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import RowIcon from '../../../components/RowIcon';
import Section from '../../../components/Section';
import { showErrorToast, showToast } from '../../../components/toasts';
import { useServices } from '../../../context/ServicesContext';
import { useLongTask } from '../../../hooks/useLongTask';
import { t } from '../../../localization/i18n';
import DeleteAllSheet from './DeleteAllSheet';
import ImportSheet from './ImportSheet';
import RefusedFileSheet from './RefusedFileSheet';
import TaskRow from './TaskRow';

function showExportError(error) {
  showErrorToast(error, 'errors.exportFailed');
}

export default function DataSection() {
  const services = useServices();
  const [isDeleting, setIsDeleting] = useState(false);
  // A share shows no confirmation: the share sheet does not tell whether the file was delivered.
  const share = useLongTask(services.exports.shareFile, {
    onError: showExportError,
  });
  const save = useLongTask(services.exports.saveFile, {
    onSuccess: isSaved => isSaved && showToast(t('export.saved')),
    onError: showExportError,
  });
  const pick = useLongTask(services.imports.pickFile);
  const isBusy = share.isPending || save.isPending || pick.isPending;

  return (
    <Section label={t('settings.data')}>
      <ListCard>
        <TaskRow
          icon={faFileExport}
          title={t('export.share')}
          progressLabel={t('export.progress')}
          task={share}
          disabled={isBusy}
        />
        <TaskRow
          icon={faDownload}
          title={t('export.save')}
          progressLabel={t('export.progress')}
          task={save}
          disabled={isBusy}
        />
        <TaskRow
          icon={faFileImport}
          title={t('import.title')}
          progressLabel={t('import.reading')}
          task={pick}
          disabled={isBusy}
        />
        <ListRow
          leading={<RowIcon icon={faTrashCan} tone="danger" />}
          title={t('deleteAll.title')}
          tone={isBusy ? 'textMuted' : 'danger'}
          hasChevron={false}
          disabled={isBusy}
          onPress={() => setIsDeleting(true)}
        />
      </ListCard>
      {pick.data && <ImportSheet {...pick.data} onClose={pick.reset} />}
      {pick.error && (
        <RefusedFileSheet
          error={pick.error}
          onPickAgain={pick.start}
          onClose={pick.reset}
        />
      )}
      {isDeleting && <DeleteAllSheet onClose={() => setIsDeleting(false)} />}
    </Section>
  );
}
