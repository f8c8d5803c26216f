import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { validateFileSize } from '../domain/importFile';
import { moveToCache, toPath } from './cacheDirectory';

const LOCAL_COPY_NAME = 'import.json';

/** Returns the first document of the response, or null if the user cancelled. */
async function getSelectedDocument(responsePromise) {
  try {
    const [document] = await responsePromise;
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const documentPicker = {
  async pickFile() {
    // Android may report a JSON file as application/octet-stream.
    const document = await getSelectedDocument(pick({ type: types.allFiles }));
    if (!document) {
      return null;
    }
    // Copying a mistapped video would fill the cache. A provider may report an unknown size as 0.
    if (document.size > 0) {
      validateFileSize(document.size);
    }
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: LOCAL_COPY_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      // Android fails to copy an empty file.
      validateFileSize(document.size);
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    // The library copies to a random directory, which clearCache does not cover.
    const uri = await moveToCache(toPath(copy.localUri), LOCAL_COPY_NAME);
    return { uri, name: document.name };
  },

  /** iOS ignores fileName and mimeType, and proposes the name of the file at uri. */
  async saveFile({ uri, fileName, mimeType }) {
    const document = await getSelectedDocument(
      saveDocuments({ sourceUris: [uri], fileName, mimeType, copy: true }),
    );
    if (document?.error) {
      throw new Error(`saveDocuments failed: ${document.error}`);
    }
    return document !== null;
  },
};
