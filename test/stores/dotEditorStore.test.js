import { createBlankGrid, resizeGrid } from '../../libs/patterns/grid';
import { createDotEditorStore } from '../../stores/dotEditorStore';
import { formatGrid, parseGrid } from '../support/patterns';

const CELL_SIZE = 44;

let editor;

/** Opens `grid` in a box that shows four columns and two rows. */
function openEditor(grid) {
  editor = createDotEditorStore(grid);
  editor.getState().setBox({ width: 4 * CELL_SIZE, height: 2 * CELL_SIZE });
  return editor.getState();
}

function getPoint([column, row]) {
  return { x: (column + 0.5) * CELL_SIZE, y: (row + 0.5) * CELL_SIZE };
}

/** Each position is `[column, row]` within the box. */
function drawStroke(...positions) {
  const { beginStroke, extendStroke, endStroke } = editor.getState();
  beginStroke(getPoint(positions[0]));
  positions.forEach((position) => extendStroke(getPoint(position)));
  endStroke();
}

function getRows() {
  return formatGrid(editor.getState().grid);
}

describe('drawing', () => {
  beforeEach(() => {
    openEditor(parseGrid(['.#.#', '....']));
  });

  test('a tap lights an unlit dot', () => {
    drawStroke([0, 1]);

    expect(getRows()).toEqual(['.#.#', '#...']);
  });

  test('a tap turns a lit dot off', () => {
    drawStroke([1, 0]);

    expect(getRows()).toEqual(['...#', '....']);
  });

  test('a stroke from an unlit dot only paints, even over its own path', () => {
    drawStroke([0, 0], [3, 0], [0, 0]);

    expect(getRows()).toEqual(['####', '....']);
  });

  test('a stroke from a lit dot only erases', () => {
    drawStroke([3, 0], [0, 0]);

    expect(getRows()).toEqual(['....', '....']);
  });

  test('a cancelled stroke changes nothing', () => {
    const { beginStroke, cancelStroke, extendStroke, endStroke } = editor.getState();
    beginStroke(getPoint([0, 1]));

    cancelStroke();
    extendStroke(getPoint([3, 1]));
    endStroke();

    expect(getRows()).toEqual(['.#.#', '....']);
  });

  test('moving within one cell notifies no subscriber', () => {
    const listener = jest.fn();
    editor.getState().beginStroke({ x: 5, y: 5 });
    editor.subscribe(listener);

    editor.getState().extendStroke({ x: 40, y: 40 });

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('history', () => {
  test('one undo reverts one whole stroke', () => {
    const { undoEdit } = openEditor(parseGrid(['....', '....']));
    drawStroke([0, 0], [1, 0]);
    drawStroke([0, 1], [1, 1], [3, 1]);

    undoEdit();

    expect(getRows()).toEqual(['##..', '....']);
  });

  test('redo restores an undone stroke', () => {
    const { undoEdit, redoEdit } = openEditor(parseGrid(['....', '....']));
    drawStroke([0, 0], [1, 0]);
    undoEdit();

    redoEdit();

    expect(getRows()).toEqual(['##..', '....']);
  });

  test('a new stroke discards the redo steps', () => {
    const { undoEdit, redoEdit } = openEditor(parseGrid(['....', '....']));
    drawStroke([0, 0]);
    undoEdit();

    drawStroke([3, 1]);
    redoEdit();

    expect(getRows()).toEqual(['....', '...#']);
  });

  test('a tap outside the grid adds no undo step', () => {
    openEditor(parseGrid(['..', '..']));

    drawStroke([0, 0]);

    expect(editor.getState().undoStack).toEqual([]);
  });

  test('undo restores the dots that shrinking cut off', () => {
    const { grid, commitGrid, undoEdit } = openEditor(parseGrid(['#..#', '.##.']));
    commitGrid(resizeGrid(grid, { width: 2, height: 1 }));

    undoEdit();

    expect(getRows()).toEqual(['#..#', '.##.']);
  });
});

describe('on a grid wider than its box', () => {
  const wideGrid = createBlankGrid({ width: 12, height: 2 });

  test('a tap after panning lands on the scrolled cell', () => {
    openEditor(wideGrid).panGrid({ changeX: -3 * CELL_SIZE, changeY: 0 });

    drawStroke([0, 0]);

    expect(getRows()[0]).toBe('...#........');
  });

  test('centring shows the cells around the given one', () => {
    openEditor(wideGrid).centerViewport({ column: 8, row: 1 });

    drawStroke([0, 0], [3, 0]);

    expect(getRows()[0]).toBe('......####..');
  });
});
