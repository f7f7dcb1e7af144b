import { findSignsUsingPattern, renamePatternTokens } from '../../../libs/patterns/patternUsage';

test('only a whole token counts as a use', () => {
  const signs = [{ lines: ['HI', '{Crown}'] }, { lines: ['Crown {Crowns}'] }];

  expect(findSignsUsingPattern(signs, 'Crown')).toEqual([{ lines: ['HI', '{Crown}'] }]);
});

test('a rename rewrites every token and no other text', () => {
  const signs = [{ lines: ['{Crown} Crown {Crown}', '{Crown}'] }];

  expect(renamePatternTokens(signs, 'Crown', 'Hat')).toEqual([
    { lines: ['{Hat} Crown {Hat}', '{Hat}'] }
  ]);
});

test('a new name with dollar signs is inserted literally', () => {
  expect(renamePatternTokens([{ lines: ['{Crown}'] }], 'Crown', '$$ $&')).toEqual([
    { lines: ['{$$ $&}'] }
  ]);
});
