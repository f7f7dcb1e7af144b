import { resizeGrid } from '../../libs/patterns/grid';
import DotCanvas from './DotCanvas';

/** All of `grid` at its `layoutPreview` position, with unlit dots out to the parent's edges. */
export default function GridPreview({ grid, layout: { cellSize, left, top } }) {
  const marginColumnCount = Math.ceil(left / cellSize);
  const marginRowCount = Math.ceil(top / cellSize);
  const paddedGrid = resizeGrid(grid, {
    width: grid.width + 2 * marginColumnCount,
    height: grid.height + 2 * marginRowCount,
    left: marginColumnCount,
    top: marginRowCount
  });

  return (
    <DotCanvas
      grid={paddedGrid}
      cellSize={cellSize}
      left={left - marginColumnCount * cellSize}
      top={top - marginRowCount * cellSize}
    />
  );
}
