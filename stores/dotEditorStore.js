import { createStore } from 'zustand';
import {
  beginStroke,
  cancelStroke,
  commitGrid,
  createEditorState,
  endStroke,
  extendStroke,
  redoEdit,
  toggleCell,
  undoEdit
} from '../libs/patterns/editorState';
import { computeViewport, getCellAt } from '../libs/patterns/viewport';

/**
 * The state of one open dot editor; it is not persisted. A store rather than component state, so
 * that a stroke re-renders only the canvases. A `point` is `{ x, y }` within `box`.
 */
export function createDotEditorStore(initialGrid, initialPatternId) {
  return createStore((set, get) => {
    const locateCell = (point) => getCellAt(computeViewport(get()), point);

    return {
      ...createEditorState(initialGrid),
      patternId: initialPatternId,
      box: null,
      scroll: { column: 0, row: 0 },

      beginStroke: (point) => set(beginStroke(get(), locateCell(point))),
      extendStroke: (point) => set(extendStroke(get(), locateCell(point))),
      endStroke: () => set(endStroke),
      cancelStroke: () => set(cancelStroke),
      toggleCell: (cell) => set(toggleCell(get(), cell)),
      commitGrid: (grid) => set(commitGrid(get(), grid)),
      undoEdit: () => set(undoEdit),
      redoEdit: () => set(redoEdit),

      setPatternId: (patternId) => set({ patternId }),
      setBox: (box) => set({ box }),

      /** Moves the grid by a distance in points. */
      panGrid({ changeX, changeY }) {
        const { cellSize, column, row } = computeViewport(get());
        set({ scroll: { column: column - changeX / cellSize, row: row - changeY / cellSize } });
      },

      centerViewport({ column, row }) {
        const { columnCount, rowCount } = computeViewport(get());
        set({ scroll: { column: column - columnCount / 2, row: row - rowCount / 2 } });
      }
    };
  });
}
