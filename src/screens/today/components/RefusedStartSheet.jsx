import { useNavigation } from '@react-navigation/native';
import ConfirmSheet from '../../../components/ConfirmSheet';
import ErrorMessage from '../../../components/ErrorMessage';
import { t } from '../../../localization/i18n';

/** Explains a start that conflict, a finished entry that ends in the future, refuses. */
export default function RefusedStartSheet({ conflict, error, onClose }) {
  const navigation = useNavigation();

  return (
    <ConfirmSheet
      title={t('clock.refusedTitle')}
      body={t('clock.refusedBody')}
      confirmLabel={t('clock.openEntry')}
      cancelLabel={t('common.later')}
      onConfirmed={() =>
        navigation.navigate('EntryEdit', { entryId: conflict.id })
      }
      onClose={onClose}
    >
      <ErrorMessage error={error} />
    </ConfirmSheet>
  );
}
