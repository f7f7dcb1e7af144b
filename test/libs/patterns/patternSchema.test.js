import * as v from 'valibot';
import { createBlankGrid } from '../../../libs/patterns/grid';
import { patternSchema } from '../../../libs/patterns/patternSchema';
import { createPattern } from '../../support/patterns';

test.each([
  [5, 7, true],
  [64, 16, true],
  [4, 7, false],
  [65, 7, false],
  [5, 6, false],
  [5, 17, false]
])('the validity of a %i × %i pattern is %s', (width, height, expected) => {
  expect(v.is(patternSchema, createPattern(createBlankGrid({ width, height })))).toBe(expected);
});

test('rejects cells that do not fill the grid', () => {
  expect(v.is(patternSchema, createPattern({ cells: '0101' }))).toBe(false);
});
