import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import App from '../src/App';
import { createServices } from '../src/services/createServices';
import { createPlatform } from './platform/createPlatform';

const query = new URLSearchParams(window.location.search);
const platform = createPlatform({
  isPersistent: query.get('persistence') !== 'off',
});
const services = createServices(platform);

platform.runningNotifier.registerActionHandler(
  services.runningNotification.handleAction,
);

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { platform, services },
});
