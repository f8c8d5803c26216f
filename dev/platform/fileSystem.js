import {
  addCacheFile,
  deleteAllCacheFiles,
  deleteCacheFile,
  getCacheFile,
} from './fileCache';

export const fileSystem = {
  writeCacheFile: async (fileName, text) =>
    addCacheFile(new File([text], fileName)),
  // The phone rejects invalid UTF-8 and keeps a byte order mark; File.text() does neither.
  readTextFile: async uri =>
    new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(
      await getCacheFile(uri).arrayBuffer(),
    ),
  getFileSize: async uri => getCacheFile(uri).size,
  deleteFile: async uri => deleteCacheFile(uri),
  clearCache: async () => deleteAllCacheFiles(),
};
