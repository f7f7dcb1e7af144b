import { SPORTS } from '../../constants/sports';
import { rallyRules } from './rally/rules';
import { tennisRules } from './tennis/rules';

const RULES_BY_FAMILY = { tennis: tennisRules, rally: rallyRules };

/** True for tennis and the rally sports, false for the timed sports. */
export function isPlayedInSets({ sport }) {
  return SPORTS[sport].family in RULES_BY_FAMILY;
}

/**
 * Returns the rules of a sport that is played in sets:
 *
 *   createScore(match)            the score before the first point
 *   addPoint(score, team, match)  the score after `team` wins a point
 *   getDecidedUnit(score)         'game', 'set', 'match' or null, for a result of addPoint
 *   getPhaseLabel(match), getServiceCourt(match), isChangeOfEnds(match), formatPoints(match, team)
 */
export function getSetRules({ sport }) {
  return RULES_BY_FAMILY[SPORTS[sport].family];
}
