const LOCAL_COPY_URI = 'file:///cache/import.json';

export function createFakeDocumentPicker(fileSystem) {
  const documentPicker = {
    /** The { name, text } that the user picks; null cancels. */
    fileToPick: null,
    isSaveCancelled: false,
    /** Every { fileName, mimeType, text } saved. */
    savedFiles: [],

    pickFile: jest.fn(async () => {
      const { fileToPick } = documentPicker;
      if (!fileToPick) {
        return null;
      }
      fileSystem.files.set(LOCAL_COPY_URI, fileToPick.text);
      return { uri: LOCAL_COPY_URI, name: fileToPick.name };
    }),

    saveFile: jest.fn(async ({ uri, fileName, mimeType }) => {
      if (documentPicker.isSaveCancelled) {
        return false;
      }
      const text = fileSystem.files.get(uri);
      documentPicker.savedFiles.push({ fileName, mimeType, text });
      return true;
    }),
  };
  return documentPicker;
}
