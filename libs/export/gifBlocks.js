import { GIFEncoder } from 'gifenc';
import { replaceEndCode, TAIL_PIXEL_COUNT } from './lzwStream';

const MAX_BLOCK_LENGTH = 255;
const BLOCK_TERMINATOR = 0;
/** A graphic control extension, an image descriptor and the code size precede the data blocks. */
const FIRST_BLOCK_OFFSET = 8 + 10 + 1;
/** An image's position, size, flags and code size. */
const POSITION_TO_BLOCKS_LENGTH = 4 + 4 + 1 + 1;

const PLACEHOLDER_PIXELS = new Uint8Array(1);
/** A block length, three 9-bit codes and the terminator. */
const PLACEHOLDER_BLOCKS_LENGTH = 1 + 4 + 1;

/** In manual mode it holds no state besides its buffers, so all calls share it. */
const encoder = GIFEncoder({ auto: false });

/** Returns a copy of what `write` puts into `encoder`. */
function captureBytes(write) {
  encoder.reset();
  write();
  return encoder.bytes();
}

/** Returns the contents of length-prefixed `blocks`. */
function joinBlocks(blocks) {
  const stream = new Uint8Array(blocks.length);
  let length = 0;
  for (let offset = 0; blocks[offset] !== BLOCK_TERMINATOR; offset += 1 + blocks[offset]) {
    stream.set(blocks.subarray(offset + 1, offset + 1 + blocks[offset]), length);
    length += blocks[offset];
  }
  return stream.subarray(0, length);
}

/** Returns `stream` as length-prefixed blocks without a terminator. */
function splitIntoBlocks(stream) {
  const blockCount = Math.ceil(stream.length / MAX_BLOCK_LENGTH);
  const blocks = new Uint8Array(stream.length + blockCount);
  for (let index = 0; index < blockCount; index++) {
    const block = stream.subarray(index * MAX_BLOCK_LENGTH, (index + 1) * MAX_BLOCK_LENGTH);
    const offset = index * (1 + MAX_BLOCK_LENGTH);
    blocks[offset] = block.length;
    blocks.set(block, offset + 1);
  }
  return blocks;
}

/** Returns gifenc's data blocks for the palette indices `pixels`, with their terminator. */
function compressPixels(pixels) {
  const bytes = captureBytes(() => encoder.writeFrame(pixels, pixels.length, 1));
  return bytes.slice(FIRST_BLOCK_OFFSET);
}

export function encodeFileHeader() {
  return captureBytes(() => encoder.writeHeader());
}

/** Returns all that precedes an image's data. `frameOptions` go to gifenc's `writeFrame`. */
export function encodeImageHeader({ left, top, width, height }, frameOptions) {
  const header = captureBytes(() =>
    encoder.writeFrame(PLACEHOLDER_PIXELS, width, height, frameOptions)
  ).slice(0, -PLACEHOLDER_BLOCKS_LENGTH);
  // gifenc has no option for an image's position, and writes it as (0, 0).
  const position = new DataView(header.buffer, header.length - POSITION_TO_BLOCKS_LENGTH);
  position.setUint16(0, left, true);
  position.setUint16(2, top, true);
  return header;
}

/**
 * Returns the data blocks for the palette indices `pixels` of one strip of an image. Unless the
 * strip `isLast`, it must have more than TAIL_PIXEL_COUNT pixels.
 */
export function encodeStrip(pixels, isLast) {
  if (isLast) return compressPixels(pixels);
  const stream = joinBlocks(compressPixels(pixels.subarray(0, -TAIL_PIXEL_COUNT)));
  return splitIntoBlocks(replaceEndCode(stream, pixels.subarray(-TAIL_PIXEL_COUNT)));
}

export function encodeFileTrailer() {
  return captureBytes(() => encoder.finish());
}
