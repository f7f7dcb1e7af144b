import * as fc from 'fast-check';
import { SPORT_IDS, SPORTS, TEAMS, TENNIS_FORMAT_OPTIONS } from '../../../constants/sports';
import { undoAction } from '../../../libs/scoring/match';
import { applyAt, createTestMatch, HOME } from './matchBuilders';

const SEED = 7068;
const MIN_RUNS_PER_SPORT = 10;

const team = fc.constantFrom(...TEAMS);

function listTennisFormats() {
  const options = TENNIS_FORMAT_OPTIONS;
  return options.gamesPerSet
    .flatMap((gamesPerSet) =>
      options.tiebreakAt[gamesPerSet].map((tiebreakAt) => ({ gamesPerSet, tiebreakAt }))
    )
    .flatMap((format) => options.setsToWin.map((setsToWin) => ({ ...format, setsToWin })))
    .flatMap((format) => options.finalSet.map((finalSet) => ({ ...format, finalSet })))
    .flatMap((format) => [false, true].map((noAd) => ({ ...format, noAd })));
}

function listFormats(sport) {
  if (sport === 'tennis') return listTennisFormats();
  if (sport === 'general') return [{ hasClock: false }, { hasClock: true }];
  return Object.values(SPORTS[sport].presets);
}

/** Generates a match before its first action. */
function createMatchArbitrary(sport, format) {
  return fc
    .record({
      firstServer: team,
      format: fc.constant(format),
      teamA: fc.constantFrom(HOME, { ...HOME, players: ['A1', ''] })
    })
    .map((options) => createTestMatch(sport, options));
}

function createStepArbitrary(weight, types, values = [1]) {
  const arbitrary = fc.record({
    type: fc.constantFrom(...types),
    team,
    value: fc.constantFrom(...values),
    // Unordered, so that the device clock also goes backwards.
    seconds: fc.integer({ min: 0, max: 4000 })
  });
  return { weight, arbitrary };
}

const setStep = fc.oneof(
  createStepArbitrary(400, ['score']),
  createStepArbitrary(20, ['undo', 'changeServeOrder']),
  createStepArbitrary(1, ['endMatch'])
);

const timedStep = fc.oneof(
  createStepArbitrary(20, ['score'], [-1, 1, 2, 3]),
  createStepArbitrary(15, ['undo', 'foul', 'timeout']),
  createStepArbitrary(25, ['startClock', 'pauseClock', 'endPeriod', 'nextPeriod']),
  createStepArbitrary(5, ['setClock'], [0, 5000, 2_800_000]),
  createStepArbitrary(1, ['endMatch'])
);

/** Generates enough steps for applyStep to finish most matches of `sport`. */
function createStepsArbitrary(sport) {
  return SPORTS[sport].family === 'timed'
    ? fc.array(timedStep, { minLength: 100 })
    : fc.array(setStep, { minLength: 250, maxLength: 260 });
}

export function applyStep(match, { type, seconds, ...fields }) {
  return type === 'undo' ? undoAction(match) : applyAt(match, seconds, type, fields);
}

/** Calls `verifyStep(match, step)` before every `stride`-th step of matches in every format. */
export function assertDuringPlay({ sport, stride = 1 }, verifyStep) {
  const verifyMatch = (initial, steps) => {
    let match = initial;
    for (const [index, step] of steps.entries()) {
      if (index % stride === 0) verifyStep(match, step);
      match = applyStep(match, step);
    }
  };
  const formats = listFormats(sport);
  const numRuns = Math.ceil(MIN_RUNS_PER_SPORT / formats.length);
  formats.forEach((format, index) => {
    const property = fc.property(
      createMatchArbitrary(sport, format),
      createStepsArbitrary(sport),
      verifyMatch
    );
    fc.assert(property, { seed: SEED + index, numRuns });
  });
}

export const SET_SPORT_IDS = SPORT_IDS.filter((sport) => SPORTS[sport].family !== 'timed');
