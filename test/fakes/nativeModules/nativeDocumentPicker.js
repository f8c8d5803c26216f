import { NativeModules } from 'react-native';

// Importing this module installs the fake, so import it before the adapter.
export const nativeDocumentPicker = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocument: jest.fn(),
  writeDocuments: jest.fn(),
};

NativeModules.RNDocumentPicker = nativeDocumentPicker;
