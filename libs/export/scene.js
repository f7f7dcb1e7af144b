import { createDotSprite } from '../marquee/dotSprite';
import { computePanelColors } from '../marquee/panelColors';
import { computeExportGeometry } from './geometry';

/** Returns what every frame of an export shares: its `geometry`, dot `sprite` and `colors`. */
export function createScene(options) {
  const geometry = computeExportGeometry(options);
  return {
    geometry,
    sprite: createDotSprite(options.sign.dotStyle, geometry.cellSize),
    colors: computePanelColors(options.sign, geometry.columnCount)
  };
}
