import { useRef } from 'react';
import Sheet from '../../../components/Sheet';
import { t } from '../../../localization/i18n';
import ActivityPicker from './ActivityPicker';

export default function ActivityPickerSheet({
  startAt,
  selectedId,
  onSelect,
  onClose,
}) {
  const sheetRef = useRef(null);

  function handleSelect(activity) {
    onSelect(activity);
    sheetRef.current.close();
  }

  return (
    <Sheet
      ref={sheetRef}
      title={t('entry.chooseActivity')}
      isTall
      onClose={onClose}
    >
      <ActivityPicker
        startAt={startAt}
        selectedId={selectedId}
        onSelect={handleSelect}
      />
    </Sheet>
  );
}
