import { computeStatistics } from './statistics';

const NO_VALUE_TEXT = '–';

function describeCount(count) {
  return { text: String(count), weight: count };
}

function describeFraction({ won, played }) {
  return { text: `${won}/${played}`, weight: won };
}

function describePercentage({ won, played }) {
  if (played === 0) return { text: NO_VALUE_TEXT, weight: 0 };
  return { text: `${Math.round((100 * won) / played)}%`, weight: won / played };
}

const ROWS = [
  ['pointsWon', describeCount],
  ['servicePoints', describePercentage],
  ['returnPoints', describePercentage],
  ['breakPoints', describeFraction],
  ['serviceGames', describeFraction],
  ['longestStreak', describeCount],
  ['scored', describeCount],
  ['largestLead', describeCount],
  ['longestRun', describeCount]
];

/**
 * Returns the statistics table as rows of `{ id, A: { text, share }, B: { text, share } }`.
 * `share` is the team's part of the comparison bar, from 0 to 1; both are 0 when there is no data.
 */
export function getStatisticRows(match, period) {
  const statistics = computeStatistics(match, period);
  return ROWS.filter(([id]) => id in statistics.A).map(([id, describeValue]) => {
    const valueA = describeValue(statistics.A[id]);
    const valueB = describeValue(statistics.B[id]);
    const total = valueA.weight + valueB.weight;
    const createCell = ({ text, weight }) => ({ text, share: total === 0 ? 0 : weight / total });
    return { id, A: createCell(valueA), B: createCell(valueB) };
  });
}
