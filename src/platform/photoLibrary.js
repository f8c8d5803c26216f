import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';

const SCOPED_STORAGE_API_LEVEL = 29;
const IOS_DENIAL_CODES = [
  'E_PHOTO_LIBRARY_AUTH_DENIED',
  'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
];

// Before scoped storage, saveAsset reports a missing permission as a generic I/O error.
async function requestStoragePermission() {
  if (
    Platform.OS !== 'android' ||
    Platform.Version >= SCOPED_STORAGE_API_LEVEL
  ) {
    return true;
  }
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
  );
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

export const photoLibrary = {
  async saveImage(uri) {
    if (!(await requestStoragePermission())) {
      return 'denied';
    }
    try {
      // An album would require full library access on iOS.
      await CameraRoll.saveAsset(uri, { type: 'photo' });
      return 'saved';
    } catch (error) {
      if (IOS_DENIAL_CODES.includes(error.code)) {
        return 'denied';
      }
      throw error;
    }
  },
};
