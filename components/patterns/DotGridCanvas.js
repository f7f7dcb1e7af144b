import { Path } from '@shopify/react-native-skia';
import { useStore } from 'zustand';
import { COLORS } from '../../constants/theme';
import useViewport from '../../hooks/patterns/useViewport';
import { getVisibleGrid } from '../../libs/patterns/editorState';
import DotCanvas from './DotCanvas';

/** Returns an SVG path along every cell border. */
function createBorderPath({ width, height }, cellSize) {
  const verticalLines = Array.from(
    { length: width + 1 },
    (_line, column) => `M${column * cellSize} 0V${height * cellSize}`
  );
  const horizontalLines = Array.from(
    { length: height + 1 },
    (_line, row) => `M0 ${row * cellSize}H${width * cellSize}`
  );
  return [...verticalLines, ...horizontalLines].join('');
}

/** The visible part of the editor's grid, including the stroke in progress. */
export default function DotGridCanvas({ editor }) {
  const grid = useStore(editor, getVisibleGrid);
  const { cellSize, column, row } = useViewport(editor);
  return (
    <DotCanvas grid={grid} cellSize={cellSize} left={-column * cellSize} top={-row * cellSize}>
      <Path
        path={createBorderPath(grid, cellSize)}
        color={COLORS.border}
        style="stroke"
        strokeWidth={1}
      />
    </DotCanvas>
  );
}
