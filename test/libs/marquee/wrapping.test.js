import { shapeText } from '../../../libs/marquee/shaping';
import { wrapCells } from '../../../libs/marquee/wrapping';

function wrapText(text, maxWidth) {
  const [{ cells }] = shapeText([text], []).paragraphs;
  return wrapCells(cells, maxWidth).map((line) => line.map(({ character }) => character).join(''));
}

test.each([
  ['keeps a line that fits exactly', 'GO TEAM', 41, ['GO TEAM']],
  ['breaks between words', 'GO TEAM', 40, ['GO', 'TEAM']],
  ['fills each line', 'A B C D E', 17, ['A B', 'C D', 'E']],
  ['drops every space at a break', 'GO    TEAM', 23, ['GO', 'TEAM']],
  ['breaks an overlong word between characters', 'BIRTHDAY', 17, ['BIR', 'THD', 'AY']],
  ['keeps punctuation with the Han character before it', '生日快乐！', 31, ['生日快', '乐！']]
])('%s', (_name, text, maxWidth, expected) => {
  expect(wrapText(text, maxWidth)).toEqual(expected);
});
