// Action handlers of tennis and the rally sports. match.js describes the handler contract.
import { SPORTS } from '../../constants/sports';
import { getSetRules } from './setRules';
import { addToPair } from './teams';
import { canChangeServeOrder } from './tennis/doubles';

const UNFINISHED = { status: 'live', endedAt: null, endedEarly: false };

function scorePoint(match, { team, value, at }) {
  if (!team || !SPORTS[match.sport].scoreValues.includes(value)) return null;
  const next = {
    ...getSetRules(match).addPoint(match, team, match),
    pointLog: match.pointLog + team
  };
  return next.winner ? { ...next, status: 'finished', endedAt: at } : next;
}

/** Replays the log without its last point, so `history` needs no copy of earlier scores. */
function undoPoint(match) {
  const { createScore, addPoint } = getSetRules(match);
  const pointLog = match.pointLog.slice(0, -1);
  let score = createScore(match);
  for (const team of pointLog) score = addPoint(score, team, match);
  return { ...score, ...UNFINISHED, pointLog };
}

function countServeOrderChange(match, team, value) {
  return { serveOrderChanges: addToPair(match.serveOrderChanges, team, value) };
}

export const SET_ACTIONS = {
  score: { apply: scorePoint, undo: undoPoint },
  changeServeOrder: {
    apply: (match, { team }) =>
      team && canChangeServeOrder(match, team) ? countServeOrderChange(match, team, 1) : null,
    undo: (match, { team }) => countServeOrderChange(match, team, -1)
  },
  endMatch: {
    apply: (match, { at }) => ({ status: 'finished', endedAt: at, endedEarly: true }),
    undo: () => UNFINISHED
  }
};
