import { computeStatistics } from '../../../../libs/scoring/statistics';
import { advancePeriod, applyAt, createTestMatch, playPoints } from '../matchBuilders';

const firstQuarter = applyAt(createTestMatch('basketball'), 0, 'score', { team: 'A', value: 3 });
const secondQuarter = advancePeriod(firstQuarter);
const match = playPoints('BBAB', secondQuarter);

test('counts a three-pointer as three points', () => {
  expect(computeStatistics(match).A).toEqual({ scored: 4, largestLead: 3, longestRun: 3 });
});

test('counts one period on its own', () => {
  expect(computeStatistics(match, 2).B).toEqual({ scored: 3, largestLead: 2, longestRun: 2 });
});
