// The preset replaces these with inert functions; device.js drives the real ones.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Utilities/useColorScheme');

// The real SafeAreaProvider renders no children until the native view reports its insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const { NativeModules } = require('react-native');

const eventEmitterMethods = { addListener() {}, removeListeners() {} };

NativeModules.AppState = {
  ...eventEmitterMethods,
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState() {},
};

NativeModules.Appearance = {
  ...eventEmitterMethods,
  getColorScheme: () => 'light',
  setColorScheme() {},
};
