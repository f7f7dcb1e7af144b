import { GIFEncoder } from 'gifenc';
import { createSegmentJoiner, readSegment } from './lzwSegments';

const MAX_BLOCK_LENGTH = 255;
const BLOCK_TERMINATOR = 0;
/** A graphic control extension, an image descriptor and the code size precede the data blocks. */
const FIRST_BLOCK_OFFSET = 8 + 10 + 1;
/** An image's position, size, flags and code size. */
const POSITION_TO_BLOCKS_LENGTH = 4 + 4 + 1 + 1;

const PLACEHOLDER_PIXELS = new Uint8Array(1);
/** A block length, three 9-bit codes and the terminator. */
const PLACEHOLDER_BLOCKS_LENGTH = 1 + 4 + 1;

/** Returns what `write` puts into a gifenc encoder in manual mode. */
function captureBytes(write) {
  const encoder = GIFEncoder({ auto: false });
  write(encoder);
  return encoder.bytes();
}

/** Returns the contents of length-prefixed `blocks` as 16-bit words. */
function joinBlocks(blocks) {
  const data = new Uint8Array(blocks.length);
  let length = 0;
  for (let offset = 0; blocks[offset] !== BLOCK_TERMINATOR; offset += 1 + blocks[offset]) {
    data.set(blocks.subarray(offset + 1, offset + 1 + blocks[offset]), length);
    length += blocks[offset];
  }
  return new Uint16Array(data.buffer, 0, Math.ceil(length / 2));
}

function splitIntoBlocks(data, isTerminated) {
  const blockCount = Math.ceil(data.length / MAX_BLOCK_LENGTH);
  const blocks = new Uint8Array(data.length + blockCount + (isTerminated ? 1 : 0));
  for (let index = 0; index < blockCount; index++) {
    const block = data.subarray(index * MAX_BLOCK_LENGTH, (index + 1) * MAX_BLOCK_LENGTH);
    const offset = index * (1 + MAX_BLOCK_LENGTH);
    blocks[offset] = block.length;
    blocks.set(block, offset + 1);
  }
  if (isTerminated) blocks[blocks.length - 1] = BLOCK_TERMINATOR;
  return blocks;
}

export function encodeFileHeader() {
  return captureBytes((encoder) => encoder.writeHeader());
}

/** Returns all that precedes an image's data. `frameOptions` go to gifenc's `writeFrame`. */
export function encodeImageHeader({ left, top, width, height }, frameOptions) {
  const header = captureBytes((encoder) =>
    encoder.writeFrame(PLACEHOLDER_PIXELS, width, height, frameOptions)
  ).slice(0, -PLACEHOLDER_BLOCKS_LENGTH);
  // gifenc has no option for an image's position, and writes it as (0, 0).
  const position = new DataView(header.buffer, header.length - POSITION_TO_BLOCKS_LENGTH);
  position.setUint16(0, left, true);
  position.setUint16(2, top, true);
  return header;
}

/** Compresses the palette indices `pixels` of one strip into an LZW segment. */
export function compressStrip(pixels, { width, height }) {
  const bytes = captureBytes((encoder) => encoder.writeFrame(pixels, width, height));
  return readSegment(joinBlocks(bytes.subarray(FIRST_BLOCK_OFFSET)));
}

/** Returns a function from each segment of one image in turn to the image's next data blocks. */
export function createImageDataEncoder() {
  const appendSegment = createSegmentJoiner();
  return (segment, isLast) => splitIntoBlocks(appendSegment(segment, isLast), isLast);
}

export function encodeFileTrailer() {
  return captureBytes((encoder) => encoder.finish());
}
