import {
  createUniqueName,
  findPatternNameError,
  normalizePatternName
} from '../../../libs/patterns/patternNames';

test.each([
  ['Star', null],
  ['', 'empty'],
  ['{Star', 'hasBraces'],
  ['Star}', 'hasBraces'],
  ['CROWN', 'taken']
])('the error for the name "%s" is %s', (name, expected) => {
  expect(findPatternNameError(name, [{ name: 'Crown' }])).toBe(expected);
});

test('a pasted name loses the invisible characters that a sign would drop', () => {
  expect(normalizePatternName('\u200EGold\u00A0 cr\u00ADown\n')).toBe('Gold crown');
});

test('a default name takes the lowest free number', () => {
  const patterns = [{ name: 'drawing 1' }, { name: 'Drawing 3' }];

  expect(createUniqueName((number) => `Drawing ${number}`, patterns)).toBe('Drawing 2');
});
