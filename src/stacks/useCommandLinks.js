import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showErrorToast } from '../components/toasts';
import { usePlatform } from '../context/PlatformContext';
import { useServices } from '../context/ServicesContext';
import { RuleError } from '../domain/RuleError';
import { parseCommandLink } from '../domain/commandLinks';

/** Runs the command of each link that opens the app, and shows Today. */
export function useCommandLinks(runCommand) {
  const { deepLinks } = usePlatform();
  const services = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    function showToday() {
      // A link that launches the app arrives before the navigator is ready, and Today is its first screen.
      const routeName = navigation.isReady()
        ? navigation.getCurrentRoute().name
        : null;
      if (routeName === null || routeName === 'Onboarding') {
        services.settings.completeOnboarding().catch(showErrorToast);
      } else {
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
      }
    }

    function handleLink(url) {
      const command = parseCommandLink(url);
      if (command) {
        runCommand(command);
        showToday();
      } else {
        showErrorToast(new RuleError('invalidLink'));
      }
    }

    return deepLinks.subscribe(handleLink, error =>
      showErrorToast(error, 'errors.linkFailed'),
    );
  }, [deepLinks, navigation, runCommand, services]);
}
