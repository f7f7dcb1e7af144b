import Svg, { Defs, Pattern, Rect } from 'react-native-svg';
import { COLORS } from '../../constants/theme';

const SQUARE_SIZE = 12;
const TILE = { width: 2 * SQUARE_SIZE, height: 2 * SQUARE_SIZE };
const SQUARE = { width: SQUARE_SIZE, height: SQUARE_SIZE, fill: COLORS.selected };

/** Fills its parent with the pattern that stands for transparency. */
export default function Checkerboard() {
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <Pattern id="checkerboard" patternUnits="userSpaceOnUse" {...TILE}>
          <Rect {...TILE} fill={COLORS.raised} />
          <Rect {...SQUARE} />
          <Rect {...SQUARE} x={SQUARE_SIZE} y={SQUARE_SIZE} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#checkerboard)" />
    </Svg>
  );
}
