import { NativeModules } from 'react-native';

// Importing this module installs the fake, so import it before the adapter.
export const nativeShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
};

NativeModules.RNShare = nativeShare;
