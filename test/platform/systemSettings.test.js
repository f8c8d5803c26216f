import { Linking } from 'react-native';
import { systemSettings } from '../../src/platform/systemSettings';

test("opens the app's page in the system settings", async () => {
  await systemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
