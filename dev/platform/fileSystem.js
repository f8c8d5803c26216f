import {
  addCacheFile,
  deleteAllCacheFiles,
  deleteCacheFile,
  getCacheFile,
} from './fileCache';

export const fileSystem = {
  async writeCacheFile(fileName, writeContent) {
    const parts = [];
    await writeContent(async text => parts.push(text));
    return addCacheFile(new File(parts, fileName));
  },
  // The phone keeps a byte order mark, which File.text() drops.
  readTextFile: async uri =>
    new TextDecoder('utf-8', { ignoreBOM: true }).decode(
      await getCacheFile(uri).arrayBuffer(),
    ),
  getFileSize: async uri => getCacheFile(uri).size,
  deleteFile: async uri => deleteCacheFile(uri),
  clearCache: async () => deleteAllCacheFiles(),
};
