import { NativeModules } from 'react-native';

// Importing this module installs the fake, so import it before the adapter.
export const nativeBootSplash = { hide: jest.fn(async () => {}) };

NativeModules.RNBootSplash = nativeBootSplash;
