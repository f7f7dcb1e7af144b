import { EMOJI_GLYPHS } from '../../../constants/emojiGlyphs';
import { findMissingCharacters } from '../../../libs/marquee/shaping';
import { drawText, parseRows } from './drawing';

function countDifferentDots(firstText, secondText) {
  const secondDots = drawText(secondText).join('');
  return [...drawText(firstText).join('')].filter((dot, index) => dot !== secondDots[index]).length;
}

describe('letters', () => {
  test('draws capitals as 5×7 with a one-column gap', () => {
    expect(drawText('HE')).toEqual(
      parseRows(`
        #...#.#####
        #...#.#....
        #...#.#....
        #####.####.
        #...#.#....
        #...#.#....
        #...#.#####`)
    );
  });

  test.each([
    ['A', 'R'],
    ['H', 'M'],
    ['H', 'W'],
    ['M', 'W']
  ])('draws %s and %s with at least five different dots', (first, second) => {
    expect(countDifferentDots(first, second)).toBeGreaterThanOrEqual(5);
  });

  test('slashes the zero to distinguish it from O', () => {
    expect(drawText('0O')).toEqual(
      parseRows(`
        .###...###.
        #...#.#...#
        #..##.#...#
        #.#.#.#...#
        ##..#.#...#
        #...#.#...#
        .###...###.`)
    );
  });

  test('puts an accent above a full-height capital', () => {
    expect(drawText('É').slice(3)).toEqual(drawText('E'));
  });

  test('draws a combining accent like the precomposed letter', () => {
    expect(drawText('e\u0301')).toEqual(drawText('\u00E9'));
  });

  test('draws styled letters as plain ones', () => {
    expect(drawText('𝐆𝐎')).toEqual(drawText('GO'));
  });

  test('draws Han level with the capitals', () => {
    expect(drawText('L日')).toEqual(
      parseRows(`
        #......######
        #......#....#
        #......#....#
        #......######
        #......#....#
        #......#....#
        #####..######`)
    );
  });

  test.each(['사', 'あ', '生'])('draws %s as 7×7', (character) => {
    expect(drawText(character).map((row) => row.length)).toEqual([7, 7, 7, 7, 7, 7, 7]);
  });
});

describe.each([
  'it’s “ON” – go…',
  'ÉÑÜŠ ąłčř',
  'Việt',
  'Γειά',
  'Привет',
  '사랑해',
  'ありがとう',
  '生日快乐',
  'שלום 2027',
  '50% €5 £3'
])('%s', (text) => {
  test('has no missing character', () => {
    expect(findMissingCharacters([text])).toEqual([]);
  });

  test('has a different glyph for each character', () => {
    const characters = [...new Set(`${text} `)];
    const drawings = new Set(characters.map((character) => drawText(character).join('\n')));
    expect(drawings.size).toBe(characters.length);
  });
});

describe('emoji', () => {
  test.each(EMOJI_GLYPHS)('draws $character from its drawing', ({ character, drawing }) => {
    expect(drawText(character)).toEqual(parseRows(drawing));
  });

  test.each([
    ['a variation selector', '\u2764\uFE0F', '\u2764'],
    ['a skin tone', '👍🏽', '👍'],
    ['a joined emoji', '❤️‍🔥', '❤'],
    ['the colour of a heart', '💙', '❤']
  ])('ignores %s', (_description, text, baseText) => {
    expect(drawText(`${text}A`)).toEqual(drawText(`${baseText}A`));
  });
});

describe('missing characters', () => {
  test('draws one blank glyph for a character of several code points', () => {
    expect(drawText('A🇫🇷B')).toEqual(drawText('A B'));
  });

  test('names each missing character once', () => {
    expect(findMissingCharacters(['A🦄🦄', '🇫🇷 🦄'])).toEqual(['🦄', '🇫🇷']);
  });

  test('does not name invisible characters', () => {
    expect(findMissingCharacters(['\uFE0FA\u200BB\u00A0C\u200F'])).toEqual([]);
  });
});
