import { t } from '../localization/i18n';

/** Returns the props that run onEdit(activity) on a long press and on its accessibility action. */
export function getEditOnLongPressProps(activity, onEdit) {
  if (!onEdit) {
    return {};
  }
  const editActivity = () => onEdit(activity);
  return {
    onLongPress: editActivity,
    accessibilityActions: [
      { name: 'longpress', label: t('today.editActivity') },
    ],
    onAccessibilityAction: editActivity,
  };
}
