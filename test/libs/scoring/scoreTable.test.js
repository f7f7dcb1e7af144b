import { layoutScoreTable } from '../../../libs/scoring/scoreTable';
import {
  createTennisMatch,
  createTestMatch,
  HOME,
  ONE_SET_ALL,
  playPoints,
  SET_TO_A,
  SIX_ALL
} from './matchBuilders';

const PHONE_TABLE_WIDTH = 332;
const SMALL_PHONE_TABLE_WIDTH = 262;

function listColumnValues(match, field) {
  const { columns } = layoutScoreTable(match, PHONE_TABLE_WIDTH, 1);
  return columns.map((column) => Math.round(column[field]));
}

test('spaces sets evenly, with or without a superscript', () => {
  const match = playPoints(`${SET_TO_A}${SIX_ALL}BBBBBBB`);
  expect(listColumnValues(match, 'gap')).toEqual([26, 26, 0]);
});

test('leaves a gap for the superscript of the last set', () => {
  const match = playPoints(`${SIX_ALL}BBBBBBB`, createTennisMatch({ setsToWin: 1 }));
  expect(listColumnValues(match, 'gap')).toEqual([11]);
});

test('gives every game of a rally sport the same width', () => {
  const match = playPoints('A'.repeat(12), createTestMatch('tableTennis'));
  expect(listColumnValues(match, 'digitCount')).toEqual([2, 2]);
});

test('widens only the column of a match tiebreak', () => {
  const points = ONE_SET_ALL + 'A'.repeat(10);
  const match = playPoints(points, createTennisMatch({ finalSet: 'matchTiebreak' }));
  expect(listColumnValues(match, 'digitCount')).toEqual([1, 1, 2]);
});

test('shrinks the digits to keep a long name legible on a small phone', () => {
  const match = playPoints(
    'A'.repeat(50) + 'B'.repeat(50),
    createTestMatch('volleyball', { teamA: { ...HOME, name: 'Northumberland Hawks' } })
  );
  expect(layoutScoreTable(match, SMALL_PHONE_TABLE_WIDTH, 1)).toMatchObject({
    digitSize: 11,
    maxNameSize: 12
  });
});
