// gifenc compresses an image in one call, which blocks the thread for too long at 1080×1920. So each
// strip of an image is compressed on its own, and the streams are concatenated. Each one starts with
// a 9-bit clear code, so the stream before it must end where a decoder expects such a code: on a
// byte boundary, with an almost empty dictionary, and without an end code.
//
//   from gifenc:  CLEAR, codes…, END
//   unterminated: CLEAR, codes…, CLEAR, pixel, [CLEAR,] pixel, [CLEAR,] pixel, …

const CLEAR_CODE = 256;
const INITIAL_CODE_SIZE = 9;
/** Bits that the codes of 9, 10, 11 and 12 bits take up before a full dictionary is cleared. */
const BITS_PER_CODE_SIZE = [255 * 9, 512 * 10, 1024 * 11, 2049 * 12];
const BITS_PER_DICTIONARY = BITS_PER_CODE_SIZE.reduce((sum, bitCount) => sum + bitCount);

/** Eight uncompressed pixels have room between them for the seven clear codes that may be needed. */
export const TAIL_PIXEL_COUNT = 8;

/** Returns the size of the code that starts at `bitOffset`. */
function findCodeSize(bitOffset) {
  let remainingBitCount = (bitOffset - INITIAL_CODE_SIZE) % BITS_PER_DICTIONARY;
  let index = 0;
  while (remainingBitCount >= BITS_PER_CODE_SIZE[index]) {
    remainingBitCount -= BITS_PER_CODE_SIZE[index++];
  }
  return INITIAL_CODE_SIZE + index;
}

/** The end code is 257, so its ninth bit is the last bit that is set in `stream`. */
function findEndCodeOffset(stream) {
  const lastIndex = stream[stream.length - 1] === 0 ? stream.length - 2 : stream.length - 1;
  const usedBitCount = 8 * lastIndex + stream[lastIndex].toString(2).length;
  return usedBitCount - INITIAL_CODE_SIZE;
}

/** Overwrites the bits of `stream` from `bitOffset` on. Returns the offset of the next code. */
function writeCode(stream, bitOffset, code, codeSize = INITIAL_CODE_SIZE) {
  const [index, shift] = [Math.floor(bitOffset / 8), bitOffset % 8];
  const bits = (stream[index] % 2 ** shift) | (code << shift);
  stream.set([bits & 0xff, bits >> 8], index);
  return bitOffset + codeSize;
}

/** Returns a copy of `stream` that ends with `tailPixels`, and that another stream can follow. */
export function replaceEndCode(stream, tailPixels) {
  const result = new Uint8Array(stream.length + 3 * TAIL_PIXEL_COUNT);
  result.set(stream);
  const endCodeOffset = findEndCodeOffset(stream);
  let bitOffset = writeCode(result, endCodeOffset, CLEAR_CODE, findCodeSize(endCodeOffset));

  // The pixels take up nine whole bytes, and each clear code one byte and one bit.
  const clearCodeCount = (8 - (bitOffset % 8)) % 8;
  tailPixels.forEach((pixel, index) => {
    bitOffset = writeCode(result, bitOffset, pixel);
    if (index < clearCodeCount) bitOffset = writeCode(result, bitOffset, CLEAR_CODE);
  });
  return result.subarray(0, bitOffset / 8);
}
