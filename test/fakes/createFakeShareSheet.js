export function createFakeShareSheet(fileSystem) {
  /** Every { uri, mimeType, text } shared. */
  const sharedFiles = [];
  return {
    sharedFiles,
    shareFile: jest.fn(async ({ uri, mimeType }) => {
      sharedFiles.push({ uri, mimeType, text: fileSystem.files.get(uri) });
    }),
  };
}
