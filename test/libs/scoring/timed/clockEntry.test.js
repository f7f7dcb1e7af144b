import { parseClockEntry } from '../../../../libs/scoring/timed/clockEntry';
import { createTestMatch } from '../matchBuilders';

test.each([
  ['7', '24', { readingMs: 444_000 }],
  ['', '5', { readingMs: 5000 }],
  [' ７ ', '', { readingMs: 420_000 }],
  ['', '', { error: 'notNumber' }],
  ['1.5', '0', { error: 'notNumber' }],
  ['1', '60', { error: 'invalidSeconds' }],
  ['12', '01', { error: 'outOfRange' }]
])('parses minutes "%s" and seconds "%s" as %j', (minutes, seconds, expected) => {
  expect(parseClockEntry(createTestMatch('basketball'), { minutes, seconds })).toEqual(expected);
});
