import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const TEMPORARY_DIRECTORY_NAME = 'exports';

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

/** Each file gets a directory of its own, because image views cache by URI. */
function createTemporaryUri(fileName) {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName).uri;
}

function openWriter(fileUri) {
  const file = new File(fileUri);
  file.create();
  const handle = file.open();
  return {
    append: (bytes) => handle.writeBytes(bytes),
    // Writes are unbuffered, so there is nothing to flush.
    finish: () => {},
    release: () => handle.close()
  };
}

export default {
  createTemporaryUri,
  openWriter,
  getFileInfo: (fileUri) => ({ uri: fileUri, byteCount: new File(fileUri).size }),
  // iOS gives null when it cannot tell.
  getFreeBytes: () => Paths.availableDiskSpace ?? Infinity,
  deleteFile: (fileUri) => deleteIfPresent(new File(fileUri)),
  deleteTemporaryFiles: () => deleteIfPresent(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME))
};
