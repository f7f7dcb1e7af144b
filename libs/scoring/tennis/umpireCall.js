import { getLastDecision } from '../labels';
import { getCurrentSet, getLastScoredSet } from '../sets';
import { getLeader, getOpponent, getPairValue, getTeam } from '../teams';
import { getGamePoints, tennisRules } from './rules';

const POINT_KEYS = ['love', 'fifteen', 'thirty', 'forty'];

function createPhrase(key, values = {}) {
  return { key, values };
}

/** `unit` is 'games' or 'tiebreak'. A trailing score of 0 has its own key, as it is a word. */
function describeLead(match, unit, pair) {
  const leader = getLeader(pair);
  if (!leader) return createPhrase(`${unit}All`, { count: pair.a });
  const trailing = Math.min(pair.a, pair.b);
  return createPhrase(trailing === 0 ? `${unit}LeadToZero` : `${unit}Lead`, {
    name: getTeam(match, leader).name,
    count: Math.max(pair.a, pair.b),
    trailing
  });
}

function describePoints(match) {
  const points = getGamePoints(match);
  if (match.tiebreak) return describeLead(match, 'tiebreak', points);
  const phase = tennisRules.getPhaseLabel(match);
  if (phase?.team) return createPhrase('advantage', { name: getTeam(match, phase.team).name });
  if (phase) return createPhrase(phase.type);
  if (points.a === points.b) return createPhrase('pointsAll', { points: POINT_KEYS[points.a] });
  return createPhrase('points', {
    server: POINT_KEYS[getPairValue(points, match.serving)],
    receiver: POINT_KEYS[getPairValue(points, getOpponent(match.serving))]
  });
}

function describeDecision(match, { type, team }) {
  const { name } = getTeam(match, team);
  if (type === 'match') return [createPhrase('match', { name })];
  if (type === 'game') {
    return [createPhrase('game', { name }), describeLead(match, 'games', getCurrentSet(match))];
  }
  const { a, b } = getLastScoredSet(match);
  const trailing = Math.min(a, b);
  const key = trailing === 0 ? 'setToZero' : 'set';
  return [createPhrase(key, { name, count: Math.max(a, b), trailing })];
}

/**
 * Returns the call for the last point as `{ key, values }` phrases for i18next, in spoken order.
 * `server`, `receiver` and `points` are themselves keys: love, fifteen, thirty or forty.
 *
 *   points              {server} {receiver}
 *   pointsAll           {points} all
 *   advantage           Advantage {name}
 *   tiebreakLead        {count} {trailing}, {name}
 *   tiebreakLeadToZero  {count} zero, {name}
 *   tiebreakAll         {count} all
 *   game                Game, {name}
 *   gamesLead           {name} leads {count} games to {trailing}
 *   gamesLeadToZero     {name} leads {count} game(s) to love
 *   gamesAll            {count} game(s) all
 *   set                 Game and set, {name}, {count} games to {trailing}
 *   setToZero           Game and set, {name}, {count} games to love
 *   match               Game, set and match, {name}
 *   deuce, decidingPoint, tiebreak, matchTiebreak (no values)
 */
export function getUmpireCall(match) {
  if (match.sport !== 'tennis' || match.pointLog === '' || match.endedEarly) return [];
  const decision = getLastDecision(match);
  if (!decision) return [describePoints(match)];
  const phrases = describeDecision(match, decision);
  if (!match.tiebreak) return phrases;
  return [...phrases, createPhrase(tennisRules.getPhaseLabel(match).type)];
}
