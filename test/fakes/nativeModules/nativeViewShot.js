import { NativeModules } from 'react-native';

// Importing this module installs the fake, so import it before the adapter.
export const nativeViewShot = { captureRef: jest.fn() };

NativeModules.RNViewShot = nativeViewShot;
