import { layoutSign } from './layout';
import { fitGrid, fitUnwrappedGrid, fitWrappedGrid } from './panelGrid';
import { layoutPanel } from './panelSpec';
import { shapeText } from './shaping';
import { wrapCells } from './wrapping';

const MIN_ROW_COUNT = 11;
/** In points. Text that has dots of this size without wrapping is never wrapped. */
const PREFERRED_DOT_SIZE = 3.6;
/** In points. A thumbnail shows only the start of a text that would need smaller dots. */
const MIN_DOT_SIZE = 2.3;
/** Text is wrapped only if that enlarges its dots by this factor. */
const MIN_WRAPPING_GAIN = 1.25;
/** In UTF-16 code units. No thumbnail holds more, so the rest of a text is never laid out. */
const MAX_TEXT_LENGTH = 120;

function hasOrphanedCharacter(paragraphs, columnCount) {
  return paragraphs.some(({ cells }) => {
    const lines = wrapCells(cells, columnCount);
    return lines.length > 1 && lines.at(-1).length === 1;
  });
}

function selectGrid(paragraphs, { width, height }) {
  const unwrappedGrid = fitUnwrappedGrid(paragraphs, width / height);
  if (width / unwrappedGrid.columnCount >= PREFERRED_DOT_SIZE) return unwrappedGrid;

  const wrappedGrid = fitWrappedGrid(paragraphs, width / height);
  let { columnCount } = wrappedGrid;
  while (hasOrphanedCharacter(paragraphs, columnCount)) columnCount++;
  const wrappingGain = unwrappedGrid.columnCount / columnCount;
  return wrappingGain >= MIN_WRAPPING_GAIN ? { ...wrappedGrid, columnCount } : unwrappedGrid;
}

function layoutTextStart({ sign: { lines, mirror }, patterns, box }) {
  const textStart = lines.join(' ').slice(0, MAX_TEXT_LENGTH);
  return layoutPanel({ sign: { lines: [textStart], mirror, textSize: 'medium' }, patterns, box });
}

/**
 * Lays out a still picture: the whole text if it stays legible, otherwise its start on one line.
 * `box` is `{ width, height }` in points.
 */
export function layoutThumbnail({ sign, patterns = [], box }) {
  const { lines, mirror } = sign;
  if (lines.join(' ').length > MAX_TEXT_LENGTH) return layoutTextStart({ sign, patterns, box });

  const { width, height } = box;
  const { columnCount, rowCount } = selectGrid(shapeText(lines, patterns).paragraphs, box);
  if (width / columnCount < MIN_DOT_SIZE) return layoutTextStart({ sign, patterns, box });

  const grid = fitGrid(width / height, columnCount, Math.max(MIN_ROW_COUNT, rowCount));
  return layoutSign({ lines, mirror, holdStill: true }, { ...grid, patterns });
}
