import { nativeShare } from '../fakes/nativeModules/nativeShare';
import { shareSheet } from '../../src/platform/shareSheet';

const FILE = { uri: 'file:///cache/files/recap.png', mimeType: 'image/png' };

test('shares the URI with an explicit type and no file names', async () => {
  nativeShare.open.mockResolvedValue({ success: true });

  await shareSheet.shareFile(FILE);

  const [options] = nativeShare.open.mock.lastCall;
  expect(options.urls ?? [options.url]).toEqual([FILE.uri]);
  expect(options.type).toBe('image/png');
  expect(options.filenames).toBeUndefined();
});

test('resolves on cancellation', async () => {
  nativeShare.open.mockResolvedValue({ success: false });

  await expect(shareSheet.shareFile(FILE)).resolves.toBeUndefined();
});

test('rejects when the share sheet fails', async () => {
  nativeShare.open.mockRejectedValue(new Error('no activity'));

  await expect(shareSheet.shareFile(FILE)).rejects.toThrow('no activity');
});
