/** The files service in memory, with controls for a full, failing or slow disk. */
export function createMemoryFiles() {
  const chunksByUri = new Map();
  let fileCount = 0;
  let freeBytes = Infinity;
  let writeError = null;
  let pause = null;

  async function appendBytes(fileUri, bytes) {
    if (pause && pause.remainingWriteCount-- <= 0) await pause.resumed;
    if (writeError) throw writeError;
    if (bytes.length > freeBytes)
      throw new Error(`Cannot write ${bytes.length} bytes to ${fileUri}`);
    freeBytes -= bytes.length;
    chunksByUri.get(fileUri).push(bytes);
  }

  return {
    createTemporaryUri: (fileName) => `file:///exports/${++fileCount}/${fileName}`,
    openWriter(fileUri) {
      chunksByUri.set(fileUri, []);
      return { append: (bytes) => appendBytes(fileUri, bytes), finish() {}, release() {} };
    },
    getFileInfo: (fileUri) => ({
      uri: fileUri,
      byteCount: chunksByUri.get(fileUri).reduce((sum, chunk) => sum + chunk.length, 0)
    }),
    getFreeBytes: () => freeBytes,
    deleteFile: (fileUri) => chunksByUri.delete(fileUri),
    deleteTemporaryFiles: () => chunksByUri.clear(),

    listUris: () => [...chunksByUri.keys()],
    getChunks: (fileUri) => chunksByUri.get(fileUri),
    setFreeBytes(byteCount) {
      freeBytes = byteCount;
    },
    setWriteError(error) {
      writeError = error;
    },
    /** Holds every write after the next `remainingWriteCount`. Returns a function that resumes. */
    pauseWrites(remainingWriteCount) {
      let resumeWrites;
      pause = { remainingWriteCount, resumed: new Promise((resolve) => (resumeWrites = resolve)) };
      return resumeWrites;
    }
  };
}
