import {
  appendFile,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  CACHE_DIRECTORY,
  deleteIfExists,
  moveToCache,
  toPath,
} from './cacheDirectory';

export const fileSystem = {
  /**
   * Awaits writeContent(appendText), and returns the file's URI. The library encodes text in
   * JavaScript, so a large file is appended in parts. It is written under a temporary name, so
   * that fileName never holds a partial file.
   */
  async writeCacheFile(fileName, writeContent) {
    const partialPath = `${CACHE_DIRECTORY}/${fileName}.partial`;
    await mkdir(CACHE_DIRECTORY);
    try {
      await writeFile(partialPath, '');
      await writeContent(text => appendFile(partialPath, text));
      return await moveToCache(partialPath, fileName);
    } finally {
      await deleteIfExists(partialPath);
    }
  },

  /** Decodes as UTF-8. A byte order mark stays in the text, and invalid bytes become U+FFFD. */
  readTextFile(uri) {
    return readFile(toPath(uri));
  },

  async getFileSize(uri) {
    const { size } = await stat(toPath(uri));
    return size;
  },

  deleteFile(uri) {
    return unlink(toPath(uri));
  },

  clearCache() {
    return deleteIfExists(CACHE_DIRECTORY);
  },
};
