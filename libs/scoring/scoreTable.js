import { TEAMS } from '../../constants/sports';
import { measureSegmentText } from '../text/segmentText';
import { getSetTableRow, hasPeriods } from './scoreboard';
import { isPlayedInSets } from './setRules';

const COLUMN_GAP_EM = 0.65;
const SUPERSCRIPT_DIGIT_EM = 0.36;
const SUPERSCRIPT_MARGIN_EM = 0.4;

function listCells(match, team) {
  const periodCells = hasPeriods(match) ? getSetTableRow(match, team) : [];
  if (isPlayedInSets(match)) return periodCells;
  const total = { value: match[`score${team}`], superscript: null, isWon: false, isCurrent: true };
  return [...periodCells.map((cell) => ({ ...cell, isCurrent: false })), total];
}

/** A superscript sits in the gap after its column, and widens it only if it has to. */
function measureColumn(cells, minGapEm) {
  const valueEm = Math.max(...cells.map(({ value }) => measureSegmentText(String(value))));
  const digitCount = Math.max(...cells.map(({ superscript }) => String(superscript ?? '').length));
  const superscriptEm =
    digitCount > 0 ? digitCount * SUPERSCRIPT_DIGIT_EM + SUPERSCRIPT_MARGIN_EM : 0;
  return { valueEm, gapEm: Math.max(minGapEm, superscriptEm) };
}

/**
 * Returns `{ columns, widthEm }`: a column per set, or per timed period and for the total. A column
 * has the cells `A` and `B` of getSetTableRow, and the widths `valueEm` and `gapEm`.
 */
export function layoutScoreTable(match) {
  const [cellsA, cellsB] = TEAMS.map((team) => listCells(match, team));
  const columns = cellsA.map((cellA, index) => ({
    A: cellA,
    B: cellsB[index],
    ...measureColumn([cellA, cellsB[index]], index < cellsA.length - 1 ? COLUMN_GAP_EM : 0)
  }));
  const widthEm = columns.reduce((sum, column) => sum + column.valueEm + column.gapEm, 0);
  return { columns, widthEm };
}
