import { isVerticalDirection } from '../marquee/motion';
import { copyPixels, intersectBounds, uniteBounds } from './bounds';
import { createCellPainter } from './cellPainter';
import { createCutoutShader, createPanelShader } from './cellShaders';
import { computeDotStates, createChangeTracker, skipUnlitCells } from './cellStates';
import { BACKGROUND_INDEX, createGifPalette, TRANSPARENT_INDEX } from './gifPalette';
import { selectShading } from './gifShading';
import { findCellBounds, splitIntoStrips } from './gifStrips';
import { createToneScale } from './tones';
import { createWatermark } from './watermark';

/**
 * Turns the frames of `scene` into strips of indices into one `palette`. Dots keep their bloom but
 * cast no spill on their neighbours: in 256 colours it shows as bands, and it doubles the file.
 */
export function createGifRenderer(scene, { sign, transparent, watermark: hasWatermark }) {
  const { geometry, layout } = scene;
  const isScrollingVertically = isVerticalDirection(layout.direction);
  const { stepCounts, isDithered } = selectShading(sign, geometry.cellSize);
  const toneScale = createToneScale(scene, stepCounts);
  const { palette, columnPalettes } = createGifPalette(scene, toneScale.tones);
  const createShader = transparent ? createCutoutShader : createPanelShader;
  const shadeCell = createShader(scene, toneScale, isDithered);
  const paintCells = createCellPainter(geometry, shadeCell, columnPalettes);
  const selectCells = transparent ? skipUnlitCells : createChangeTracker();
  const watermark = hasWatermark ? createWatermark(geometry) : null;

  function findImageBounds(cells, isFirst) {
    if (isFirst) return { left: 0, top: 0, width: geometry.width, height: geometry.height };
    const bounds = findCellBounds(cells, geometry);
    // A transparent frame is cleared before the next one, which must draw the watermark again.
    return watermark && transparent ? uniteBounds(bounds, watermark) : bounds;
  }

  /** Returns the `bounds` and `strips` of the image that shows `frame`. Call it in frame order. */
  function planImage(frame, isFirst) {
    const cells = selectCells(computeDotStates(frame));
    const bounds = findImageBounds(cells, isFirst);
    const strips = splitIntoStrips(bounds, cells, geometry, isScrollingVertically).map((strip) => ({
      ...strip,
      fillIndex: isFirst && !transparent ? BACKGROUND_INDEX : TRANSPARENT_INDEX,
      watermarkBounds: watermark && intersectBounds(strip, watermark)
    }));
    return { bounds, strips };
  }

  function renderStrip(strip) {
    const pixels = new Uint8Array(strip.width * strip.height).fill(strip.fillIndex);
    const image = { ...strip, pixels };
    paintCells(image, strip.cells, strip.firstRow);
    if (strip.watermarkBounds) copyPixels(watermark, image, strip.watermarkBounds);
    return pixels;
  }

  return { palette, planImage, renderStrip };
}

/** Strips with the same key have the same pixels, at any height in any frame. */
export function getStripKey(strip) {
  const { left, width, height, isLast, rowOffset, fillIndex, cells } = strip;
  const top = strip.watermarkBounds ? strip.top : 'any';
  return [left, top, width, height, isLast, rowOffset, fillIndex, cells].join(' ');
}
