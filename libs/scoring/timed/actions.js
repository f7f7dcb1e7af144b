// Action handlers of basketball, soccer and general. match.js describes the handler contract.
import { MAX_SCORE, SPORTS } from '../../../constants/sports';
import { getCurrentSet, replaceCurrentSet } from '../sets';
import { addToPair } from '../teams';
import { CLOCK_ACTIONS } from './clockActions';
import { hasTimedPeriods, PERIOD_ACTIONS } from './periods';

const MAX_COUNTER_VALUE = 99;
const COUNTER_FIELDS = { foul: 'fouls', timeout: 'timeouts' };

/** `counter` is 'foul' or 'timeout'. */
export function getCounterValue(match, counter, team) {
  return match[COUNTER_FIELDS[counter] + team];
}

function addToCounter(match, { type, team }, value) {
  if (!team || !SPORTS[match.sport].counters.includes(type)) return null;
  const total = getCounterValue(match, type, team) + value;
  return total < 0 || total > MAX_COUNTER_VALUE ? null : { [COUNTER_FIELDS[type] + team]: total };
}

/** A negative `value` is an undo. The general counter also subtracts, so it keeps no log. */
function addToPointLog(match, team, value) {
  if (!hasTimedPeriods(match)) return match.pointLog;
  return value > 0 ? match.pointLog + team.repeat(value) : match.pointLog.slice(0, value);
}

/** `sets` holds one pair per period: the points scored in it. */
function addToScore(match, team, value) {
  if (!team) return null;
  const total = match[`score${team}`] + value;
  if (total < 0 || total > MAX_SCORE) return null;
  const periodScore = addToPair(getCurrentSet(match), team, value);
  return {
    [`score${team}`]: total,
    sets: replaceCurrentSet(match, periodScore),
    pointLog: addToPointLog(match, team, value)
  };
}

const counterHandler = {
  apply: (match, action) => addToCounter(match, action, 1),
  undo: (match, action) => addToCounter(match, action, -1)
};

export const TIMED_ACTIONS = {
  score: {
    apply: (match, { team, value }) =>
      SPORTS[match.sport].scoreValues.includes(value) ? addToScore(match, team, value) : null,
    undo: (match, { team, value }) => addToScore(match, team, -value)
  },
  foul: counterHandler,
  timeout: counterHandler,
  ...CLOCK_ACTIONS,
  ...PERIOD_ACTIONS
};
