const BYTES_PER_ENCODED_FRAME = 1000;

/** Records each video in `videos`, and rejects a frame of the wrong size as the native module does. */
export function createFakeEncoder(files) {
  const videos = [];

  async function openWriter(fileUri, settings) {
    const fileWriter = files.openWriter(fileUri);
    const video = { ...settings, frameCount: 0, isFinished: false, isReleased: false };
    videos.push(video);
    return {
      async append(rgbaBytes) {
        const expectedLength = settings.width * settings.height * 4;
        if (rgbaBytes.length !== expectedLength) {
          throw new Error(`rgbaBytes has ${rgbaBytes.length} bytes, expected ${expectedLength}`);
        }
        await fileWriter.append(new Uint8Array(BYTES_PER_ENCODED_FRAME));
        video.frameCount++;
      },
      async finish() {
        video.isFinished = true;
      },
      async release() {
        video.isReleased = true;
      }
    };
  }

  return { isAvailable: true, openWriter, videos };
}
