import { readDeviceState } from '../deviceState';
import { downloadCacheFile } from './fileCache';

export const photoLibrary = {
  async saveImage(uri) {
    if (readDeviceState('isPhotoPermissionDenied')) {
      return 'denied';
    }
    downloadCacheFile(uri);
    return 'saved';
  },
};
