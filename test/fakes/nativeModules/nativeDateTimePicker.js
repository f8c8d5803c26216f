import { NativeModules } from 'react-native';

// Importing this module installs the fakes, so import it before the adapter.
export const nativeDatePicker = { open: jest.fn(), dismiss: jest.fn() };
export const nativeTimePicker = { open: jest.fn(), dismiss: jest.fn() };

NativeModules.RNCDatePicker = nativeDatePicker;
NativeModules.RNCTimePicker = nativeTimePicker;
NativeModules.RNCMaterialDatePicker = {};
NativeModules.RNCMaterialTimePicker = {};
