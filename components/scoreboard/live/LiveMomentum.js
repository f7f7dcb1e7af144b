import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/theme';
import Card from '../../common/Card';
import MomentumChart from '../statistics/MomentumChart';

/** The momentum chart on its own. It renders after the score, so that it never delays a tap. */
export default function LiveMomentum({ match }) {
  const deferredMatch = useDeferredValue(match);
  return (
    <Card style={styles.card}>
      <MomentumChart match={deferredMatch} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, overflow: 'hidden', paddingVertical: SPACING.xs }
});
