import { BufferTarget, Mp4OutputFormat, Output, VideoSample, VideoSampleSource } from 'mediabunny';

/** The Encoder interface on WebCodecs. */
export function createBrowserEncoder(files) {
  async function openWriter(fileUri, { width, height, fps, bitRate }) {
    const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
    const source = new VideoSampleSource({ codec: 'avc', bitrate: bitRate });
    output.addVideoTrack(source, { frameRate: fps });
    await output.start();
    let frameCount = 0;

    return {
      async append(rgbaBytes) {
        const sample = new VideoSample(rgbaBytes, {
          format: 'RGBX',
          codedWidth: width,
          codedHeight: height,
          timestamp: frameCount++ / fps,
          duration: 1 / fps
        });
        await source.add(sample);
        sample.close();
      },
      async finish() {
        await output.finalize();
        await files.openWriter(fileUri).append(new Uint8Array(output.target.buffer));
      },
      async release() {
        if (output.state === 'started') await output.cancel();
      }
    };
  }

  return { isAvailable: 'VideoEncoder' in window, openWriter };
}
