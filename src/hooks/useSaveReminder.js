import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '../components/toasts';
import { useServices } from '../context/ServicesContext';

/**
 * Returns the mutation of services.reminders.save. It reports a failed schedule in a toast;
 * ReminderNoticeSheet explains the other notices.
 */
export function useSaveReminder({ onSuccess, onError } = {}) {
  return useMutation({
    mutationFn: useServices().reminders.save,
    onSuccess(result) {
      if (result.notice === 'scheduleFailed') {
        showErrorToast(null, 'errors.scheduleFailed');
      }
      onSuccess?.(result);
    },
    onError,
  });
}
