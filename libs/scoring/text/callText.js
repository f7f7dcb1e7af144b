import { getLastDecision, shouldChangeEnds } from '../labels';
import { listPeriods } from '../scoreboard';
import { getCurrentSet, getLastScoredSet } from '../sets';
import { getLeader, getMatchScore, getOpponent, getPairValue, getTeam, sumPair } from '../teams';
import { getGamePoints, tennisRules } from '../tennis/rules';

const POINT_KEYS = ['love', 'fifteen', 'thirty', 'forty'];

/** Returns the values of a call about `pair`, from the side of `team`. 0 is spoken as `zeroKey`. */
function getCallValues(t, match, pair, team, zeroKey = 'love') {
  const describeValue = (id) => getPairValue(pair, id) || t(`scoreboard.calls.${zeroKey}`);
  return {
    name: getTeam(match, team).name,
    count: getPairValue(pair, team),
    first: describeValue(team),
    second: describeValue(getOpponent(team))
  };
}

/** `unit` is 'sets', 'games' or 'tiebreak'. */
function describeLead(t, match, unit, pair, zeroKey) {
  const leader = getLeader(pair);
  if (!leader) return t(`scoreboard.calls.${unit}All`, { count: pair.a });
  return t(`scoreboard.calls.${unit}Lead`, getCallValues(t, match, pair, leader, zeroKey));
}

function describePoints(t, match) {
  const points = getGamePoints(match);
  if (match.tiebreak) return describeLead(t, match, 'tiebreak', points, 'zero');
  const phase = tennisRules.getPhaseLabel(match);
  if (phase) {
    const name = phase.team && getTeam(match, phase.team).name;
    return t(`scoreboard.calls.${phase.type}`, { name });
  }
  const [server, receiver] = [match.serving, getOpponent(match.serving)].map((team) =>
    t(`scoreboard.calls.${POINT_KEYS[getPairValue(points, team)]}`)
  );
  return t(`scoreboard.calls.${getLeader(points) ? 'points' : 'pointsAll'}`, { server, receiver });
}

function listGameCalls(t, match, team) {
  const games = getCurrentSet(match);
  return [
    t('scoreboard.calls.game', { name: getTeam(match, team).name }),
    sumPair(games) === 1 ? t('scoreboard.calls.firstGame') : describeLead(t, match, 'games', games)
  ];
}

function listSetCalls(t, match, team) {
  const sets = getMatchScore(match);
  const setCall = t('scoreboard.calls.set', {
    ordinal: t(`scoreboard.calls.ordinals.${sumPair(sets)}`),
    ...getCallValues(t, match, getLastScoredSet(match), team)
  });
  return sumPair(sets) === 1 ? [setCall] : [setCall, describeLead(t, match, 'sets', sets)];
}

function listMatchCalls(t, match, team) {
  const setScores = listPeriods(match).map(({ score, tiebreakPoints, isMatchTiebreak }) =>
    isMatchTiebreak
      ? getCallValues(t, match, tiebreakPoints, team, 'zero')
      : getCallValues(t, match, score, team)
  );
  return [
    t('scoreboard.calls.match', getCallValues(t, match, getMatchScore(match), team)),
    ...setScores.map((values) => t('scoreboard.calls.setScore', values))
  ];
}

const CALLS_BY_DECISION = { game: listGameCalls, set: listSetCalls, match: listMatchCalls };

/** Returns the umpire's call after the last point of a tennis match. */
export function describeCall(t, match) {
  const decision = getLastDecision(match);
  const sentences = decision
    ? CALLS_BY_DECISION[decision.type](t, match, decision.team)
    : [describePoints(t, match)];
  if (decision && match.tiebreak) {
    sentences.push(t(`scoreboard.labels.${tennisRules.getPhaseLabel(match).type}`));
  }
  if (shouldChangeEnds(match)) sentences.push(t('scoreboard.labels.changeEnds'));
  return sentences.join('. ');
}
