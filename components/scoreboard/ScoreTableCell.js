import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import SegmentDigits from '../common/SegmentDigits';
import BoardText from './BoardText';

const SUPERSCRIPT_SIZE_RATIO = 0.52;

/** Digits `size` points high, followed by a `gap` that holds the `superscript`, if there is one. */
function ScoreTableCell({ text, superscript, color, size, gap }) {
  const superscriptSize = size * SUPERSCRIPT_SIZE_RATIO;
  return (
    <View aria-hidden style={styles.cell}>
      <SegmentDigits text={text} size={size} color={color} />
      <View style={{ width: gap }}>
        {superscript !== null && (
          <BoardText size={superscriptSize} maxSize={superscriptSize} color={COLORS.secondaryText}>
            {superscript}
          </BoardText>
        )}
      </View>
    </View>
  );
}

export default memo(ScoreTableCell);

const styles = StyleSheet.create({
  cell: { flexDirection: 'row' }
});
