import {
  applyAction,
  canUndo,
  clearHistory,
  createMatch,
  resetMatch,
  swapSides,
  undoAction
} from '../../../libs/scoring/match';
import { getDisplayOrder } from '../../../libs/scoring/teams';
import {
  applyAt,
  createTestMatch,
  HOME,
  ONE_SET_ALL,
  playPoints,
  SET_TO_A,
  SIX_ALL,
  WHOLE_MATCH
} from './matchBuilders';

describe('createMatch', () => {
  test('starts a live best-of-three match with team A serving', () => {
    expect(createTestMatch()).toMatchObject({
      status: 'live',
      serving: 'A',
      period: 1,
      periodCount: 3,
      sets: [{ a: 0, b: 0 }],
      winner: null
    });
  });

  test('normalizes a pasted team name', () => {
    const match = createTestMatch('tennis', { teamA: { ...HOME, name: '  Red\n Lions ' } });
    expect(match.teamA.name).toBe('Red Lions');
  });

  test('rejects an unknown sport by name', () => {
    expect(() => createTestMatch('squash')).toThrow('received squash');
  });
});

describe('applyAction', () => {
  test('records the action with a default value of 1', () => {
    const at = '2026-06-01T10:05:00.000Z';
    const match = applyAction(playPoints('A'), { type: 'score', team: 'B', at });
    expect(match.history[1]).toEqual({ type: 'score', team: 'B', value: 1, at });
  });

  test('counts each of several points with the same timestamp', () => {
    expect(playPoints('AAA')).toMatchObject({ gamePointsA: 3, pointLog: 'AAA' });
  });

  test('ignores a point after the end of the match', () => {
    const match = playPoints(WHOLE_MATCH);
    expect(playPoints('B', match)).toBe(match);
  });

  test.each([
    ['an action of another sport', 'foul', { team: 'A' }],
    ['a point for an unknown team', 'score', { team: 'C' }],
    ['a point with a value that the sport lacks', 'score', { team: 'A', value: 3 }]
  ])('ignores %s', (_description, type, fields) => {
    const match = createTestMatch();
    expect(applyAt(match, 0, type, fields)).toBe(match);
  });

  test('ending early keeps the partial score and names no winner', () => {
    expect(applyAt(playPoints('AAAAB'), 60, 'endMatch')).toMatchObject({
      status: 'finished',
      endedEarly: true,
      winner: null,
      sets: [{ a: 1, b: 0 }],
      gamePointsB: 1
    });
  });
});

describe('undoAction', () => {
  test.each([
    ['the first point', 'A'],
    ['a game', 'AAAA'],
    ['a set', SET_TO_A],
    ['a tiebreak', SIX_ALL + 'A'.repeat(7)],
    ['the end of the match', WHOLE_MATCH]
  ])('restores everything across %s', (_description, points) => {
    const { history, ...expected } = playPoints(points.slice(0, -1));
    expect(undoAction(playPoints(points))).toMatchObject(expected);
  });

  test('restores the server in a tiebreak', () => {
    const match = playPoints(`${SIX_ALL}ABA`);
    expect([match.serving, undoAction(match).serving]).toEqual(['A', 'B']);
  });

  test('reverts at most 50 actions', () => {
    let match = playPoints('AB'.repeat(27));
    while (canUndo(match)) match = undoAction(match);
    expect(match.pointLog).toBe('ABAB');
  });

  test('returns the same match when the history is empty', () => {
    const match = createTestMatch();
    expect(undoAction(match)).toBe(match);
  });
});

describe('swapSides', () => {
  test('scores stay with their team', () => {
    const swapped = swapSides(playPoints('AA'));
    const [topTeam] = getDisplayOrder(swapped);
    expect(playPoints(topTeam, swapped)).toMatchObject({ gamePointsA: 2, gamePointsB: 1 });
  });

  test('is not reverted by undo', () => {
    expect(getDisplayOrder(undoAction(swapSides(playPoints('A'))))).toEqual(['B', 'A']);
  });
});

describe('starting again', () => {
  const initial = createTestMatch('tennis', { firstServer: 'B', format: { noAd: true } });

  test('resetMatch keeps only the setup', () => {
    expect(resetMatch(playPoints(WHOLE_MATCH, initial))).toEqual(initial);
  });

  test('createMatch takes a finished match as the options of a rematch', () => {
    expect(createMatch({ ...playPoints(WHOLE_MATCH, initial), id: 'match-2' })).toEqual({
      ...initial,
      id: 'match-2'
    });
  });
});

test('a three-set match without its history serializes to under 1 kB', () => {
  const match = clearHistory(playPoints(ONE_SET_ALL + SIX_ALL + 'A'.repeat(7)));
  expect(JSON.stringify(match).length).toBeLessThan(1024);
});
