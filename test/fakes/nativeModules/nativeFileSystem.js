import path from 'node:path';
import { NativeModules } from 'react-native';

// Importing this module installs the fake, so import it before the adapter.

/** The bytes of each file, by path. */
export const files = new Map();
const directories = new Set();

const isAtOrUnder = (filePath, directory) =>
  `${filePath}/`.startsWith(`${directory}/`);

function getBytes(filePath) {
  if (!files.has(filePath)) {
    throw new Error(`ENOENT: ${filePath}`);
  }
  return files.get(filePath);
}

function setBytes(filePath, bytes) {
  if (!directories.has(path.dirname(filePath))) {
    throw new Error(`ENOENT: ${path.dirname(filePath)}`);
  }
  files.set(filePath, bytes);
}

export const nativeFileSystem = {
  getConstants: () => ({ CachesDirectoryPath: '/cache' }),
  exists: async filePath => files.has(filePath) || directories.has(filePath),
  mkdir: async directory => directories.add(directory),
  stat: async filePath => ({ size: getBytes(filePath).length }),
  readFile: async filePath => getBytes(filePath).toString('base64'),
  writeFile: jest.fn(async (filePath, base64) =>
    setBytes(filePath, Buffer.from(base64, 'base64')),
  ),
  appendFile: jest.fn(async (filePath, base64) =>
    setBytes(
      filePath,
      Buffer.concat([getBytes(filePath), Buffer.from(base64, 'base64')]),
    ),
  ),

  /** Refuses to overwrite, as iOS does. */
  async moveFile(sourcePath, destinationPath) {
    if (files.has(destinationPath)) {
      throw new Error(`EEXIST: ${destinationPath}`);
    }
    setBytes(destinationPath, getBytes(sourcePath));
    files.delete(sourcePath);
  },

  async unlink(targetPath) {
    if (!directories.delete(targetPath)) {
      getBytes(targetPath);
    }
    [...files.keys()]
      .filter(filePath => isAtOrUnder(filePath, targetPath))
      .forEach(filePath => files.delete(filePath));
  },
};

NativeModules.ReactNativeFs = nativeFileSystem;

beforeEach(() => {
  files.clear();
  directories.clear();
});
