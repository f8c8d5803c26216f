import { createDatabaseDriver } from './databaseDriver';
import DateTimePicker from './DateTimePicker';
import { deepLinks } from './deepLinks';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { imageCapture } from './imageCapture';
import LinearGradient from './LinearGradient';
import { createNotifier } from './notifier';
import PagerView from './PagerView';
import { photoLibrary } from './photoLibrary';
import { runningNotifier } from './runningNotifier';
import { shareSheet } from './shareSheet';
import { splashScreen } from './splashScreen';
import { systemSettings } from './systemSettings';
import { systemTimeZone } from './systemTimeZone';
import { widgetStore } from './widgetStore';

export function createPlatform({ isPersistent }) {
  return {
    databaseDriver: createDatabaseDriver({ isPersistent }),
    deepLinks,
    documentPicker,
    fileSystem,
    imageCapture,
    notifier: createNotifier(),
    photoLibrary,
    runningNotifier,
    shareSheet,
    splashScreen,
    systemSettings,
    systemTimeZone,
    widgetStore,
    DateTimePicker,
    LinearGradient,
    PagerView,
  };
}
