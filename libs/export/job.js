import { createFileName } from './fileInfo';
import { encodeGif } from './gif';
import { computeVideoSettings, renderVideoFrames } from './video';

/** Android counts the system's reserve as free, so a full disk does not report 0. */
const LOW_SPACE_BYTES = 200 * 2 ** 20;

const PIPELINES = {
  gif: {
    createChunks: encodeGif,
    openWriter: ({ files }, fileUri) => files.openWriter(fileUri)
  },
  mp4: {
    createChunks: renderVideoFrames,
    openWriter: ({ encoder }, fileUri, options) =>
      encoder.openWriter(fileUri, computeVideoSettings(options))
  }
};

/** Neither platform has an error code for a full disk. */
function isOutOfSpace(error, files) {
  return String(error).includes('ENOSPC') || files.getFreeBytes() < LOW_SPACE_BYTES;
}

async function writeFile(fileUri, options, { services, signal, onProgress }) {
  const { createChunks, openWriter } = PIPELINES[options.format];
  const writer = await openWriter(services, fileUri, options);
  try {
    for (const { bytes, progress } of createChunks(options)) {
      if (bytes !== null) await writer.append(bytes);
      await onProgress(progress);
      if (signal.aborted) return;
    }
    await writer.finish();
  } finally {
    await writer.release();
  }
}

/**
 * Writes an export to a temporary file, and awaits `onProgress(progress)` after each chunk. Resolves
 * to `{ status: 'done', file }`, `{ status: 'cancelled' }` once `signal` aborts, or `{ status:
 * 'failed', error }`. Only a job that is done leaves a file.
 */
export async function runExportJob(options, { services, signal, onProgress }) {
  const { files } = services;
  let fileUri = null;
  let outcome;
  try {
    fileUri = files.createTemporaryUri(createFileName(options.sign.name, options.format));
    await writeFile(fileUri, options, { services, signal, onProgress });
    if (!signal.aborted) return { status: 'done', file: files.getFileInfo(fileUri) };
    outcome = { status: 'cancelled' };
  } catch (error) {
    outcome = { status: 'failed', error: isOutOfSpace(error, files) ? 'noSpace' : 'unknown' };
  }
  if (fileUri !== null) files.deleteFile(fileUri);
  return outcome;
}
