import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Changes the system color scheme ('light' or 'dark') until the test ends. */
export function setColorScheme(colorScheme) {
  act(() => DeviceEventEmitter.emit('appearanceChanged', { colorScheme }));
}

/** Changes AppState ('active', 'inactive' or 'background') until the test ends. */
export function setAppState(appState) {
  return act(async () =>
    DeviceEventEmitter.emit('appStateDidChange', { app_state: appState }),
  );
}
