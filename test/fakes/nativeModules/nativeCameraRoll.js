import { NativeModules } from 'react-native';

// Importing this module installs the fake, so import it before the adapter.
export const nativeCameraRoll = {
  addListener() {},
  removeListeners() {},
  saveToCameraRoll: jest.fn(),
};

NativeModules.RNCCameraRoll = nativeCameraRoll;
