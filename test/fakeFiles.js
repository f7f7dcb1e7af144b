import { createMemoryFiles } from '../dev/memoryFiles';

export function createFakeFiles() {
  const files = createMemoryFiles();
  return { ...files, readBytes: (fileUri) => Buffer.concat(files.getChunks(fileUri)) };
}
