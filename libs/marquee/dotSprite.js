import { clampNumber } from '../numbers';
import {
  createCircle,
  createDiamond,
  createHeart,
  createRing,
  createRoundedSquare,
  createStar
} from './dotShapes';

const NEON_RING_RADIUS = 0.31;
/** Distance from the shape, in cells, over which the bloom falls to 1/e. */
const BLOOM_RANGE = 0.14;
/** Distance from the cell's edge, in cells, over which the bloom fades out. */
const BLOOM_EDGE_FADE = 0.12;

const BASE_STYLE = {
  getCoreDistance: Math.hypot,
  coreColor: [255, 255, 255],
  coreRadius: 0.21,
  coreOpacity: 0.6,
  bloomOpacity: 0.35,
  spillOpacity: 0.28
};

const STYLE_DEFINITIONS = {
  circle: { getDistance: createCircle(0.41) },
  square: { getDistance: createRoundedSquare(0.39, 0.11), coreRadius: 0.25, coreOpacity: 0.5 },
  diamond: { getDistance: createDiamond(0.49), coreRadius: 0.18 },
  neon: {
    getDistance: createRing(NEON_RING_RADIUS, 0.21),
    getCoreDistance: createRing(NEON_RING_RADIUS, 0),
    coreRadius: 0.045,
    coreOpacity: 0.4,
    spillOpacity: 0.22
  },
  pixel: {
    getDistance: createRoundedSquare(0.475, 0),
    coreOpacity: 0,
    bloomOpacity: 0,
    spillOpacity: 0.15
  },
  retro: {
    getDistance: createCircle(0.38),
    coreColor: [255, 240, 190],
    coreRadius: 0.25,
    coreOpacity: 1,
    bloomOpacity: 0.7,
    spillOpacity: 0.36
  },
  star: { getDistance: createStar(0.52, 0.26), coreRadius: 0.17, spillOpacity: 0.24 },
  heart: { getDistance: createHeart(0.46), coreOpacity: 0.5, spillOpacity: 0.24 }
};

/**
 * Returns one dot of `dotStyle` in a cell of `size` × `size` pixels, as three row-major opacity
 * maps (0–255):
 *
 * - `coverage`: the antialiased shape, the same for a lit and an unlit dot.
 * - `core`: `coreColor` over the lit colour, inside the shape.
 * - `bloom`: the lit colour over the background. It fades to 0 at the cell's edge, so cells tile.
 *
 * `spillOpacity` (0–1) is the strength of the wider glow that reaches the neighbouring cells.
 */
export function createDotSprite(dotStyle, size) {
  const style = { ...BASE_STYLE, ...STYLE_DEFINITIONS[dotStyle] };
  const coverage = new Uint8Array(size * size);
  const core = new Uint8Array(size * size);
  const bloom = new Uint8Array(size * size);

  for (let index = 0; index < size * size; index++) {
    const x = ((index % size) + 0.5) / size - 0.5;
    const y = (Math.floor(index / size) + 0.5) / size - 0.5;
    const distance = style.getDistance(x, y);
    const coreFalloff = Math.exp(-((style.getCoreDistance(x, y) / style.coreRadius) ** 2));
    const bloomFalloff = Math.exp(-Math.max(0, distance) / BLOOM_RANGE);
    const edgeFade = clampNumber(
      (0.5 - Math.max(Math.abs(x), Math.abs(y))) / BLOOM_EDGE_FADE,
      0,
      1
    );

    coverage[index] = 255 * clampNumber(0.5 - distance * size, 0, 1);
    core[index] = 255 * style.coreOpacity * coreFalloff;
    bloom[index] = 255 * style.bloomOpacity * bloomFalloff * edgeFade;
  }
  return {
    size,
    coverage,
    core,
    bloom,
    coreColor: style.coreColor,
    spillOpacity: style.spillOpacity
  };
}
