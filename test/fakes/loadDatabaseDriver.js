/**
 * Returns the production driver above nativeModule. sqlite-storage keeps its open
 * databases in module state, so each call loads its own copy, as a launch does.
 */
export function loadDatabaseDriver(nativeModule) {
  // sqlite-storage captures setImmediate on load. React Native implements it as a
  // microtask; Node's would cost an event loop turn per statement, and a fake one would never run.
  const originalSetImmediate = global.setImmediate;
  global.setImmediate = callback => Promise.resolve().then(callback);
  let databaseDriver;
  try {
    jest.isolateModules(() => {
      // The preset's NativeModules mock is shared with isolated registries, so replace it whole.
      Object.defineProperty(require('react-native'), 'NativeModules', {
        value: { SQLite: nativeModule },
      });
      ({ databaseDriver } = require('../../src/platform/databaseDriver'));
    });
  } finally {
    global.setImmediate = originalSetImmediate;
  }
  return databaseDriver;
}
