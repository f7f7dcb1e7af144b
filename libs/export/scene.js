import { createDotSprite } from '../marquee/dotSprite';
import { computePanelColors } from '../marquee/panelColors';
import { computeExportGeometry } from './geometry';
import { layoutSeamlessLoop } from './timeline';

/** Returns what every frame of an export shares: `geometry`, `layout`, dot `sprite` and `colors`. */
export function createScene(options) {
  const geometry = computeExportGeometry(options);
  return {
    geometry,
    layout: layoutSeamlessLoop(options, geometry),
    sprite: createDotSprite(options.sign.dotStyle, geometry.cellSize),
    colors: computePanelColors(options.sign, geometry.columnCount)
  };
}
