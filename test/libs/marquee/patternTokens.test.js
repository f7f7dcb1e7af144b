import { formatPatternToken } from '../../../libs/marquee/patternTokens';
import { countLitDots, createSolidPattern, drawText } from './drawing';

test('formats a name as a token', () => {
  expect(formatPatternToken('Crown')).toBe('{Crown}');
});

test('draws a token as the row-major cells of its pattern', () => {
  const pattern = { name: 'Flag', width: 5, height: 7, cells: '1111111100'.padEnd(35, '0') };
  expect(drawText('{Flag}', [pattern])).toEqual(['#####', '###..']);
});

test('draws braces that name no pattern as text', () => {
  expect(drawText('{Other}', [createSolidPattern('Crown', 5, 7)])).toEqual(drawText('{Other}'));
});

test('matches a name that contains braces', () => {
  expect(countLitDots(drawText('{a}{b}', [createSolidPattern('a}{b', 5, 7)]))).toBe(35);
});

test('centres 7-row text beside a 16-row pattern', () => {
  const rows = drawText('H{Tall}', [createSolidPattern('Tall', 5, 16)]);
  expect(rows.map((row) => row[0]).join('')).toBe('.....#######....');
});
