const filesByUri = new Map();

/** Returns the URI that identifies file (a File) across the platform interface. */
export function addCacheFile(file) {
  const uri = URL.createObjectURL(file);
  filesByUri.set(uri, file);
  return uri;
}

export function getCacheFile(uri) {
  if (!filesByUri.has(uri)) {
    throw new Error(`No cached file has the URI ${uri}`);
  }
  return filesByUri.get(uri);
}

export function deleteCacheFile(uri) {
  filesByUri.delete(uri);
  URL.revokeObjectURL(uri);
}

export function deleteAllCacheFiles() {
  [...filesByUri.keys()].forEach(deleteCacheFile);
}

export function downloadCacheFile(uri, fileName = getCacheFile(uri).name) {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}
