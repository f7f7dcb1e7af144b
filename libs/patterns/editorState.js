// `grid` is the committed drawing. A stroke paints on its own copy, and commits it when it ends.
import {
  countCroppedCells,
  isBlankGrid,
  isCellLit,
  isSameGrid,
  LIT,
  paintLine,
  UNLIT
} from './grid';

export function createEditorState(grid) {
  return { grid, stroke: null, undoStack: [], redoStack: [] };
}

/** Returns the grid including the stroke in progress. */
export function getVisibleGrid({ grid, stroke }) {
  return stroke?.grid ?? grid;
}

/** Returns the latest grid in the history that has a lit cell, or undefined if none has. */
export function findGridToSave({ grid, undoStack }) {
  return isBlankGrid(grid) ? undoStack.findLast((entry) => !isBlankGrid(entry)) : grid;
}

/** Returns the grid that the editor opened, if it was cleared or cropped and then saved over. */
export function findOverwrittenGrid(state) {
  const history = [...state.undoStack, state.grid];
  const [initialGrid] = history;
  if (isBlankGrid(initialGrid) || isSameGrid(initialGrid, findGridToSave(state))) return null;

  const smallestSize = {
    width: Math.min(...history.map(({ width }) => width)),
    height: Math.min(...history.map(({ height }) => height))
  };
  const wasCropped = countCroppedCells(initialGrid, smallestSize) > 0;
  return wasCropped || history.some(isBlankGrid) ? initialGrid : null;
}

/** Replaces the drawing as one undo step, unless `grid` equals it. */
export function commitGrid(state, grid) {
  if (isSameGrid(grid, state.grid)) return state;
  return { ...state, grid, undoStack: [...state.undoStack, state.grid], redoStack: [] };
}

/** A stroke that begins on a lit cell erases; any other stroke paints. */
export function beginStroke(state, cell) {
  const value = isCellLit(state.grid, cell) ? UNLIT : LIT;
  return { ...state, stroke: { cell, value, grid: paintLine(state.grid, cell, cell, value) } };
}

/** Returns `state` itself without a stroke, or while the stroke stays in one cell. */
export function extendStroke(state, cell) {
  if (!state.stroke) return state;
  const { cell: lastCell, value, grid } = state.stroke;
  if (cell.column === lastCell.column && cell.row === lastCell.row) return state;
  return { ...state, stroke: { cell, value, grid: paintLine(grid, lastCell, cell, value) } };
}

export function cancelStroke(state) {
  return { ...state, stroke: null };
}

export function endStroke(state) {
  return commitGrid(cancelStroke(state), getVisibleGrid(state));
}

export function toggleCell(state, cell) {
  return endStroke(beginStroke(state, cell));
}

export function undoEdit(state) {
  const { grid, undoStack, redoStack } = state;
  if (undoStack.length === 0) return state;
  return {
    ...state,
    grid: undoStack.at(-1),
    undoStack: undoStack.slice(0, -1),
    redoStack: [...redoStack, grid]
  };
}

export function redoEdit(state) {
  const { grid, undoStack, redoStack } = state;
  if (redoStack.length === 0) return state;
  return {
    ...state,
    grid: redoStack.at(-1),
    undoStack: [...undoStack, grid],
    redoStack: redoStack.slice(0, -1)
  };
}
