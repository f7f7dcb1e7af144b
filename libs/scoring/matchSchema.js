import * as v from 'valibot';
import {
  MAX_SCORE,
  MAX_UNDO_COUNT,
  SPORT_IDS,
  SPORTS,
  TEAMS,
  TENNIS_FORMAT_OPTIONS
} from '../../constants/sports';
import { colorSchema, createIntegerSchema, idSchema, timestampSchema } from '../schemas';
import { SET_ACTIONS } from './setActions';

function createSportSchema(family) {
  return v.picklist(SPORT_IDS.filter((sport) => SPORTS[sport].family === family));
}

function createHistorySchema(entrySchema) {
  return v.pipe(v.array(entrySchema), v.maxLength(MAX_UNDO_COUNT));
}

const countSchema = createIntegerSchema(0);
const positiveCountSchema = createIntegerSchema(1);
const scoreSchema = createIntegerSchema(0, MAX_SCORE);
const targetSchema = createIntegerSchema(1, MAX_SCORE);
const teamIdSchema = v.picklist(TEAMS);
const pairSchema = v.object({ a: countSchema, b: countSchema });

const teamSchema = v.object({
  name: v.pipe(v.string(), v.nonEmpty()),
  color: colorSchema,
  players: v.optional(v.strictTuple([v.string(), v.string()]))
});

const clockEntries = {
  clockMs: countSchema,
  injuryMs: countSchema,
  clockRunning: v.boolean(),
  clockStartedAt: v.nullable(timestampSchema),
  status: v.picklist(['setup', 'live', 'paused', 'periodEnd', 'finished'])
};
const stoppedClockEntries = {
  ...clockEntries,
  clockRunning: v.literal(false),
  clockStartedAt: v.null()
};

const periodEntries = {
  period: positiveCountSchema,
  sets: v.pipe(v.array(pairSchema), v.nonEmpty()),
  foulsA: countSchema,
  foulsB: countSchema
};

const actionEntries = {
  team: v.nullable(teamIdSchema),
  value: v.pipe(v.number(), v.safeInteger()),
  at: timestampSchema,
  startsMatch: v.optional(v.literal(true))
};

const matchEntries = {
  ...clockEntries,
  ...periodEntries,
  id: idSchema,
  teamA: teamSchema,
  teamB: teamSchema,
  firstServer: teamIdSchema,
  serving: teamIdSchema,
  winner: v.nullable(teamIdSchema),
  scoreA: scoreSchema,
  scoreB: scoreSchema,
  periodCount: positiveCountSchema,
  timeoutsA: countSchema,
  timeoutsB: countSchema,
  gamePointsA: countSchema,
  gamePointsB: countSchema,
  tiebreak: v.boolean(),
  serveOrderChanges: pairSchema,
  sidesSwapped: v.boolean(),
  startedAt: v.nullable(timestampSchema),
  endedAt: v.nullable(timestampSchema),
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

const tennisFormatSchema = v.object({
  setsToWin: targetSchema,
  gamesPerSet: targetSchema,
  tiebreakAt: targetSchema,
  noAd: v.boolean(),
  finalSet: v.picklist(TENNIS_FORMAT_OPTIONS.finalSet)
});

const rallyFormatSchema = v.object({
  setsToWin: targetSchema,
  pointsPerSet: targetSchema,
  finalSetPoints: targetSchema,
  pointCap: v.nullable(targetSchema),
  changeEndsAt: targetSchema
});

const timedFormatSchema = v.object({
  periodCount: positiveCountSchema,
  periodMs: countSchema,
  overtimeMs: countSchema,
  hasClock: v.optional(v.boolean())
});

export const formatSchema = v.union([tennisFormatSchema, rallyFormatSchema, timedFormatSchema]);

const tennisMatchSchema = v.object({
  ...setMatchEntries,
  sport: createSportSchema('tennis'),
  format: tennisFormatSchema,
  tiebreakScores: v.array(v.object({ setNumber: positiveCountSchema, ...pairSchema.entries })),
  serviceTurns: pairSchema
});

const rallyMatchSchema = v.object({
  ...setMatchEntries,
  sport: createSportSchema('rally'),
  format: rallyFormatSchema
});

const timedHistoryEntrySchema = v.variant('type', [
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

const timedMatchSchema = v.object({
  ...matchEntries,
  sport: createSportSchema('timed'),
  format: timedFormatSchema,
  history: createHistorySchema(timedHistoryEntrySchema)
});

/** Validates a stored Match. No function of libs/scoring throws on its output. */
export const matchSchema = v.pipe(
  v.variant('sport', [tennisMatchSchema, rallyMatchSchema, timedMatchSchema]),
  v.check(
    (match) => match.clockRunning === (match.clockStartedAt !== null),
    'clockStartedAt must be set exactly when clockRunning is true'
  )
);
