import { undoAction } from '../../../../libs/scoring/match';
import { getCounterValue } from '../../../../libs/scoring/timed/actions';
import { applyAt, createTestMatch, playPoints } from '../matchBuilders';

const BASKETBALL = createTestMatch('basketball');
const GENERAL = createTestMatch('general');

test.each([1, 2, 3])('a basket adds %i', (value) => {
  expect(applyAt(BASKETBALL, 0, 'score', { team: 'B', value })).toMatchObject({
    scoreA: 0,
    scoreB: value
  });
});

test('undoing +3 restores the previous score', () => {
  const match = applyAt(playPoints('AA', BASKETBALL), 0, 'score', { team: 'A', value: 3 });
  expect(undoAction(match).scoreA).toBe(2);
});

test.each(['foul', 'timeout'])('a %s counts for its team only', (counter) => {
  const match = applyAt(BASKETBALL, 0, counter, { team: 'B' });
  expect(['A', 'B'].map((team) => getCounterValue(match, counter, team))).toEqual([0, 1]);
});

test('minus lowers a general counter', () => {
  expect(applyAt(playPoints('AA', GENERAL), 0, 'score', { team: 'A', value: -1 }).scoreA).toBe(1);
});

test.each([
  ['minus at 0', GENERAL, 'score', -1],
  ['plus at 999', playPoints('A'.repeat(999), GENERAL), 'score', 1],
  ['a goal worth 2', createTestMatch('soccer'), 'score', 2],
  ['a foul in soccer', createTestMatch('soccer'), 'foul', 1]
])('%s is ignored', (_description, match, type, value) => {
  expect(applyAt(match, 0, type, { team: 'A', value })).toBe(match);
});

test('a general counter reaches 999', () => {
  expect(playPoints('A'.repeat(1000), GENERAL).scoreA).toBe(999);
});
