import { useRef, useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import ErrorMessage from '../../../components/ErrorMessage';
import ListCard from '../../../components/ListCard';
import Sheet from '../../../components/Sheet';
import { useServices } from '../../../context/ServicesContext';
import { useLongTask } from '../../../hooks/useLongTask';
import { formatCount } from '../../../localization/formatCount';
import { t } from '../../../localization/i18n';
import FileSummary from './FileSummary';
import ImportResult from './ImportResult';
import RadioRow from './RadioRow';
import TaskProgress from './TaskProgress';

const MODES = ['merge', 'replace'];

/** Shows what a validated file holds, imports it in the chosen mode, and shows the result. */
export default function ImportSheet({ name, file, localEntryCount, onClose }) {
  const services = useServices();
  const sheetRef = useRef(null);
  const [mode, setMode] = useState('merge');
  const task = useLongTask(onProgress =>
    services.imports.importFile({ file, mode }, onProgress),
  );

  function renderFooter() {
    if (task.isPending) {
      return (
        <TaskProgress label={t('import.writing')} progress={task.progress} />
      );
    }
    if (task.isSuccess) {
      return (
        <Button
          label={t('import.done')}
          onPress={() => sheetRef.current.close()}
        />
      );
    }
    return (
      <>
        <ErrorMessage error={task.error} />
        <Button
          label={t(`import.${mode}`)}
          variant={mode === 'replace' ? 'danger' : 'primary'}
          onPress={task.start}
        />
      </>
    );
  }

  return (
    <Sheet
      ref={sheetRef}
      title={t('import.title')}
      subtitle={name}
      footer={renderFooter()}
      isLocked={task.isPending}
      onClose={onClose}
    >
      {task.isSuccess ? (
        <ImportResult {...task.data} />
      ) : (
        <>
          <FileSummary file={file} />
          <View role="radiogroup">
            <ListCard>
              {MODES.map(option => (
                <RadioRow
                  key={option}
                  title={t(`import.${option}`)}
                  caption={t(`import.${option}Caption`, {
                    entryCount: formatCount(localEntryCount),
                  })}
                  isSelected={option === mode}
                  disabled={task.isPending}
                  onPress={() => setMode(option)}
                />
              ))}
            </ListCard>
          </View>
        </>
      )}
    </Sheet>
  );
}
