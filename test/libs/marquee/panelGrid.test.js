import * as fc from 'fast-check';
import { DIRECTIONS, TEXT_SIZES } from '../../../constants/sign';
import { layoutSign } from '../../../libs/marquee/layout';
import { computePanelGrid } from '../../../libs/marquee/panelGrid';
import { countLitDots, createSolidPattern, drawFrame, drawText } from './drawing';

const PHONE = { width: 844, height: 390 };
const PATTERNS = [createSolidPattern('Huge', 64, 16)];

test.each([
  ['small', 41, 19],
  ['medium', 32, 15],
  ['large', 24, 11]
])('gives %s text %i×%i dots on a phone in landscape', (textSize, columnCount, rowCount) => {
  expect(computePanelGrid({ lines: ['GO'], textSize }, PHONE)).toEqual({ columnCount, rowCount });
});

test('is four characters wide in a 9:16 box', () => {
  expect(computePanelGrid({ lines: ['GO'] }, { width: 9, height: 16 })).toEqual({
    columnCount: 25,
    rowCount: 44
  });
});

test.each([
  ['accents and descenders', 'Ég', 14],
  ['a 16-row pattern', 'A{Huge}', 18]
])('adds rows for %s', (_description, text, expected) => {
  expect(computePanelGrid({ lines: [text] }, { ...PHONE, patterns: PATTERNS }).rowCount).toBe(
    expected
  );
});

test('adds columns so that vertical text keeps its longest word whole', () => {
  expect(computePanelGrid({ lines: ['HAPPY', 'BIRTHDAY'] }, PHONE).columnCount).toBe(55);
});

test('wraps held text when that makes the dots larger', () => {
  expect(computePanelGrid({ lines: ['WELCOME HOME'], holdStill: true }, PHONE)).toEqual({
    columnCount: 47,
    rowCount: 22
  });
});

describe('for any sign and box', () => {
  const TOKENS = ['W', 'i', 'É', 'g', ' ', '生', '🎂', 'ש', '{Huge}', 'CONGRATULATIONSTOYOU'];
  const DOT_COUNTS = new Map(
    TOKENS.map((token) => [token, countLitDots(drawText(token, PATTERNS))])
  );
  const tokenLine = fc.array(fc.constantFrom(...TOKENS), { maxLength: 8 });
  const examples = fc.record({
    tokenLines: fc.array(tokenLine, { minLength: 1, maxLength: 4 }),
    direction: fc.constantFrom(...DIRECTIONS),
    textSize: fc.constantFrom(...TEXT_SIZES),
    width: fc.integer({ min: 200, max: 1200 }),
    height: fc.integer({ min: 80, max: 1200 })
  });

  function checkLayouts(holdStill, checkLayout) {
    const property = fc.property(examples, ({ tokenLines, width, height, ...style }) => {
      const sign = { ...style, holdStill, lines: tokenLines.map((tokens) => tokens.join('')) };
      const grid = computePanelGrid(sign, { width, height, patterns: PATTERNS });
      const dotCount = tokenLines.flat().reduce((sum, token) => sum + DOT_COUNTS.get(token), 0);
      checkLayout(layoutSign(sign, { ...grid, patterns: PATTERNS }), dotCount);
    });
    fc.assert(property, { seed: 1 });
  }

  test('keeps every dot of scrolling text in the loop', () => {
    checkLayouts(false, (layout, dotCount) => {
      expect(layout.bitmap.dots.filter(Boolean)).toHaveLength(dotCount);
    });
  });

  test('shows every dot of held text at once', () => {
    checkLayouts(true, (layout, dotCount) => {
      expect(countLitDots(drawFrame(layout))).toBe(dotCount);
    });
  });
});
