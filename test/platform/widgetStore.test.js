import { NativeModules } from 'react-native';
import { widgetStore } from '../../src/platform/widgetStore';

const SNAPSHOT = {
  runningName: null,
  runningStartAt: null,
  suggestions: [{ activityId: 'meeting', name: 'Họp', icon: '💬' }],
  writtenAt: 1799900000000,
};

test('passes the snapshot to the native module as JSON', async () => {
  const writeWidgetSnapshot = jest.fn().mockResolvedValue(null);
  NativeModules.NhipNgayModule = { writeWidgetSnapshot };

  await widgetStore.writeSnapshot(SNAPSHOT);

  const [[json]] = writeWidgetSnapshot.mock.calls;
  expect(JSON.parse(json)).toEqual(SNAPSHOT);
});

test('rejects when the native write fails', async () => {
  const error = new Error('No space left on device');
  NativeModules.NhipNgayModule = {
    writeWidgetSnapshot: jest.fn().mockRejectedValue(error),
  };

  await expect(widgetStore.writeSnapshot(SNAPSHOT)).rejects.toBe(error);
});
