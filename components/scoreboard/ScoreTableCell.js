import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import SegmentDigits from '../common/SegmentDigits';
import BoardText from './BoardText';

const SUPERSCRIPT_SIZE_RATIO = 0.55;

/** The cell of `team` in a `column` of layoutScoreTable, with digits `size` points high. */
export default function ScoreTableCell({ column, team, teamColor, size }) {
  const { value, superscript, isWon, isCurrent } = column[team];
  const completedColor = isWon ? COLORS.text : COLORS.secondaryText;

  return (
    <View aria-hidden style={styles.cell}>
      <View style={[styles.value, { width: column.valueEm * size }]}>
        <SegmentDigits
          text={String(value)}
          size={size}
          color={isCurrent ? teamColor : completedColor}
        />
      </View>
      <View style={{ width: column.gapEm * size }}>
        {superscript !== null && (
          <BoardText
            size={size * SUPERSCRIPT_SIZE_RATIO}
            color={COLORS.secondaryText}
            allowFontScaling={false}
          >
            {superscript}
          </BoardText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row' },
  value: { alignItems: 'flex-end' }
});
