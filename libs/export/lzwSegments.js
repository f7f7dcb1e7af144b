// gifenc compresses an image in one call, which blocks the thread for too long at 1080×1920. GIF89a
// allows a clear code anywhere in an image's data, so the image's strips are compressed one by one
// and joined with clear codes. A segment is one strip's codes, between its clear and its end code.

/** Streams are read and written as little-endian words, like every phone's typed arrays. */
const WORD_BITS = 16;
const CLEAR_CODE = 256;
const END_CODE = 257;
const INITIAL_CODE_SIZE = 9;
/** Bits that the codes of 9, 10, 11 and 12 bits take up before a full dictionary is cleared. */
const BITS_PER_CODE_SIZE = [255 * 9, 512 * 10, 1024 * 11, 2049 * 12];
const BITS_PER_DICTIONARY = BITS_PER_CODE_SIZE.reduce((sum, bitCount) => sum + bitCount);

/** Returns the size of the code that starts `bitCount` bits after the first clear code. */
function findCodeSize(bitCount) {
  let remainingBitCount = bitCount % BITS_PER_DICTIONARY;
  let index = 0;
  while (remainingBitCount >= BITS_PER_CODE_SIZE[index]) {
    remainingBitCount -= BITS_PER_CODE_SIZE[index++];
  }
  return INITIAL_CODE_SIZE + index;
}

/** Returns the segment in `words`, the whole LZW stream of an image with a colour depth of 8. */
export function readSegment(words) {
  // Only zeros follow the ninth bit of the end code, which is therefore the last bit that is set.
  const lastIndex = words[words.length - 1] === 0 ? words.length - 2 : words.length - 1;
  const usedBitCount = WORD_BITS * lastIndex + 32 - Math.clz32(words[lastIndex]);
  const endBit = usedBitCount - INITIAL_CODE_SIZE;
  return { words, endBit, nextCodeSize: findCodeSize(endBit - INITIAL_CODE_SIZE) };
}

/** Returns `appendSegment(segment, isLast)`, which gives the next bytes of one LZW stream. */
export function createSegmentJoiner() {
  let codeSize = INITIAL_CODE_SIZE;
  let pendingBits = 0;
  let pendingBitCount = 0;

  return function appendSegment({ words, endBit, nextCodeSize }, isLast) {
    // The pending bits and a wider clear code take up to two more words.
    const output = new Uint16Array(words.length + 2);
    let wordCount = 0;

    function writeBits(value, bitCount) {
      pendingBits |= (value & ((1 << bitCount) - 1)) << pendingBitCount;
      pendingBitCount += bitCount;
      if (pendingBitCount < WORD_BITS) return;
      output[wordCount++] = pendingBits;
      pendingBits >>= WORD_BITS;
      pendingBitCount -= WORD_BITS;
    }

    // The segment's own clear code is replaced by one of the size that the decoder expects.
    writeBits(CLEAR_CODE, codeSize);
    writeBits(words[0] >> INITIAL_CODE_SIZE, WORD_BITS - INITIAL_CODE_SIZE);
    const endIndex = Math.floor(endBit / WORD_BITS);
    for (let index = 1; index < endIndex; index++) {
      const bits = pendingBits | (words[index] << pendingBitCount);
      output[wordCount++] = bits;
      pendingBits = bits >> WORD_BITS;
    }
    writeBits(words[endIndex], endBit % WORD_BITS);
    codeSize = nextCodeSize;
    if (!isLast) return new Uint8Array(output.buffer, 0, 2 * wordCount);

    writeBits(END_CODE, codeSize);
    output[wordCount] = pendingBits;
    return new Uint8Array(output.buffer, 0, 2 * wordCount + Math.ceil(pendingBitCount / 8));
  };
}
