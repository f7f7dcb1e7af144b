import { StyleSheet } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';
import { COLORS } from '../../constants/theme';

const SQUARE_SIZE = 12;
const TILE = { width: 2 * SQUARE_SIZE, height: 2 * SQUARE_SIZE };
const SQUARE = {
  width: SQUARE_SIZE,
  height: SQUARE_SIZE,
  fill: COLORS.secondaryText,
  fillOpacity: 0.22
};

/** Overlays its parent with the translucent pattern that stands for transparency. */
export default function Checkerboard() {
  return (
    <Svg testID="checkerboard" width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id="checkerboard" patternUnits="userSpaceOnUse" {...TILE}>
          <Rect {...SQUARE} />
          <Rect {...SQUARE} x={SQUARE_SIZE} y={SQUARE_SIZE} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#checkerboard)" />
    </Svg>
  );
}
