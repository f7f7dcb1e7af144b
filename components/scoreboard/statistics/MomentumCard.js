import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import AppText from '../../common/AppText';
import Card from '../../common/Card';
import MomentumChart from './MomentumChart';

export default function MomentumCard({ match, period, style }) {
  const { t } = useTranslation();
  return (
    <Card style={[styles.card, style]}>
      <AppText role="heading" variant="bodyStrong">
        {t('scoreboard.statistics.momentum')}
      </AppText>
      <View style={styles.chart}>
        <MomentumChart match={match} period={period} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  chart: { flexGrow: 1, height: 120 }
});
