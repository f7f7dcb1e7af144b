import { undoAction } from '../../../../libs/scoring/match';
import { getServe } from '../../../../libs/scoring/scoreboard';
import { canChangeServeOrder } from '../../../../libs/scoring/tennis/doubles';
import {
  applyAt,
  AWAY,
  createTestMatch,
  HOME,
  ONE_SET_ALL,
  playPoints,
  SET_TO_A,
  SIX_ALL
} from '../matchBuilders';

const DOUBLES = createTestMatch('tennis', {
  teamA: { ...HOME, players: ['A1', 'A2'] },
  teamB: { ...AWAY, players: ['B1', 'B2'] },
  format: { finalSet: 'matchTiebreak' }
});

function getServerName(points, match = DOUBLES) {
  return getServe(playPoints(points, match)).player.name;
}

test('the four players serve games in rotation', () => {
  const names = [0, 1, 2, 3, 4].map((gameCount) => getServerName('AAAA'.repeat(gameCount)));
  expect(names).toEqual(['A1', 'B1', 'A2', 'B2', 'A1']);
});

test('the rotation continues through a tiebreak', () => {
  const points = 'ABABABABA';
  const names = [...points].map((_, index) => getServerName(SIX_ALL + points.slice(0, index)));
  expect(names).toEqual(['A1', 'B1', 'B1', 'A2', 'A2', 'B2', 'B2', 'A1', 'A1']);
});

describe('changing the order', () => {
  const changed = applyAt(playPoints(SET_TO_A, DOUBLES), 0, 'changeServeOrder', { team: 'A' });

  test('makes the other partner serve first, and leaves the opponents’ order', () => {
    const names = [0, 1, 2].map((gameCount) => getServerName('AAAA'.repeat(gameCount), changed));
    expect(names).toEqual(['A1', 'B2', 'A2']);
  });

  test('can be undone', () => {
    expect(getServerName('', undoAction(changed))).toBe('A2');
  });

  test('survives undoing a later point', () => {
    expect(getServerName('', undoAction(playPoints('A', changed)))).toBe('A1');
  });

  test('is ignored in singles', () => {
    const singles = createTestMatch();
    expect(applyAt(singles, 0, 'changeServeOrder', { team: 'A' })).toBe(singles);
  });

  test.each([
    ['at the start of a set', ['A', 'B'], SET_TO_A],
    ['during game 1', ['B'], 'A'],
    ['before game 2', ['B'], 'AAAA'],
    ['during game 2', [], 'AAAAA'],
    ['before game 3', [], 'AAAAAAAA'],
    ['at the start of a tiebreak', [], SIX_ALL],
    ['at the start of a match tiebreak', ['A', 'B'], ONE_SET_ALL],
    ['after point 1 of a match tiebreak', ['B'], `${ONE_SET_ALL}A`]
  ])('%s is open to %j', (_description, expectedTeams, points) => {
    const match = playPoints(points, DOUBLES);
    expect(['A', 'B'].filter((team) => canChangeServeOrder(match, team))).toEqual(expectedTeams);
  });
});
