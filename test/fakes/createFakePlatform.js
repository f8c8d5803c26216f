import { createFakeDeepLinks } from './createFakeDeepLinks';
import { createFakeDocumentPicker } from './createFakeDocumentPicker';
import { createFakeFileSystem } from './createFakeFileSystem';
import { createFakeImageCapture } from './createFakeImageCapture';
import { createFakeNotifier } from './createFakeNotifier';
import { createFakePhotoLibrary } from './createFakePhotoLibrary';
import { createFakeRunningNotifier } from './createFakeRunningNotifier';
import { createFakeShareSheet } from './createFakeShareSheet';
import { createFakeSqlite } from './createFakeSqlite';
import { createFakeSystemTimeZone } from './createFakeSystemTimeZone';
import { createFakeWidgetStore } from './createFakeWidgetStore';
import FakeDateTimePicker from './FakeDateTimePicker';
import FakeLinearGradient from './FakeLinearGradient';
import FakePagerView from './FakePagerView';
import { loadDatabaseDriver } from './loadDatabaseDriver';

/**
 * Returns a platform object that shares no state with any other. Its database is empty,
 * or a copy of databaseBytes, and `sqlite` controls it. The adapters' asynchronous methods
 * are jest.fn: mockRejectedValueOnce injects a failure.
 */
export function createFakePlatform({ databaseBytes } = {}) {
  const sqlite = createFakeSqlite({ databaseBytes });
  const fileSystem = createFakeFileSystem();
  const runningNotifier = createFakeRunningNotifier();
  return {
    sqlite,
    databaseDriver: {
      open: () => loadDatabaseDriver(sqlite.nativeModule).open(),
    },
    notifier: createFakeNotifier(runningNotifier),
    runningNotifier,
    widgetStore: createFakeWidgetStore(),
    systemTimeZone: createFakeSystemTimeZone(),
    fileSystem,
    documentPicker: createFakeDocumentPicker(fileSystem),
    shareSheet: createFakeShareSheet(fileSystem),
    photoLibrary: createFakePhotoLibrary(),
    imageCapture: createFakeImageCapture(fileSystem),
    deepLinks: createFakeDeepLinks(),
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
    splashScreen: { hide: jest.fn(async () => {}) },
    PagerView: FakePagerView,
    LinearGradient: FakeLinearGradient,
    DateTimePicker: FakeDateTimePicker,
  };
}
