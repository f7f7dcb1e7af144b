import { File, Paths } from 'expo-file-system';
import files from '../../services/files';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

async function writeTemporaryFile(...chunks) {
  const fileUri = files.createTemporaryUri('sign.gif');
  const writer = files.openWriter(fileUri);
  for (const chunk of chunks) await writer.append(Uint8Array.from(chunk));
  await writer.finish();
  await writer.release();
  return new File(fileUri);
}

test('writes chunks in order', async () => {
  const file = await writeTemporaryFile([1, 2], [3]);

  expect([...file.bytesSync()]).toEqual([1, 2, 3]);
});

test('reports the size of a file', async () => {
  const { uri } = await writeTemporaryFile([1, 2, 3]);

  expect(files.getFileInfo(uri)).toEqual({ uri, byteCount: 3 });
});

test('gives files of the same name different URIs', () => {
  expect(files.createTemporaryUri('sign.gif')).not.toBe(files.createTemporaryUri('sign.gif'));
});

test('deletes a file', async () => {
  const file = await writeTemporaryFile([1]);

  files.deleteFile(file.uri);

  expect(file.exists).toBe(false);
});

test('ignores the deletion of a file that was never written', () => {
  expect(() => files.deleteFile(files.createTemporaryUri('sign.mp4'))).not.toThrow();
});

test('deletes its temporary files and nothing else in the cache', async () => {
  const temporaryFile = await writeTemporaryFile([1]);
  const otherFile = new File(Paths.cache, 'other.txt');
  otherFile.create();

  files.deleteTemporaryFiles();

  expect([temporaryFile.exists, otherFile.exists]).toEqual([false, true]);
});
