import { PixelRatio, Platform } from 'react-native';
import { files } from '../fakes/nativeModules/nativeFileSystem';
import { nativeViewShot } from '../fakes/nativeModules/nativeViewShot';
import { imageCapture } from '../../src/platform/imageCapture';

// The test renderer has no native views, and the library accepts a view tag in a ref.
const VIEW_REF = { current: 42 };
const OPTIONS = { width: 1080, height: 1920, fileName: 'recap.png' };

beforeEach(() => {
  nativeViewShot.captureRef.mockImplementation(async () => {
    files.set('/external cache/capture.png', Buffer.from('PNG'));
    return Platform.select({
      android: 'file:///external%20cache/capture.png',
      ios: '/external cache/capture.png',
    });
  });
});

test('captures a PNG of the given size in pixels', async () => {
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;

  await imageCapture.capturePng(VIEW_REF, OPTIONS);

  expect(nativeViewShot.captureRef).toHaveBeenLastCalledWith(
    42,
    expect.objectContaining({
      format: 'png',
      width: 1080 / pixelsPerUnit,
      height: 1920 / pixelsPerUnit,
    }),
  );
});

test('moves the image to the internal cache', async () => {
  const uri = await imageCapture.capturePng(VIEW_REF, OPTIONS);

  expect(uri).toBe('file:///cache/files/recap.png');
  expect([...files.keys()]).toEqual(['/cache/files/recap.png']);
});

test('rejects when the capture fails', async () => {
  nativeViewShot.captureRef.mockRejectedValue(new Error('empty view'));

  await expect(imageCapture.capturePng(VIEW_REF, OPTIONS)).rejects.toThrow(
    'empty view',
  );
});
