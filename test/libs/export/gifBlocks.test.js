import { GifReader } from 'omggif';
import {
  compressStrip,
  createImageDataEncoder,
  encodeFileHeader,
  encodeFileTrailer,
  encodeImageHeader
} from '../../../libs/export/gifBlocks';

const PALETTE = Array.from({ length: 256 }, (_, level) => [level, level, level]);

/** No pair of neighbours occurs twice, so each pixel becomes one LZW code. */
function createIncompressiblePixels(length) {
  return Uint8Array.from({ length }, (_, index) => index * (2 * Math.floor(index / 256) + 1));
}

function encodeAndDecodeColumn(strips) {
  const height = strips.reduce((sum, strip) => sum + strip.length, 0);
  const encodeData = createImageDataEncoder();
  const file = Buffer.concat([
    encodeFileHeader(),
    encodeImageHeader({ left: 0, top: 0, width: 1, height }, { first: true, palette: PALETTE }),
    ...strips.map((strip, index) =>
      encodeData(
        compressStrip(strip, { width: 1, height: strip.length }),
        index === strips.length - 1
      )
    ),
    encodeFileTrailer()
  ]);
  const rgba = new Uint8Array(4 * height);
  new GifReader(file).decodeAndBlitFrameRGBA(0, rgba);
  return Buffer.from(rgba.filter((_, index) => index % 4 === 0));
}

// The code size changes after 255, 767 and 1791 codes, and the dictionary is cleared after 3839.
test.each([
  1, 2, 254, 255, 256, 766, 767, 768, 1790, 1791, 1792, 3838, 3839, 3840, 4093, 4094, 7678, 7679
])('joins strips of %i codes into one image', (codeCount) => {
  const strips = new Array(3).fill(createIncompressiblePixels(codeCount));

  expect(encodeAndDecodeColumn(strips).toString('hex')).toBe(Buffer.concat(strips).toString('hex'));
});
