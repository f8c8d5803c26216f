import { PermissionsAndroid, Platform } from 'react-native';
import { nativeCameraRoll } from '../fakes/nativeModules/nativeCameraRoll';
import { describePlatform } from '../setup/describePlatform';
import { photoLibrary } from '../../src/platform/photoLibrary';

const URI = 'file:///cache/files/recap.png';

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function rejectSave(code) {
  nativeCameraRoll.saveToCameraRoll.mockRejectedValue(
    Object.assign(new Error(code), { code }),
  );
}

beforeEach(() => {
  setApiLevel(29);
  jest.spyOn(PermissionsAndroid, 'request').mockReset();
  nativeCameraRoll.saveToCameraRoll.mockReset().mockResolvedValue({});
});

test('saves a photo without an album or a storage permission', async () => {
  expect(await photoLibrary.saveImage(URI)).toBe('saved');
  expect(nativeCameraRoll.saveToCameraRoll).toHaveBeenCalledWith(URI, {
    type: 'photo',
    album: '',
  });
  expect(PermissionsAndroid.request).not.toHaveBeenCalled();
});

test('rejects when the save fails', async () => {
  rejectSave('E_UNABLE_TO_SAVE');

  await expect(photoLibrary.saveImage(URI)).rejects.toThrow('E_UNABLE_TO_SAVE');
});

describePlatform('ios', () => {
  test.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
    'returns denied for %s',
    async code => {
      rejectSave(code);

      expect(await photoLibrary.saveImage(URI)).toBe('denied');
    },
  );
});

describePlatform('android', () => {
  test('requests the storage permission on API 28', async () => {
    setApiLevel(28);
    PermissionsAndroid.request.mockResolvedValue('granted');

    expect(await photoLibrary.saveImage(URI)).toBe('saved');
    expect(PermissionsAndroid.request).toHaveBeenCalledWith(
      'android.permission.WRITE_EXTERNAL_STORAGE',
    );
  });

  test.each(['denied', 'never_ask_again'])(
    'saves nothing when the permission result is %s',
    async result => {
      setApiLevel(28);
      PermissionsAndroid.request.mockResolvedValue(result);

      expect(await photoLibrary.saveImage(URI)).toBe('denied');
      expect(nativeCameraRoll.saveToCameraRoll).not.toHaveBeenCalled();
    },
  );
});
