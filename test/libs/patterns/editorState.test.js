import {
  commitGrid,
  createEditorState,
  findGridToSave,
  findOverwrittenGrid,
  undoEdit
} from '../../../libs/patterns/editorState';
import { formatGrid, parseGrid } from '../../support/patterns';

/** Returns the state after opening the first one-row grid and committing each of the others. */
function applyEdits(...rows) {
  const [initialGrid, ...grids] = rows.map((row) => parseGrid([row]));
  return grids.reduce(commitGrid, createEditorState(initialGrid));
}

describe('findGridToSave', () => {
  test('returns the grid from before a clear once the strokes after it are undone', () => {
    const state = undoEdit(applyEdits('###', '...', '#..'));

    expect(formatGrid(findGridToSave(state))).toEqual(['###']);
  });

  test('returns undefined once every stroke of a new pattern is undone', () => {
    expect(findGridToSave(undoEdit(applyEdits('...', '#..')))).toBeUndefined();
  });
});

describe('findOverwrittenGrid', () => {
  test.each([
    ['clearing and drawing again', ['...', '.#.']],
    ['erasing every cell', ['#..', '...']],
    ['cropping a lit cell', ['#.']],
    ['cropping a lit cell and growing again', ['#.', '#..']]
  ])('returns the initial grid after %s', (_description, rows) => {
    expect(formatGrid(findOverwrittenGrid(applyEdits('#.#', ...rows)))).toEqual(['#.#']);
  });

  test.each([
    ['ordinary strokes', ['#.#', '###', '.##']],
    ['only clearing', ['#.#', '...']],
    ['cropping unlit cells', ['#..', '#.']],
    ['clearing a new pattern', ['...', '###', '...', '#..']]
  ])('returns null after %s', (_description, rows) => {
    expect(findOverwrittenGrid(applyEdits(...rows))).toBeNull();
  });

  test('returns null after a crop is undone', () => {
    expect(findOverwrittenGrid(undoEdit(applyEdits('#.#', '###', '##')))).toBeNull();
  });
});
