import {
  files,
  nativeFileSystem,
} from '../fakes/nativeModules/nativeFileSystem';
import { fileSystem } from '../../src/platform/fileSystem';

function writeText(fileName, text) {
  return fileSystem.writeCacheFile(fileName, appendText => appendText(text));
}

test('joins the appended parts in order', async () => {
  const uri = await fileSystem.writeCacheFile('log.json', async appendText => {
    await appendText('Phở ');
    await appendText('🍜');
  });

  expect(await fileSystem.readTextFile(uri)).toBe('Phở 🍜');
});

test('discards the partial file that a killed process left', async () => {
  files.set('/cache/files/log.json.partial', Buffer.from('{"entr'));

  const uri = await writeText('log.json', '{}');

  expect(await fileSystem.readTextFile(uri)).toBe('{}');
});

test('writes UTF-8 to the internal cache and returns a file URI', async () => {
  const uri = await writeText('log.json', 'Phở 🍜');

  expect(uri).toBe('file:///cache/files/log.json');
  expect([...files]).toEqual([
    ['/cache/files/log.json', Buffer.from('Phở 🍜')],
  ]);
});

test('replaces a file of the same name', async () => {
  await writeText('log.json', 'old');

  const uri = await writeText('log.json', 'new');

  expect(await fileSystem.readTextFile(uri)).toBe('new');
});

test('leaves no partial file when the write fails', async () => {
  nativeFileSystem.appendFile.mockImplementationOnce(async filePath => {
    files.set(filePath, Buffer.from('{"entr'));
    throw new Error('ENOSPC');
  });

  await expect(writeText('log.json', '{"entries":[]}')).rejects.toThrow(
    'ENOSPC',
  );

  expect(files.size).toBe(0);
});

test('reads a file whose name needs percent-encoding', async () => {
  const uri = await writeText('nhịp 100% #1.json', 'text');

  expect(uri).toBe('file:///cache/files/nh%E1%BB%8Bp%20100%25%20%231.json');
  expect(await fileSystem.readTextFile(uri)).toBe('text');
});

test('keeps a byte order mark for the parser to drop', async () => {
  files.set('/log.json', Buffer.from([0xef, 0xbb, 0xbf, 0x7b, 0x7d]));

  expect(await fileSystem.readTextFile('file:///log.json')).toBe('\uFEFF{}');
});

test('decodes the bytes of a UTF-16 mark as replacement characters', async () => {
  files.set('/log.json', Buffer.from('\uFEFF{}', 'utf16le'));

  expect(await fileSystem.readTextFile('file:///log.json')).toMatch(/^\uFFFD/);
});

test('returns the size in bytes', async () => {
  const uri = await writeText('log.json', 'Phở');

  expect(await fileSystem.getFileSize(uri)).toBe(5);
});

test('deletes a file', async () => {
  const uri = await writeText('log.json', 'text');

  await fileSystem.deleteFile(uri);

  expect(files.size).toBe(0);
});

test("clears the app's cache files and no others", async () => {
  files.set('/cache/system.db', Buffer.from(''));
  await writeText('log.json', 'text');

  await fileSystem.clearCache();

  expect([...files.keys()]).toEqual(['/cache/system.db']);
});

test('clears a cache that was never written', async () => {
  await expect(fileSystem.clearCache()).resolves.toBeUndefined();
});
