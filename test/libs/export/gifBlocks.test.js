import * as fc from 'fast-check';
import { GifReader } from 'omggif';
import {
  encodeFileHeader,
  encodeFileTrailer,
  encodeImageHeader,
  encodeStrip
} from '../../../libs/export/gifBlocks';
import { TAIL_PIXEL_COUNT } from '../../../libs/export/lzwStream';

const PALETTE = Array.from({ length: 256 }, (_, level) => [level, level, level]);
/** The code size changes after 255, 767 and 1791 codes, and the dictionary is cleared after 3839. */
const BOUNDARY_CODE_COUNTS = [255, 767, 1791, 3839, 3839 + 255, 2 * 3839];

/** No pair of neighbours occurs twice, so each pixel becomes one LZW code. */
function createIncompressibleStrip(codeCount) {
  const length = codeCount + TAIL_PIXEL_COUNT;
  return Uint8Array.from({ length }, (_, index) => index * (2 * Math.floor(index / 256) + 1));
}

/** Encodes `strips` as one image of one row, and returns its decoded palette indices. */
function encodeAndDecode(strips) {
  const width = strips.reduce((sum, strip) => sum + strip.length, 0);
  const file = Buffer.concat([
    encodeFileHeader(),
    encodeImageHeader({ left: 0, top: 0, width, height: 1 }, { first: true, palette: PALETTE }),
    ...strips.map((strip, index) => encodeStrip(strip, index === strips.length - 1)),
    encodeFileTrailer()
  ]);
  const rgba = new Uint8Array(4 * width);
  new GifReader(file).decodeAndBlitFrameRGBA(0, rgba);
  return Buffer.from(rgba.filter((_, index) => index % 4 === 0));
}

function expectRoundTrip(strips) {
  expect(encodeAndDecode(strips).toString('hex')).toBe(Buffer.concat(strips).toString('hex'));
}

test.each(BOUNDARY_CODE_COUNTS)('joins strips that end at or next to code %i', (codeCount) => {
  expectRoundTrip(
    [-2, -1, 0, 1, 2, 0].map((delta) => createIncompressibleStrip(codeCount + delta))
  );
});

test('joins tiny strips that end at each bit of a byte', () => {
  expectRoundTrip([...[1, 2, 3, 4, 5, 6, 7, 8].map(createIncompressibleStrip), Uint8Array.of(7)]);
});

test('joins any sequence of strips', () => {
  const boundaryStrip = fc
    .tuple(fc.constantFrom(...BOUNDARY_CODE_COUNTS), fc.integer({ min: -8, max: 8 }))
    .map(([codeCount, delta]) => createIncompressibleStrip(codeCount + delta));
  const randomStrip = fc
    .tuple(fc.constantFrom(0, 1, 15, 255), fc.constantFrom(20, 600, 6000))
    .chain(([max, maxLength]) =>
      fc.uint8Array({ max, minLength: TAIL_PIXEL_COUNT + 1, maxLength, size: 'max' })
    );
  const strips = fc.array(fc.oneof(boundaryStrip, randomStrip), { minLength: 1, maxLength: 5 });

  fc.assert(fc.property(strips, expectRoundTrip), { seed: 89, numRuns: 150 });
});
