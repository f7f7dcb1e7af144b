import { MIME_TYPES } from '../../constants/export';
import { createMemoryFiles } from '../memoryFiles';

/** Gives a finished file a blob URL, which the page can show and download. */
export function createBrowserFiles() {
  const files = createMemoryFiles();
  const fileUrisByBlobUrl = new Map();

  return {
    ...files,
    getFileInfo(fileUri) {
      const type = MIME_TYPES[fileUri.split('.').pop()];
      const blob = new Blob(files.getChunks(fileUri), { type });
      const blobUrl = URL.createObjectURL(blob);
      fileUrisByBlobUrl.set(blobUrl, fileUri);
      return { uri: blobUrl, byteCount: blob.size };
    },
    deleteFile(uri) {
      URL.revokeObjectURL(uri);
      files.deleteFile(fileUrisByBlobUrl.get(uri) ?? uri);
    }
  };
}
