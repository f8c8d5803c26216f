const FILE_NAME = 'nhip-ngay.db';
const UNLOAD_COPY_KEY = 'databaseUnloadCopy';
// localStorage holds about five million characters.
const MAX_UNLOAD_COPY_BYTES = 4_000_000;

async function getFileHandle() {
  const directory = await navigator.storage.getDirectory();
  return directory.getFileHandle(FILE_NAME, { create: true });
}

/** Returns the stored database's bytes, which are empty on a fresh install. */
export async function readDatabaseFile() {
  const unloadCopy = localStorage.getItem(UNLOAD_COPY_KEY);
  if (unloadCopy !== null) {
    return Uint8Array.from(unloadCopy, character => character.charCodeAt(0));
  }
  const file = await (await getFileHandle()).getFile();
  return new Uint8Array(await file.arrayBuffer());
}

export async function writeDatabaseFile(bytes) {
  const stream = await (await getFileHandle()).createWritable();
  await stream.write(bytes);
  await stream.close();
  localStorage.removeItem(UNLOAD_COPY_KEY);
}

/** An unloading page cannot await the file system, so this write is synchronous. */
export function writeUnloadCopy(bytes) {
  if (bytes.length <= MAX_UNLOAD_COPY_BYTES) {
    const characters = Array.from(bytes, byte => String.fromCharCode(byte));
    localStorage.setItem(UNLOAD_COPY_KEY, characters.join(''));
  }
}
