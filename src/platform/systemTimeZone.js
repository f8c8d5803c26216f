import { NativeModules } from 'react-native';

export const systemTimeZone = {
  /** Resolves to the system's current offset in minutes east of UTC. Hermes caches the offset of Date. */
  getUtcOffsetMinutes() {
    return NativeModules.NhipNgayModule.getUtcOffsetMinutes();
  },

  /** Restarts the JavaScript runtime, also in release builds, where DevSettings.reload does nothing. */
  reloadRuntime() {
    return NativeModules.NhipNgayModule.reloadRuntime();
  },
};
