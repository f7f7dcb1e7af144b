import { SPORT_IDS, TEAMS } from '../../../constants/sports';
import { getLabels } from '../../../libs/scoring/labels';
import { undoAction } from '../../../libs/scoring/match';
import { stopClock, syncClock } from '../../../libs/scoring/timed/clock';
import { applyStep, assertDuringPlay, SET_SPORT_IDS } from './matchArbitraries';
import { getTimeMs, playPoints } from './matchBuilders';

const TYPES_WITHOUT_UNDO = ['undo', 'startClock', 'pauseClock'];
const TYPES_THAT_MAY_STOP_CLOCK = ['setClock', 'endPeriod', 'endMatch'];

/** Tennis is played in 72 formats, so its steps are sampled to keep the tests quick. */
function getStride(sport) {
  return sport === 'tennis' ? 9 : 1;
}

/** Omits the oldest history entry once the limit is reached, as the next action drops it. */
function serializeForUndo(match) {
  return JSON.stringify({ ...match, history: match.history.slice(-49) });
}

function pauseAt(match, nowMs) {
  return { ...match, ...stopClock(match, nowMs), status: match.status.replace('live', 'paused') };
}

test.each(SPORT_IDS)('undo is the inverse of an action in %s', (sport) => {
  assertDuringPlay({ sport, stride: getStride(sport) }, (match, step) => {
    const next = applyStep(match, step);
    if (next === match || TYPES_WITHOUT_UNDO.includes(step.type)) return;
    const nowMs = getTimeMs(step.seconds);
    const [actual, expected] = [undoAction(next), syncClock(match, nowMs)]
      .map((state) =>
        TYPES_THAT_MAY_STOP_CLOCK.includes(step.type) ? pauseAt(state, nowMs) : state
      )
      .map(serializeForUndo);
    expect(actual).toBe(expected);
  });
});

test.each(SPORT_IDS)('a reloaded %s match continues and undoes identically', (sport) => {
  assertDuringPlay({ sport, stride: getStride(sport) }, (match, step) => {
    const reloaded = JSON.parse(JSON.stringify(match));
    expect(JSON.stringify(applyStep(reloaded, step))).toBe(JSON.stringify(applyStep(match, step)));
  });
});

test.each(SET_SPORT_IDS)(
  'match point shows exactly when the next point wins a %s match',
  (sport) => {
    assertDuringPlay({ sport }, (match) => {
      const labeledTeams = getLabels(match)
        .filter(({ type }) => type === 'matchPoint')
        .map(({ team }) => team);
      const expectedTeams = TEAMS.filter(
        (team) => !match.winner && playPoints(team, match).winner === team
      );
      expect(labeledTeams).toEqual(expectedTeams);
    });
  }
);
