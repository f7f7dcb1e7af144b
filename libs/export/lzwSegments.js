// gifenc compresses an image in one call, which blocks the thread for too long at 1080×1920. GIF89a
// allows a clear code anywhere in an image's data, so the image's strips are compressed one by one
// and joined with clear codes. A segment is one strip's codes, between its clear and its end code.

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

/** Returns the segment in `data`, the complete LZW stream of an image with a colour depth of 8. */
export function readSegment(data) {
  // Only zeros follow the ninth bit of the end code, which is therefore the last bit that is set.
  const lastIndex = data[data.length - 1] === 0 ? data.length - 2 : data.length - 1;
  const usedBitCount = 8 * lastIndex + 32 - Math.clz32(data[lastIndex]);
  const endBit = usedBitCount - INITIAL_CODE_SIZE;
  return { data, endBit, nextCodeSize: findCodeSize(endBit - INITIAL_CODE_SIZE) };
}

/** Returns `appendSegment(segment, isLast)`, which gives the next bytes of one LZW stream. */
export function createSegmentJoiner() {
  let codeSize = INITIAL_CODE_SIZE;
  let pendingBits = 0;
  let pendingBitCount = 0;

  return function appendSegment({ data, endBit, nextCodeSize }, isLast) {
    // The pending bits and a wider clear code add up to two bytes.
    const output = new Uint8Array(data.length + 2);
    let length = 0;

    function writeBits(value, bitCount) {
      pendingBits |= (value & ((1 << bitCount) - 1)) << pendingBitCount;
      for (pendingBitCount += bitCount; pendingBitCount >= 8; pendingBitCount -= 8) {
        output[length++] = pendingBits;
        pendingBits >>= 8;
      }
    }

    writeBits(CLEAR_CODE, codeSize);
    // The segment starts at bit 1 of byte 1, after its own 9-bit clear code.
    writeBits(data[1] >> 1, 7);
    const endIndex = endBit >> 3;
    for (let index = 2; index < endIndex; index++) {
      const bits = pendingBits | (data[index] << pendingBitCount);
      output[length++] = bits;
      pendingBits = bits >> 8;
    }
    writeBits(data[endIndex], endBit % 8);
    codeSize = nextCodeSize;
    // Seven more zero bits flush the last byte.
    if (isLast) writeBits(END_CODE, codeSize + 7);
    return output.subarray(0, length);
  };
}
