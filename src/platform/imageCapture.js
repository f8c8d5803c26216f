import { captureRef } from 'react-native-view-shot';
import { moveToCache, toPath } from './cacheDirectory';

export const imageCapture = {
  /** width and height are in pixels. */
  async capturePng(viewRef, { width, height, fileName }) {
    const location = await captureRef(viewRef, {
      format: 'png',
      width,
      height,
      sizeUnit: 'px',
    });
    // iOS returns a path. Android returns a URI, possibly in the external cache.
    const path = location.startsWith('file://') ? toPath(location) : location;
    return moveToCache(path, fileName);
  },
};
