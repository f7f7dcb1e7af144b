import { DIRECTIONS } from '../../../constants/sign';
import { layoutSign } from '../../../libs/marquee/layout';
import { countLitDots, cropRows, drawFrame, drawText, parseRows } from './drawing';

const GRID = { columnCount: 24, rowCount: 11 };

describe('the first frame', () => {
  test('centres text that fits', () => {
    expect(drawFrame(layoutSign({ lines: ['L'] }, { columnCount: 9, rowCount: 9 }))).toEqual(
      parseRows(`
        .........
        ..#......
        ..#......
        ..#......
        ..#......
        ..#......
        ..#......
        ..#####..
        .........`)
    );
  });

  test.each(DIRECTIONS)('shows the start of long text that scrolls %s', (direction) => {
    const layout = layoutSign({ lines: ['TEAM GOES WILD'], direction }, { ...GRID, rowCount: 9 });
    expect(cropRows(drawFrame(layout))).toEqual(drawText('TEAM'));
  });

  test('shows the right end of long right-to-left text', () => {
    const layout = layoutSign({ lines: ['שלום לכולם'] }, GRID);
    expect(cropRows(drawFrame(layout))).toEqual(drawText('שלום'));
  });

  test('is dark for empty text', () => {
    expect(countLitDots(drawFrame(layoutSign({ lines: [''] }, GRID)))).toBe(0);
  });
});

describe('direction', () => {
  test.each([
    ['left', 'up'],
    ['right', 'down']
  ])('treats %s as %s for more than one line', (direction, expected) => {
    expect(layoutSign({ lines: ['A', 'B'], direction }, GRID).direction).toBe(expected);
  });

  test('is none for held text that fits', () => {
    expect(layoutSign({ lines: ['TEAM'], holdStill: true }, GRID).direction).toBe('none');
  });

  test('is up for held text that would be clipped', () => {
    expect(layoutSign({ lines: ['GO TEAM'], holdStill: true }, GRID).direction).toBe('up');
  });
});

describe('loop length', () => {
  test('is the width of the text plus half a panel', () => {
    expect(layoutSign({ lines: ['GO TEAM'] }, GRID)).toMatchObject({
      textLength: 41,
      loopLength: 53
    });
  });

  test('counts rows for vertical text', () => {
    expect(layoutSign({ lines: ['GO', 'TEAM'] }, GRID)).toMatchObject({
      textLength: 16,
      loopLength: 21
    });
  });

  test('grows to minLoopLength', () => {
    expect(layoutSign({ lines: ['GO TEAM'] }, { ...GRID, minLoopLength: 60 }).loopLength).toBe(60);
  });

  test('does not shrink to minLoopLength', () => {
    expect(layoutSign({ lines: ['GO TEAM'] }, { ...GRID, minLoopLength: 20 }).loopLength).toBe(53);
  });
});

test('reports the characters that have no glyph', () => {
  expect(layoutSign({ lines: ['GO 🦄'] }, GRID).missingCharacters).toEqual(['🦄']);
});
