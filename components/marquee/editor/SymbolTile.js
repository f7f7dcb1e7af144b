import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS, RADII, SIZES } from '../../../constants/theme';
import { createSymbolPath } from '../../../libs/signs/symbolPath';
import ScalePressable from '../../common/ScalePressable';

const DOT_SIZE = 3.2;

export default function SymbolTile({ character, drawing, onPress }) {
  const { path, columnCount, rowCount } = createSymbolPath(drawing);
  return (
    <ScalePressable aria-label={character} onPress={onPress} style={styles.tile}>
      <Svg
        width={columnCount * DOT_SIZE}
        height={rowCount * DOT_SIZE}
        viewBox={`0 0 ${columnCount} ${rowCount}`}
      >
        <Path d={path} fill={COLORS.accent} />
      </Svg>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    height: SIZES.rowHeight,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.surface
  }
});
