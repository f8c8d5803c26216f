import { useCallback, useEffect, useState } from 'react';
import { showErrorToast } from '../components/toasts';
import { CommandContext } from '../context/CommandContext';
import { useServices } from '../context/ServicesContext';
import ClockBeforeStartSheet from '../screens/today/components/ClockBeforeStartSheet';
import EndTimeSheet from '../screens/today/components/EndTimeSheet';
import RefusedStartSheet from '../screens/today/components/RefusedStartSheet';
import { useCommandLinks } from './useCommandLinks';

// The refusals, by error code, that need an answer from the user.
const REFUSAL_SHEETS = {
  clockBeforeStart: ClockBeforeStartSheet,
  forgottenTimer: EndTimeSheet,
  overlap: RefusedStartSheet,
};

/** Gives tiles, links and notification actions one way to run a command and to explain a refusal. */
export default function CommandProvider({ children }) {
  const services = useServices();
  const [refusal, setRefusal] = useState(null);

  const handleError = useCallback(error => {
    if (REFUSAL_SHEETS[error.code]) {
      setRefusal(error);
    } else {
      showErrorToast(error);
    }
  }, []);
  const runCommand = useCallback(
    command => services.logging.runCommand(command).catch(handleError),
    [services, handleError],
  );

  useCommandLinks(runCommand);
  useEffect(
    () => services.runningNotification.subscribeToFailures(handleError),
    [services, handleError],
  );

  const RefusalSheet = REFUSAL_SHEETS[refusal?.code];
  return (
    <CommandContext value={runCommand}>
      {children}
      {refusal && (
        <RefusalSheet
          {...refusal.params}
          error={refusal}
          onClose={() => setRefusal(null)}
        />
      )}
    </CommandContext>
  );
}
