import * as v from 'valibot';
import i18n from '../../../i18n';
import { SPORT_IDS } from '../../../constants/sports';
import { getLabels, getLastDecision, shouldChangeEnds } from '../../../libs/scoring/labels';
import { canUndo, resetMatch, undoAction } from '../../../libs/scoring/match';
import { matchSchema } from '../../../libs/scoring/matchSchema';
import { getResult } from '../../../libs/scoring/result';
import { getServe, listPeriods } from '../../../libs/scoring/scoreboard';
import { getStatisticRows } from '../../../libs/scoring/statisticRows';
import { computeMomentum, listGames } from '../../../libs/scoring/statistics';
import { describeCall } from '../../../libs/scoring/text/callText';
import { getPeriodOptions } from '../../../libs/scoring/timed/periods';
import { assertDuringPlay } from './matchArbitraries';
import { applyAt, createTestMatch, HOME, playPoints } from './matchBuilders';

const ENGINE_FUNCTIONS = [
  getLabels,
  getLastDecision,
  shouldChangeEnds,
  getResult,
  getServe,
  listPeriods,
  getStatisticRows,
  computeMomentum,
  listGames,
  (match) => match.sport === 'tennis' && describeCall(i18n.t, match),
  getPeriodOptions,
  resetMatch
];
const REPLACEMENT_VALUES = [
  undefined,
  null,
  true,
  0,
  1,
  999,
  '',
  'B',
  'A'.repeat(200),
  'finished',
  'periodEnd',
  ...SPORT_IDS,
  [],
  {},
  [{ a: 50, b: 50 }]
];

function runEngine(initial) {
  let match = applyAt(playPoints('ABAAAA', initial), 0, 'endMatch');
  const states = [initial, match];
  while (canUndo(match)) {
    match = undoAction(match);
    states.push(match);
  }
  states.forEach((state) => ENGINE_FUNCTIONS.forEach((engineFunction) => engineFunction(state)));
}

test.each(SPORT_IDS)('accepts a %s match in play without changing it', (sport) => {
  assertDuringPlay({ sport, stride: 19 }, (match) => {
    expect(v.parse(matchSchema, match)).toEqual(match);
  });
});

test.each(SPORT_IDS)('no accepted change to a field of a %s match crashes the engine', (sport) => {
  const match = applyAt(playPoints('AAAAB', createTestMatch(sport)), 0, 'endPeriod');
  const accepted = Object.keys(match)
    .flatMap((field) => REPLACEMENT_VALUES.map((value) => ({ ...match, [field]: value })))
    .map((record) => v.safeParse(matchSchema, record))
    .filter(({ success }) => success);
  expect(() => accepted.forEach(({ output }) => runEngine(output))).not.toThrow();
});

test.each([
  ['an unknown sport', 'tennis', { sport: 'squash' }],
  ['the format of another sport', 'tennis', { sport: 'badminton' }],
  ['no sets', 'tennis', { sets: [] }],
  ['a point for an unknown team', 'tennis', { pointLog: 'ABC' }],
  ['a color that is not hex', 'tennis', { teamA: { ...HOME, color: 'red' } }],
  ['a negative score', 'general', { scoreA: -1 }],
  ['a running clock without a start time', 'soccer', { clockRunning: true }],
  ['an unreadable timestamp', 'soccer', { startedAt: 'noon' }],
  [
    'a history entry that cannot be undone',
    'soccer',
    { history: [{ type: 'nextPeriod', team: null, value: 1, at: '2026-06-01T10:00:00.000Z' }] }
  ]
])('rejects %s', (_description, sport, fields) => {
  expect(v.is(matchSchema, { ...createTestMatch(sport), ...fields })).toBe(false);
});
