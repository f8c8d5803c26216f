import { NativeModules } from 'react-native';
import { systemTimeZone } from '../../src/platform/systemTimeZone';

beforeEach(() => {
  NativeModules.NhipNgayModule = {
    getUtcOffsetMinutes: jest.fn().mockResolvedValue(420),
    reloadRuntime: jest.fn().mockResolvedValue(null),
  };
});

test('reads the offset from the system on every call', async () => {
  const firstOffset = await systemTimeZone.getUtcOffsetMinutes();
  NativeModules.NhipNgayModule.getUtcOffsetMinutes.mockResolvedValue(-300);
  const secondOffset = await systemTimeZone.getUtcOffsetMinutes();

  expect([firstOffset, secondOffset]).toEqual([420, -300]);
});

test('reloads the runtime through the native module', async () => {
  await systemTimeZone.reloadRuntime();

  expect(NativeModules.NhipNgayModule.reloadRuntime).toHaveBeenCalledTimes(1);
});
