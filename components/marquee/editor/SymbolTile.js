import { StyleSheet } from 'react-native';
import { LED_COLORS, SPACING } from '../../../constants/theme';
import ScalePressable from '../../common/ScalePressable';
import SignImage from '../../panel/SignImage';

/** Holds the tallest symbol, so that all symbols have dots of one size. */
const ROW_COUNT = 13;

export default function SymbolTile({ character, onPress }) {
  const sign = { lines: [character], color: LED_COLORS.yellow };
  return (
    <ScalePressable aria-label={character} onPress={onPress}>
      <SignImage sign={sign} minRowCount={ROW_COUNT} style={styles.image} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1, borderRadius: SPACING.sm }
});
