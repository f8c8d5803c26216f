export function createFakePhotoLibrary() {
  const photoLibrary = {
    isPermissionGranted: true,
    savedUris: [],

    saveImage: jest.fn(async uri => {
      if (!photoLibrary.isPermissionGranted) {
        return 'denied';
      }
      photoLibrary.savedUris.push(uri);
      return 'saved';
    }),
  };
  return photoLibrary;
}
