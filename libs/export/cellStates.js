// A cell state is one integer that determines a cell's pixels, apart from its column's colour: the
// dot's brightness, then the spill at the top-left, top-right, bottom-left and bottom-right corner.
import { computeSpillMap } from '../marquee/spill';

const FIELD_BITS = 6;
const FIELD_MAX = 2 ** FIELD_BITS - 1;
const FIELD_COUNT = 5;
const DROPPED_BITS = 8 - FIELD_BITS;
/** Setting these bits rounds a brightness up to one of 16 levels, so that cell states recur. */
const BRIGHTNESS_LOW_BITS = 0b1111;
/** The spill is faint, so 8 levels are enough. */
const SPILL_LOW_BITS = 0b11111;

/** Stands for a cell that is not drawn. */
export const SKIPPED_CELL = -1;

function packBrightness(brightness) {
  return (brightness | BRIGHTNESS_LOW_BITS) >> DROPPED_BITS;
}

/** The spill follows the mean brightness: per-dot blinking would make every cell state unique. */
function equalizeBrightness(frame) {
  const litDots = frame.filter(Boolean);
  const mean = litDots.reduce((sum, brightness) => sum + brightness, 0) / litDots.length;
  return frame.map((brightness) => (brightness === 0 ? 0 : mean | SPILL_LOW_BITS));
}

/** Returns the state of each cell of `frame`, row-major. */
function computeCellStates(frame, { columnCount, rowCount }) {
  const spillMap = computeSpillMap(equalizeBrightness(frame), { columnCount, rowCount });
  return new Int32Array(frame).map((brightness, index) => {
    const topLeft = index + Math.floor(index / columnCount);
    const bottomLeft = topLeft + columnCount + 1;
    return (
      (brightness === 0 ? 0 : packBrightness(brightness)) |
      ((spillMap[topLeft] >> DROPPED_BITS) << FIELD_BITS) |
      ((spillMap[topLeft + 1] >> DROPPED_BITS) << (2 * FIELD_BITS)) |
      ((spillMap[bottomLeft] >> DROPPED_BITS) << (3 * FIELD_BITS)) |
      ((spillMap[bottomLeft + 1] >> DROPPED_BITS) << (4 * FIELD_BITS))
    );
  });
}

/** Returns the states of the lit cells of `frame`, without spill. The others are skipped. */
export function computeLitCellStates(frame) {
  return new Int32Array(frame).map((brightness) =>
    brightness === 0 ? SKIPPED_CELL : packBrightness(brightness)
  );
}

/** Returns a function from each frame in turn to its cell states, skipping unchanged cells. */
export function createChangeTracker(grid) {
  let previousStates = [];
  return (frame) => {
    const states = computeCellStates(frame, grid);
    const changedStates = states.map((state, index) =>
      state === previousStates[index] ? SKIPPED_CELL : state
    );
    previousStates = states;
    return changedStates;
  };
}

/** Returns the five fields of `state`, each from 0 to 1. */
export function unpackCellState(state) {
  return Array.from(
    { length: FIELD_COUNT },
    (_, field) => ((state >> (field * FIELD_BITS)) & FIELD_MAX) / FIELD_MAX
  );
}
