import { SPORTS, TEAMS } from '../../constants/sports';
import { getSetRules, isPlayedInSets } from './setRules';
import { getOpponent } from './teams';

const LABEL_PRIORITY = ['matchPoint', 'setPoint', 'gamePoint', 'breakPoint'];

/** Table tennis and badminton call a set a game. */
function getUnitName(match, unit) {
  return unit === 'set' ? SPORTS[match.sport].periodName : unit;
}

/** Counts the consecutive points on which `team` could win the current game or set. */
function countOpportunities(match, team) {
  const { addPoint, getDecidedUnit } = getSetRules(match);
  let count = 0;
  let score = match;
  while (getDecidedUnit(addPoint(score, team, match))) {
    count += 1;
    score = addPoint(score, getOpponent(team), match);
    if (getDecidedUnit(score)) break;
  }
  return count;
}

function getOpportunityLabel(match, team) {
  const { addPoint, getDecidedUnit } = getSetRules(match);
  const unit = getDecidedUnit(addPoint(match, team, match));
  if (!unit || (unit === 'game' && match.serving === team)) return null;
  const type = unit === 'game' ? 'breakPoint' : `${getUnitName(match, unit)}Point`;
  return { type, team, count: countOpportunities(match, team) };
}

/** True while a sport played in sets has a next point. */
export function hasNextPoint(match) {
  return isPlayedInSets(match) && match.status !== 'finished';
}

/**
 * Returns the labels of the next point, in display order:
 *
 *   { type: 'deuce' | 'decidingPoint' | 'tiebreak' | 'matchTiebreak' }
 *   { type: 'advantage', team }
 *   { type: 'matchPoint' | 'setPoint' | 'gamePoint' | 'breakPoint', team, count }
 *
 * A team gets only the highest label of the last kind.
 */
export function getLabels(match) {
  if (!hasNextPoint(match)) return [];
  const getPriority = (label) => LABEL_PRIORITY.indexOf(label.type);
  const opportunities = TEAMS.map((team) => getOpportunityLabel(match, team))
    .filter(Boolean)
    .sort((first, second) => getPriority(first) - getPriority(second));
  const phase = getSetRules(match).getPhaseLabel(match);
  return phase ? [phase, ...opportunities] : opportunities;
}

/** True when the teams change ends before the next point. */
export function shouldChangeEnds(match) {
  return hasNextPoint(match) && getSetRules(match).isChangeOfEnds(match);
}

/**
 * Returns `{ type: 'game' | 'set' | 'match', team }` for what the last point, or the end of a
 * timed match, decided. Returns null when it decided nothing.
 */
export function getLastDecision(match) {
  if (match.winner) return { type: 'match', team: match.winner };
  if (!hasNextPoint(match) || match.pointLog === '') return null;
  const unit = getSetRules(match).getDecidedUnit(match);
  return unit ? { type: getUnitName(match, unit), team: match.pointLog.slice(-1) } : null;
}
