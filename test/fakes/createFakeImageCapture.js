export function createFakeImageCapture(fileSystem) {
  return {
    capturePng: jest.fn(async (viewRef, { width, height, fileName }) => {
      if (!viewRef.current) {
        throw new Error('viewRef is not attached to a view');
      }
      const uri = `file:///cache/${encodeURIComponent(fileName)}`;
      fileSystem.files.set(uri, `PNG ${width}x${height}`);
      return uri;
    }),
  };
}
