import { fitTextSize, measureNamesEm, measureTextEm } from '../../../../libs/scoring/text/textSize';

test.each([
  ['Hill', 54],
  ['Home', 33],
  ['HOME', 31],
  ['東京大学', 25]
])('fits "%s" in 100 points at size %i', (text, expectedSize) => {
  expect(fitTextSize(measureTextEm(text), 100)).toBe(expectedSize);
});

test('never fits text below 12 points', () => {
  expect(fitTextSize(measureTextEm('W'.repeat(20)), 100)).toBe(12);
});

test('measures a name by its longer line when wrapped', () => {
  expect(measureNamesEm({ teamA: { name: 'WW WWW' }, teamB: { name: 'W' } })).toBe(3);
});
