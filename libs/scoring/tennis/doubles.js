import { getCurrentSet } from '../sets';
import { getPairValue, getTeam, sumPair } from '../teams';
import { getGamePoints } from './rules';

function hasPartners(match, team) {
  return match.sport === 'tennis' && getTeam(match, team).players !== undefined;
}

/**
 * Returns `{ index, name }` of the partner who serves the current or next service turn of `team`,
 * or null in singles. `name` is '' for an unnamed player.
 */
export function getServingPlayer(match, team) {
  if (!hasPartners(match, team)) return null;
  const turnCount = getPairValue(match.serviceTurns, team);
  const index = (turnCount + getPairValue(match.serveOrderChanges, team)) % 2;
  return { index, name: getTeam(match, team).players[index] };
}

/** A doubles team may change its order until it has served its first point of the set. */
export function canChangeServeOrder(match, team) {
  if (match.status === 'finished' || !hasPartners(match, team)) return false;
  const gameCount = sumPair(getCurrentSet(match));
  const pointCount = sumPair(getGamePoints(match));
  const isServing = match.serving === team;
  if (match.tiebreak) return gameCount === 0 && pointCount <= (isServing ? 1 : 0);
  return isServing ? gameCount <= 1 && pointCount === 0 : gameCount === 0;
}
