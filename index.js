// Must be first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import './global.css';
import { AppRegistry } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import PagerView from 'react-native-pager-view';
import { name as appName } from './app.json';
import App from './src/App';
import { databaseDriver } from './src/platform/databaseDriver';
import DateTimePicker from './src/platform/DateTimePicker';
import { deepLinks } from './src/platform/deepLinks';
import { documentPicker } from './src/platform/documentPicker';
import { fileSystem } from './src/platform/fileSystem';
import { imageCapture } from './src/platform/imageCapture';
import { notifier } from './src/platform/notifier';
import { photoLibrary } from './src/platform/photoLibrary';
import { runningNotifier } from './src/platform/runningNotifier';
import { shareSheet } from './src/platform/shareSheet';
import { splashScreen } from './src/platform/splashScreen';
import { systemSettings } from './src/platform/systemSettings';
import { systemTimeZone } from './src/platform/systemTimeZone';
import { widgetStore } from './src/platform/widgetStore';
import { createServices } from './src/services/createServices';

const platform = {
  databaseDriver,
  notifier,
  runningNotifier,
  widgetStore,
  systemTimeZone,
  fileSystem,
  documentPicker,
  shareSheet,
  photoLibrary,
  imageCapture,
  deepLinks,
  systemSettings,
  splashScreen,
  PagerView,
  LinearGradient,
  DateTimePicker,
};

// This module also runs for notification events while the app is closed.
const services = createServices(platform);
platform.runningNotifier.registerActionHandler(
  services.runningNotification.handleAction,
);

function Root() {
  return <App platform={platform} services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
