// A cell state is one integer that determines a cell's pixels, apart from its column's colour: the
// dot's brightness, then the spill at the top-left, bottom-left, top-right and bottom-right corner.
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

/** A cell state's first field, for each brightness. */
const BRIGHTNESS_FIELDS = Array.from({ length: 256 }, (_, brightness) =>
  brightness === 0 ? 0 : (brightness | BRIGHTNESS_LOW_BITS) >> DROPPED_BITS
);

/** The spill follows the mean brightness: per-dot blinking would make every cell state unique. */
function equalizeBrightness(frame) {
  const dotCount = frame.length;
  const litIndices = [];
  for (let index = 0; index < dotCount; index++) {
    if (frame[index] !== 0) litIndices.push(index);
  }
  const mean = litIndices.reduce((sum, index) => sum + frame[index], 0) / litIndices.length;
  const equalizedFrame = new Uint8Array(dotCount);
  litIndices.forEach((index) => (equalizedFrame[index] = mean | SPILL_LOW_BITS));
  return equalizedFrame;
}

/** Returns the cell states of `frame` without spill. */
export function computeDotStates(frame) {
  const states = new Int32Array(frame.length);
  for (let index = 0; index < frame.length; index++)
    states[index] = BRIGHTNESS_FIELDS[frame[index]];
  return states;
}

export function computeStatesWithSpill(frame, { columnCount, rowCount }) {
  const spillMap = computeSpillMap(equalizeBrightness(frame), { columnCount, rowCount });
  const cornersPerRow = columnCount + 1;
  const packSide = (topCorner) =>
    (spillMap[topCorner] >> DROPPED_BITS) |
    ((spillMap[topCorner + cornersPerRow] >> DROPPED_BITS) << FIELD_BITS);

  const states = computeDotStates(frame);
  for (let row = 0, index = 0; row < rowCount; row++) {
    let leftSide = packSide(index + row);
    for (let column = 0; column < columnCount; column++, index++) {
      const rightSide = packSide(index + row + 1);
      states[index] |= (leftSide | (rightSide << (2 * FIELD_BITS))) << FIELD_BITS;
      leftSide = rightSide;
    }
  }
  return states;
}

export function skipUnlitCells(states) {
  return states.map((state) => (state === 0 ? SKIPPED_CELL : state));
}

/** Returns a function that takes each frame's cell states in turn and skips the unchanged ones. */
export function createChangeTracker() {
  let previousStates = [];
  return function skipUnchangedCells(states) {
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
