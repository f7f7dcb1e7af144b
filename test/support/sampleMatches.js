// Stored matches for the screen tests, browser tests, screenshots and benchmarks.
import { advancePeriod, applyAt, createTestMatch } from '../libs/scoring/matchBuilders';
import { createLehmerGenerator } from './random';

const SECONDS_PER_POINT = 32;
const PARK_MILLER_MULTIPLIER = 16807;

/** Plays pseudo-random points until `pointCount` or the end of the match. */
export function playRandomPoints(match, pointCount, seed = 1) {
  const getNextInteger = createLehmerGenerator(seed, PARK_MILLER_MULTIPLIER);
  const getNextTeam = () => (getNextInteger() % 2 === 0 ? 'A' : 'B');
  let current = match;
  for (let index = 0; index < pointCount; index++) {
    current = applyAt(current, index * SECONDS_PER_POINT, 'score', { team: getNextTeam() });
  }
  return current;
}

/** Plays `periodCount` periods of a timed sport, and leaves the last one open. */
export function playPeriods(match, periodCount, pointsPerPeriod) {
  let current = playRandomPoints(match, pointsPerPeriod);
  for (let period = 2; period <= periodCount; period++) {
    current = playRandomPoints(advancePeriod(current), pointsPerPeriod, period);
  }
  return current;
}

export function createFinishedMatch(sport, options) {
  return playRandomPoints(createTestMatch(sport, options), 1000, 4);
}
