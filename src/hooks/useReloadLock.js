import { useEffect } from 'react';
import { showErrorToast } from '../components/toasts';
import { useServices } from '../context/ServicesContext';

/** Keeps a time-zone change from reloading the app while the component is mounted. */
export function useReloadLock() {
  const services = useServices();

  useEffect(() => {
    const unlockReload = services.timeZone.lockReload();
    return () => {
      unlockReload().catch(error =>
        showErrorToast(error, 'errors.timeZoneFailed'),
      );
    };
  }, [services]);
}
