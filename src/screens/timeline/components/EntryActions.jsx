import { faScissors } from '@fortawesome/free-solid-svg-icons/faScissors';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import ConfirmSheet from '../../../components/ConfirmSheet';
import { useServices } from '../../../context/ServicesContext';
import { getSplitBounds } from '../../../domain/split';
import { useActivityLookup } from '../../../hooks/coreQueries';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../localization/i18n';
import SplitSheet from './SplitSheet';

/** Split and Delete. onChanged gets the committed change once its sheet has closed. */
export default function EntryActions({ values, draft, onError, onChanged }) {
  const services = useServices();
  const { name } = useActivityLookup()(values.activityId);
  const canSplit = getSplitBounds(values, useNow()) !== null;
  const [splitTarget, setSplitTarget] = useState(null);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  return (
    <View className="gap-2">
      <ButtonRow>
        <Button
          label={t('entry.split')}
          icon={faScissors}
          variant="tonal"
          disabled={!canSplit}
          onPress={() =>
            services.entries.prepareSplit(draft).then(setSplitTarget, onError)
          }
        />
        <Button
          label={t('common.delete')}
          icon={faTrashCan}
          variant="dangerTonal"
          onPress={() => setIsDeleteOpen(true)}
        />
      </ButtonRow>
      {!canSplit && (
        <AppText variant="caption" tone="textMuted" className="px-1">
          {t('entry.tooShortToSplit')}
        </AppText>
      )}
      {splitTarget && (
        <SplitSheet
          {...splitTarget}
          draft={draft}
          onSplit={onChanged}
          onClose={() => setSplitTarget(null)}
        />
      )}
      {isDeleteOpen && (
        <ConfirmSheet
          title={t('entry.deleteTitle')}
          body={t('entry.deleteBody', { name })}
          confirmLabel={t('entry.deleteConfirm')}
          confirmVariant="danger"
          action={() => services.entries.remove(draft.id)}
          onConfirmed={onChanged}
          onClose={() => setIsDeleteOpen(false)}
        />
      )}
    </View>
  );
}
