import { describeEditDate } from '../../../libs/signs/editDate';

const NOW_MS = new Date(2027, 0, 9, 0, 5).getTime();

test.each([
  ['after midnight', new Date(2027, 0, 9, 0, 1), { period: 'today' }],
  ['just before midnight', new Date(2027, 0, 8, 23, 59), { period: 'yesterday' }],
  ['earlier this year', new Date(2027, 0, 2), { period: 'earlier', date: '2 Jan' }],
  ['last year', new Date(2026, 11, 31), { period: 'earlier', date: '31 Dec 2026' }]
])('describes an edit made %s', (_description, editDate, expected) => {
  expect(describeEditDate(editDate.toISOString(), NOW_MS)).toEqual(expected);
});
