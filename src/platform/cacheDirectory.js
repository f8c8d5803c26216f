import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';

// Inside the internal cache, the only private location that react-native-share can expose on Android.
export const CACHE_DIRECTORY = `${CachesDirectoryPath}/files`;

const FILE_SCHEME = 'file://';

/** react-native-fs strips the scheme itself, but does not percent-decode. */
export function toPath(uri) {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

function toUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export async function deleteIfExists(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Moves sourcePath to fileName in CACHE_DIRECTORY, and returns its URI. */
export async function moveToCache(sourcePath, fileName) {
  const path = `${CACHE_DIRECTORY}/${fileName}`;
  await mkdir(CACHE_DIRECTORY);
  // iOS refuses to move onto an existing file.
  await deleteIfExists(path);
  await moveFile(sourcePath, path);
  return toUri(path);
}
