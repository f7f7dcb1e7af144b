// A length whose name ends in `Em` is in units of the digit height; any other is in points.
import { TEAMS } from '../../constants/sports';
import { measureSegmentText } from '../text/segmentText';
import { getSetTableRow, hasPeriods } from './scoreboard';
import { isPlayedInSets } from './setRules';
import { fitTextSize, measureNamesEm, MIN_TEXT_SIZE } from './text/textSize';

export const NAME_SIZE = 16;
const MAX_DIGIT_SIZE = 24;
/** The colour bar, the serve or winner icon, and the margins around a name. */
const NAME_DECORATION_WIDTH = 40;
const MIN_NAME_WIDTH = 56;
const MAX_NAME_WIDTH_RATIO = 0.38;
const MIN_GAP_EM = 0.65;
const MAX_GAP_EM = 1.1;
const SUPERSCRIPT_DIGIT_EM = 0.34;
const SUPERSCRIPT_MARGIN_EM = 0.1;
const MIN_GAP_AFTER_SUPERSCRIPT_EM = 0.4;

function listCells(match, team) {
  const periodCells = hasPeriods(match) ? getSetTableRow(match, team) : [];
  if (isPlayedInSets(match)) return periodCells;
  const total = { value: match[`score${team}`], superscript: null, isWon: false, isCurrent: true };
  return [...periodCells.map((cell) => ({ ...cell, isCurrent: false })), total];
}

/** Returns the length of the longest `field` among the cells of `columns`. */
function countDigits(columns, field) {
  const values = columns.flatMap((column) => TEAMS.map((team) => column[team][field] ?? ''));
  return Math.max(...values.map((value) => String(value).length));
}

function measureSuperscriptEm(columns) {
  const digitCount = countDigits(columns, 'superscript');
  return digitCount > 0 ? digitCount * SUPERSCRIPT_DIGIT_EM + SUPERSCRIPT_MARGIN_EM : 0;
}

/** Periods share one width, except in tennis, where only a final set can need two digits. */
function listColumns(match) {
  const [cellsA, cellsB] = TEAMS.map((team) => listCells(match, team));
  const columns = cellsA.map((cellA, index) => ({ A: cellA, B: cellsB[index] }));
  const periodColumns = match.sport === 'tennis' ? [] : columns.slice(0, match.sets.length);
  return columns.map((column) => ({
    ...column,
    digitCount: countDigits([column, ...periodColumns], 'value')
  }));
}

/**
 * Returns `{ columns, digitSize, maxNameSize }` for a table `width` points wide. A column is a set,
 * a timed period or the total: the cells `A` and `B` of getSetTableRow, `digitCount`, and the `gap`
 * after it, which holds its superscript. The width goes to legible names first, then to full-size
 * digits, full-size names and wider gaps, in that order.
 */
export function layoutScoreTable(match, width, scale) {
  const columns = listColumns(match);
  const gapCount = columns.length - 1;
  const minGapEm = Math.max(
    MIN_GAP_EM,
    measureSuperscriptEm(columns) + MIN_GAP_AFTER_SUPERSCRIPT_EM
  );
  const lastGapEm = measureSuperscriptEm(columns.slice(-1));
  const digitCount = columns.reduce((sum, column) => sum + column.digitCount, 0);
  const minColumnsEm = digitCount * measureSegmentText('0') + gapCount * minGapEm + lastGapEm;

  const nameEm = measureNamesEm(match);
  const contentWidth = width - NAME_DECORATION_WIDTH * scale;
  const measureName = (size) => Math.max(MIN_NAME_WIDTH, nameEm * size);
  const minNameWidth = Math.min(measureName(MIN_TEXT_SIZE), width * MAX_NAME_WIDTH_RATIO);
  const digitSize = Math.floor(
    Math.min(MAX_DIGIT_SIZE * scale, (contentWidth - minNameWidth) / minColumnsEm)
  );

  const freeWidth = contentWidth - minColumnsEm * digitSize;
  const spareEm = Math.max(0, freeWidth - measureName(NAME_SIZE * scale)) / digitSize;
  const extraGapEm = Math.min(Math.max(0, MAX_GAP_EM - minGapEm), spareEm / columns.length);
  return {
    columns: columns.map((column, index) => ({
      ...column,
      gap: digitSize * (index < gapCount ? minGapEm + extraGapEm : lastGapEm)
    })),
    digitSize,
    maxNameSize: fitTextSize(nameEm, freeWidth - gapCount * extraGapEm * digitSize)
  };
}
