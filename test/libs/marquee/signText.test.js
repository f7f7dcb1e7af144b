import {
  countSignCharacters,
  findSignTextError,
  parseSignText
} from '../../../libs/marquee/signText';

describe('parseSignText', () => {
  test.each([
    ['splits at CRLF', 'GO\r\nTEAM', ['GO', 'TEAM']],
    ['splits at a Unicode line separator', 'GO\u2028TEAM', ['GO', 'TEAM']],
    ['replaces a tab with a space', 'GO\tTEAM', ['GO TEAM']],
    ['replaces a non-breaking space with a space', 'GO\u00A0TEAM', ['GO TEAM']],
    ['drops a trailing empty line', 'GO\r\n', ['GO']],
    ['keeps an empty line between lines', 'GO\n\nTEAM', ['GO', '', 'TEAM']],
    ['keeps repeated spaces inside a line', ' GO   TEAM ', ['GO   TEAM']],
    ['composes accents', 'e\u0301', ['\u00E9']],
    ['drops invisible characters', '\uFEFFG\u200BO\u0007', ['GO']],
    ['keeps the joiner of an emoji sequence', '👩\u200D🎤', ['👩\u200D🎤']],
    ['gives one empty line for blank text', ' \n\t', ['']]
  ])('%s', (_description, text, expected) => {
    expect(parseSignText(text)).toEqual(expected);
  });
});

describe('countSignCharacters', () => {
  test('counts user-perceived characters over all lines', () => {
    expect(countSignCharacters(['👍🏽🇫🇷', 'e\u0301'])).toBe(3);
  });
});

describe('findSignTextError', () => {
  test.each([
    ['rejects empty text', [''], 'empty'],
    ['accepts 500 characters', ['👍🏽'.repeat(500)], null],
    ['rejects 501 characters', ['A'.repeat(500), 'B'], 'tooLong'],
    ['accepts 4 lines', ['A', 'B', 'C', 'D'], null],
    ['rejects 5 lines', ['A', 'B', 'C', 'D', 'E'], 'tooManyLines']
  ])('%s', (_description, lines, expected) => {
    expect(findSignTextError(lines)).toBe(expected);
  });
});

test('keeps at most 30 combining marks on a character', () => {
  expect(parseSignText(`Q${'\u0301'.repeat(1000)}`)).toEqual([`Q${'\u0301'.repeat(30)}`]);
});
