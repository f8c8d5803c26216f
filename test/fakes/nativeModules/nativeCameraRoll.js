import { NativeModules } from 'react-native';

const eventEmitterMethods = { addListener() {}, removeListeners() {} };

// Importing this module installs the fake, so import it before the adapter.
export const nativeCameraRoll = {
  ...eventEmitterMethods,
  saveToCameraRoll: jest.fn(),
};

NativeModules.RNCCameraRoll = nativeCameraRoll;
NativeModules.RNCCameraRollPermission = eventEmitterMethods;
