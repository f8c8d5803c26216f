const CACHE_URI = 'file:///cache/';

export function createFakeFileSystem() {
  /** The text of each file, by URI. */
  const files = new Map();

  function getFileText(uri) {
    if (!files.has(uri)) {
      throw new Error(`ENOENT: no such file: ${uri}`);
    }
    return files.get(uri);
  }

  return {
    files,
    writeCacheFile: jest.fn(async (fileName, writeContent) => {
      const uri = CACHE_URI + encodeURIComponent(fileName);
      const parts = [];
      await writeContent(async text => parts.push(text));
      files.set(uri, parts.join(''));
      return uri;
    }),
    readTextFile: jest.fn(async uri => getFileText(uri)),
    getFileSize: jest.fn(async uri => Buffer.byteLength(getFileText(uri))),
    deleteFile: jest.fn(async uri => {
      getFileText(uri);
      files.delete(uri);
    }),
    clearCache: jest.fn(async () => files.clear()),
  };
}
