import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { getStatisticRows } from '../../../libs/scoring/statisticRows';
import AppText from '../../common/AppText';
import Card from '../../common/Card';
import ComparisonRow from './ComparisonRow';

function ComparisonCard({ match, period, style }) {
  const { teamA, teamB } = match;
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.names}>
        <AppText variant="bodyStrong" color={teamA.color} style={styles.name}>
          {teamA.name}
        </AppText>
        <AppText variant="bodyStrong" color={teamB.color} style={[styles.name, styles.endName]}>
          {teamB.name}
        </AppText>
      </View>
      {getStatisticRows(match, period).map((row) => (
        <ComparisonRow key={row.id} match={match} row={row} />
      ))}
    </Card>
  );
}

export default memo(ComparisonCard);

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  names: { flexDirection: 'row', gap: SPACING.md },
  name: { flex: 1 },
  endName: { textAlign: 'right' }
});
