/** Converts rows of '#' (lit) and '.' (unlit) to a grid. */
export function parseGrid(rows) {
  const cells = rows.join('').replaceAll('#', '1').replaceAll('.', '0');
  return { width: rows[0].length, height: rows.length, cells };
}

/** The inverse of parseGrid. */
export function formatGrid({ width, cells }) {
  return cells
    .replaceAll('1', '#')
    .replaceAll('0', '.')
    .match(new RegExp(`.{${width}}`, 'g'));
}

export function createPattern(overrides) {
  return {
    id: 'pattern-1',
    name: 'Crown',
    ...parseGrid(['.....', '#.#.#', '#.#.#', '#####', '#####', '#####', '.....']),
    createdAt: '2027-01-02T12:00:00.000Z',
    ...overrides
  };
}

/** Returns a grid of any size with a wave drawn across it. */
export function createWaveGrid(width, height) {
  const cells = Array.from({ length: width * height }, (_cell, index) => {
    const waveRow = ((height - 1) / 2) * (1 + 0.8 * Math.sin((index % width) / 3.4 - Math.PI / 2));
    return Math.abs(Math.floor(index / width) - waveRow) < 1.6 ? '1' : '0';
  });
  return { width, height, cells: cells.join('') };
}
