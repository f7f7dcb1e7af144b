// Stored matches for the screen tests, browser tests, screenshots and benchmarks.
import { applyAt, createTestMatch } from '../libs/scoring/matchBuilders';

const SECONDS_PER_POINT = 32;

/** Returns a repeatable sequence of teams, from the Park-Miller generator. */
function createTeamGenerator(seed) {
  let state = seed;
  return () => {
    state = (state * 16807) % 2147483647;
    return state % 2 === 0 ? 'A' : 'B';
  };
}

/** Plays pseudo-random points until `pointCount` or the end of the match. */
export function playRandomPoints(match, pointCount, seed = 1) {
  const getNextTeam = createTeamGenerator(seed);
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
    const nextPeriod = applyAt(applyAt(current, 0, 'endPeriod'), 0, 'nextPeriod');
    current = playRandomPoints(nextPeriod, pointsPerPeriod, period);
  }
  return current;
}

export function createFinishedMatch(sport, options) {
  return playRandomPoints(createTestMatch(sport, options), 1000, 4);
}
