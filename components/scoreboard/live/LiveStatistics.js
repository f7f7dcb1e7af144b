import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import ComparisonCard from '../statistics/ComparisonCard';
import MomentumCard from '../statistics/MomentumCard';

/** Statistics beside or below the board. They render after the score, so they never delay a tap. */
export default function LiveStatistics({ match, isSidebar }) {
  const deferredMatch = useDeferredValue(match);
  return (
    <View style={isSidebar ? styles.sidebar : styles.row}>
      <MomentumCard match={deferredMatch} style={styles.fill} />
      <ComparisonCard match={deferredMatch} style={!isSidebar && styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { gap: SPACING.sm, width: '30%' },
  row: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 }
});
