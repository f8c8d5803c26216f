import { showErrorToast, showToast } from '../../components/toasts';
import { useServices } from '../../context/ServicesContext';
import { formatChange } from '../../localization/formatChange';
import { t } from '../../localization/i18n';
import { useActivityLookup } from '../../hooks/coreQueries';

/** Returns showChangeToast(change), which confirms a change to entries and offers to undo it. */
export function useChangeToast() {
  const services = useServices();
  const getActivity = useActivityLookup();

  return change =>
    showToast(formatChange(change, getActivity), {
      label: t('common.undo'),
      onPress: () =>
        services.entries
          .undoChange(change)
          .then(() => showToast(t('changes.undone')), showErrorToast),
    });
}
