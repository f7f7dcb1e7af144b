import { shapeText } from '../marquee/shaping';
import { composeTextBlock, rasterizeTextBlock } from '../marquee/textBlock';
import { WATERMARK_PLATE_INDEX, WATERMARK_TEXT_INDEX } from './gifPalette';

const TEXT = 'DOTGLOW';
const PADDING = 4;
const MARGIN = 6;

/** Returns the watermark's `pixels` as palette indices, and its bounds in the image's corner. */
export function createWatermark(imageSize) {
  const block = composeTextBlock(shapeText([TEXT], []).paragraphs, Infinity);
  const width = block.width + 2 * PADDING;
  const height = block.height + 2 * PADDING;
  const { dots } = rasterizeTextBlock(block, { width, height, left: PADDING, top: PADDING });
  return {
    pixels: dots.map((dot) => (dot === 0 ? WATERMARK_PLATE_INDEX : WATERMARK_TEXT_INDEX)),
    left: imageSize.width - MARGIN - width,
    top: imageSize.height - MARGIN - height,
    width,
    height
  };
}

/** Returns an SVG path with one unit square for each pixel of the watermark's text. */
export function traceWatermarkText({ pixels, left, top, width }) {
  const traceSquare = (index) =>
    `M${left + (index % width)} ${top + Math.floor(index / width)}h1v1h-1z`;
  return Array.from(pixels, (pixel, index) =>
    pixel === WATERMARK_TEXT_INDEX ? traceSquare(index) : ''
  ).join('');
}
