import * as v from 'valibot';
import {
  MAX_SCORE,
  MAX_UNDO_COUNT,
  SPORT_IDS,
  SPORTS,
  TEAMS,
  TENNIS_FORMAT_OPTIONS
} from '../../constants/sports';
import { colorSchema, createIntegerSchema, idSchema } from '../schemas';
import { SET_ACTIONS } from './setActions';

function createSportSchema(family) {
  return v.picklist(SPORT_IDS.filter((sport) => SPORTS[sport].family === family));
}

function createHistorySchema(entrySchema) {
  return v.pipe(v.array(entrySchema), v.maxLength(MAX_UNDO_COUNT));
}

const count = createIntegerSchema(0);
const positiveCount = createIntegerSchema(1);
const score = createIntegerSchema(0, MAX_SCORE);
const target = createIntegerSchema(1, MAX_SCORE);
const teamId = v.picklist(TEAMS);
const pair = v.object({ a: count, b: count });
const timestamp = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text)), 'Expected an ISO timestamp')
);

const team = v.object({
  name: v.pipe(v.string(), v.nonEmpty()),
  color: colorSchema,
  players: v.optional(v.strictTuple([v.string(), v.string()]))
});

const clockEntries = {
  clockMs: count,
  injuryMs: count,
  clockRunning: v.boolean(),
  clockStartedAt: v.nullable(timestamp),
  status: v.picklist(['setup', 'live', 'paused', 'periodEnd', 'finished'])
};
const stoppedClockEntries = {
  ...clockEntries,
  clockRunning: v.literal(false),
  clockStartedAt: v.null()
};

const periodEntries = {
  period: positiveCount,
  sets: v.pipe(v.array(pair), v.nonEmpty()),
  foulsA: count,
  foulsB: count
};

const actionEntries = {
  team: v.nullable(teamId),
  value: v.pipe(v.number(), v.safeInteger()),
  at: timestamp,
  startsMatch: v.optional(v.literal(true))
};

const matchEntries = {
  ...clockEntries,
  ...periodEntries,
  id: idSchema,
  teamA: team,
  teamB: team,
  firstServer: teamId,
  serving: teamId,
  winner: v.nullable(teamId),
  scoreA: score,
  scoreB: score,
  periodCount: positiveCount,
  timeoutsA: count,
  timeoutsB: count,
  gamePointsA: count,
  gamePointsB: count,
  tiebreak: v.boolean(),
  serveOrderChanges: pair,
  sidesSwapped: v.boolean(),
  startedAt: v.nullable(timestamp),
  endedAt: v.nullable(timestamp),
  endedEarly: v.boolean(),
  pointLog: v.pipe(v.string(), v.regex(/^[AB]*$/))
};

const setMatchEntries = {
  ...matchEntries,
  ...stoppedClockEntries,
  history: createHistorySchema(
    v.object({ ...actionEntries, type: v.picklist(Object.keys(SET_ACTIONS)) })
  )
};

const tennisFormat = v.object({
  setsToWin: target,
  gamesPerSet: target,
  tiebreakAt: target,
  noAd: v.boolean(),
  finalSet: v.picklist(TENNIS_FORMAT_OPTIONS.finalSet)
});

const rallyFormat = v.object({
  setsToWin: target,
  pointsPerSet: target,
  finalSetPoints: target,
  pointCap: v.nullable(target),
  changeEndsAt: target
});

const timedFormat = v.object({
  periodCount: positiveCount,
  periodMs: count,
  overtimeMs: count,
  hasClock: v.optional(v.boolean())
});

export const formatSchema = v.union([tennisFormat, rallyFormat, timedFormat]);

const tennisMatch = v.object({
  ...setMatchEntries,
  sport: createSportSchema('tennis'),
  format: tennisFormat,
  tiebreakScores: v.array(v.object({ setNumber: positiveCount, ...pair.entries })),
  serviceTurns: pair
});

const rallyMatch = v.object({
  ...setMatchEntries,
  sport: createSportSchema('rally'),
  format: rallyFormat
});

const timedHistoryEntry = v.variant('type', [
  v.object({ ...actionEntries, type: v.picklist(['score', 'foul', 'timeout']) }),
  v.object({
    ...actionEntries,
    type: v.picklist(['setClock', 'endPeriod', 'endMatch']),
    previous: v.object(stoppedClockEntries)
  }),
  v.object({
    ...actionEntries,
    type: v.literal('nextPeriod'),
    previous: v.object({ ...stoppedClockEntries, ...periodEntries })
  })
]);

const timedMatch = v.object({
  ...matchEntries,
  sport: createSportSchema('timed'),
  format: timedFormat,
  history: createHistorySchema(timedHistoryEntry)
});

/** Validates a stored Match. No function of libs/scoring throws on its output. */
export const matchSchema = v.pipe(
  v.variant('sport', [tennisMatch, rallyMatch, timedMatch]),
  v.check(
    (match) => match.clockRunning === (match.clockStartedAt !== null),
    'clockStartedAt must be set exactly when clockRunning is true'
  )
);
