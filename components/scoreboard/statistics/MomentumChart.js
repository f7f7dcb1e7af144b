import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS } from '../../../constants/theme';
import useMeasuredSize from '../../../hooks/useMeasuredSize';
import { createMomentumPaths } from '../../../libs/scoring/momentumPaths';
import { computeMomentum } from '../../../libs/scoring/statistics';
import AppText from '../../common/AppText';

/** Which team had won more points after each point: team A above the axis, team B below. */
function MomentumChart({ match, period }) {
  const { t } = useTranslation();
  const [size, handleLayout] = useMeasuredSize();
  const momentum = computeMomentum(match, period);
  const paths = size && createMomentumPaths(momentum, size);
  const [upperLabel, lowerLabel] = [match.teamA, match.teamB].map(({ name, color }) => (
    <AppText key={name} variant="caption" color={color} numberOfLines={1} adjustsFontSizeToFit>
      {t('scoreboard.statistics.ahead', { name })}
    </AppText>
  ));

  return (
    <View
      accessible
      role="img"
      aria-label={t('scoreboard.statistics.momentumChart', { maxLead: momentum.maxLead })}
      style={styles.fill}
    >
      {upperLabel}
      <View onLayout={handleLayout} style={styles.fill}>
        {paths && (
          <Svg width={size.width} height={size.height} style={styles.chart}>
            <Path d={paths.axes} stroke={COLORS.selected} />
            <Path d={paths.A} fill={match.teamA.color} />
            <Path d={paths.B} fill={match.teamB.color} />
          </Svg>
        )}
      </View>
      {lowerLabel}
    </View>
  );
}

export default memo(MomentumChart);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  chart: { position: 'absolute' }
});
