import { Platform } from 'react-native';
import { nativeDocumentPicker } from '../fakes/nativeModules/nativeDocumentPicker';
import { files } from '../fakes/nativeModules/nativeFileSystem';
import { documentPicker } from '../../src/platform/documentPicker';
import { fileSystem } from '../../src/platform/fileSystem';

const CANCELLATION = Object.assign(new Error('cancelled'), {
  code: 'OPERATION_CANCELED',
});

describe('pickFile', () => {
  beforeEach(() => {
    nativeDocumentPicker.pick.mockResolvedValue([
      {
        uri: 'content://downloads/7',
        name: 'sao lưu.json',
        type: 'application/octet-stream',
      },
    ]);
    nativeDocumentPicker.keepLocalCopy.mockImplementation(async options => {
      const { fileName } = options.files[0];
      files.set(`/cache/random directory/${fileName}`, Buffer.from('{}'));
      return [
        {
          status: 'success',
          localUri: `file:///cache/random%20directory/${fileName}`,
        },
      ];
    });
  });

  test('returns a readable local copy and the original name', async () => {
    const { uri, name } = await documentPicker.pickFile();

    expect(name).toBe('sao lưu.json');
    expect(await fileSystem.readTextFile(uri)).toBe('{}');
  });

  test('refuses a file over 100 MB without copying it', async () => {
    nativeDocumentPicker.pick.mockResolvedValue([
      { uri: 'content://videos/1', name: 'phim.mp4', size: 4e9 },
    ]);
    nativeDocumentPicker.keepLocalCopy.mockClear();

    await expect(documentPicker.pickFile()).rejects.toMatchObject({
      code: 'fileTooLarge',
    });

    expect(nativeDocumentPicker.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('offers files of every type', async () => {
    await documentPicker.pickFile();

    expect(nativeDocumentPicker.pick).toHaveBeenLastCalledWith(
      expect.objectContaining({
        type: [Platform.select({ android: '*/*', ios: 'public.item' })],
      }),
    );
  });

  test('leaves no copy after clearCache', async () => {
    await documentPicker.pickFile();

    await fileSystem.clearCache();

    expect(files.size).toBe(0);
  });

  test('returns null on cancellation', async () => {
    nativeDocumentPicker.pick.mockRejectedValue(CANCELLATION);

    expect(await documentPicker.pickFile()).toBeNull();
  });

  test('rejects when the picker fails', async () => {
    nativeDocumentPicker.pick.mockRejectedValue(new Error('no presenter'));

    await expect(documentPicker.pickFile()).rejects.toThrow('no presenter');
  });

  test('rejects when the copy resolves with an error status', async () => {
    nativeDocumentPicker.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No data was copied' },
    ]);

    await expect(documentPicker.pickFile()).rejects.toThrow(
      'No data was copied',
    );
  });

  test('names an empty file as the cause of a failed copy', async () => {
    nativeDocumentPicker.pick.mockResolvedValue([
      { uri: 'content://downloads/7', name: 'empty.json', size: 0 },
    ]);
    nativeDocumentPicker.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No data was copied' },
    ]);

    await expect(documentPicker.pickFile()).rejects.toMatchObject({
      code: 'fileEmpty',
    });
  });
});

describe('saveFile', () => {
  const file = {
    uri: 'file:///cache/files/log.json',
    fileName: 'log.json',
    mimeType: 'application/json',
  };
  const openSaveDialog = Platform.select({
    android: nativeDocumentPicker.saveDocument,
    ios: nativeDocumentPicker.writeDocuments,
  });

  beforeEach(() => {
    nativeDocumentPicker.saveDocument.mockResolvedValue({ uri: 'content://8' });
    nativeDocumentPicker.writeDocuments.mockResolvedValue([{ error: null }]);
  });

  test('saves a copy and returns true', async () => {
    expect(await documentPicker.saveFile(file)).toBe(true);
    expect(openSaveDialog).toHaveBeenLastCalledWith({
      sourceUris: [file.uri],
      fileName: 'log.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  test('returns false on cancellation', async () => {
    openSaveDialog.mockRejectedValue(CANCELLATION);

    expect(await documentPicker.saveFile(file)).toBe(false);
  });

  test('rejects when the write resolves with an error', async () => {
    nativeDocumentPicker.writeDocuments.mockResolvedValue([
      { error: 'ENOSPC' },
    ]);

    await expect(documentPicker.saveFile(file)).rejects.toThrow('ENOSPC');
  });
});
