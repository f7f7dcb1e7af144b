import { reorderCells } from '../../../libs/marquee/bidi';
import { shapeText } from '../../../libs/marquee/shaping';

function listFromLeftToRight(text) {
  const [{ cells, textDirection }] = shapeText([text], []).paragraphs;
  return reorderCells(cells, textDirection).map(({ character }) => character);
}

const [ALEF, BET] = ['\u05D0', '\u05D1'];

test('reverses Hebrew and keeps digits in order', () => {
  expect(listFromLeftToRight('שלום 2027')).toEqual([...'2027 ', ...[...'שלום'].reverse()]);
});

test('reverses only the Hebrew in a Latin line', () => {
  expect(listFromLeftToRight(`HI ${ALEF}${BET}`)).toEqual(['H', 'I', ' ', BET, ALEF]);
});

test('mirrors brackets in right-to-left text', () => {
  expect(listFromLeftToRight(`${ALEF}(${BET})`)).toEqual(['(', BET, ')', ALEF]);
});

test('keeps an emoji whole in right-to-left text', () => {
  expect(listFromLeftToRight(`${ALEF}👍🏽${BET}`)).toEqual([BET, '👍🏽', ALEF]);
});
