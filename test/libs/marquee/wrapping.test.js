import { shapeText } from '../../../libs/marquee/shaping';
import { wrapCells } from '../../../libs/marquee/wrapping';

function wrapText(text, columnCount) {
  const [{ cells }] = shapeText([text], []).paragraphs;
  return wrapCells(cells, columnCount).map((line) =>
    line.map(({ character }) => character).join('')
  );
}

test.each([
  ['keeps a line that fits between the margins', 'GO TEAM', 47, ['GO TEAM']],
  ['breaks between words', 'GO TEAM', 46, ['GO', 'TEAM']],
  ['fills each line', 'A B C D E', 20, ['A B', 'C D', 'E']],
  ['extends a word into the margins to keep it whole', 'TEAM', 23, ['TEAM']],
  ['drops every space at a break', 'GO    TEAM', 23, ['GO', 'TEAM']],
  ['breaks an overlong word between characters', 'BIRTHDAY', 20, ['BIR', 'THD', 'AY']],
  ['keeps punctuation with the Han character before it', '生日快乐！', 31, ['生日快', '乐！']]
])('%s', (_description, text, columnCount, expected) => {
  expect(wrapText(text, columnCount)).toEqual(expected);
});
