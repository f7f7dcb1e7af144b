import { GifReader } from 'omggif';

const DISPOSAL_CLEAR = 2;

function clearImage(rgba, pictureWidth, { x, y, width, height }) {
  for (let row = y; row < y + height; row++) {
    const offset = 4 * (row * pictureWidth + x);
    rgba.fill(0, offset, offset + 4 * width);
  }
}

/** Decodes a GIF with omggif, which shares no code with the encoder. */
export function decodeGif(bytes) {
  const reader = new GifReader(bytes);
  const { width, height } = reader;
  const images = Array.from({ length: reader.numFrames() }, (_, index) => reader.frameInfo(index));
  const delaysMs = images.map(({ delay }) => 10 * delay);

  /** Returns the RGBA pixels that a viewer shows for image `imageIndex`. */
  function renderPicture(imageIndex) {
    const rgba = new Uint8Array(4 * width * height);
    for (let index = 0; index <= imageIndex; index++) {
      if (images[index - 1]?.disposal === DISPOSAL_CLEAR)
        clearImage(rgba, width, images[index - 1]);
      reader.decodeAndBlitFrameRGBA(index, rgba);
    }
    return rgba;
  }

  const durationMs = delaysMs.reduce((sum, delayMs) => sum + delayMs);
  return {
    width,
    height,
    images,
    delaysMs,
    durationMs,
    loopCount: reader.loopCount(),
    renderPicture
  };
}
