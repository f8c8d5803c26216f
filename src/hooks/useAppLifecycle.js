import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { showErrorToast } from '../components/toasts';
import { HOUR_MS } from '../constants/time';
import { useServices } from '../context/ServicesContext';
import { useIsAppActive } from './useIsAppActive';

/** Does the work that is due when the app enters and leaves the foreground. */
export function useAppLifecycle() {
  const services = useServices();
  const queryClient = useQueryClient();
  const isActive = useIsAppActive();

  useEffect(
    () =>
      services.status.subscribeToFailures(() =>
        showErrorToast(null, 'errors.publishFailed'),
      ),
    [services],
  );

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    // The 28-day window of the suggestions moves with the clock.
    const refreshSuggestions = () =>
      queryClient.invalidateQueries({ queryKey: ['startCounts'] });
    const recordForegroundTime = () =>
      services.logging.recordForegroundTime().catch(showErrorToast);

    refreshSuggestions();
    recordForegroundTime();
    services.status.publish();
    services.timeZone
      .synchronizeZone()
      .catch(error => showErrorToast(error, 'errors.timeZoneFailed'));
    services.reminders
      .reconcile()
      .catch(error => showErrorToast(error, 'errors.reconcileFailed'))
      // The user may have changed a permission in the system settings.
      .then(() =>
        queryClient.invalidateQueries({ queryKey: ['notificationStatus'] }),
      );

    const intervalId = setInterval(refreshSuggestions, HOUR_MS);
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        recordForegroundTime();
      }
    });
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [isActive, services, queryClient]);
}
