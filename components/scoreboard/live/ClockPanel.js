import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import useBoardScale from '../../../hooks/scoreboard/useBoardScale';
import PanelFrame from '../../common/PanelFrame';
import ScalePressable from '../../common/ScalePressable';
import ClockButton from '../ClockButton';
import ClockDigits from '../ClockDigits';
import ClockPeriod from '../ClockPeriod';

const HEIGHT = 89;
const PERIOD_WIDTH = 60;
const PERIOD_SIZE = 18;

/** The period, the clock and its button in one row, or in two that fill the parent if `isTall`. */
export default function ClockPanel({ match, controls, isTall, onCorrectClock }) {
  const { t } = useTranslation();
  const scale = useBoardScale();
  const button = <ClockButton match={match} controls={controls} />;
  const digits = (
    <ScalePressable
      accessibilityHint={t('scoreboard.clock.correct')}
      onPress={onCorrectClock}
      style={styles.digits}
    >
      <ClockDigits match={match} />
    </ScalePressable>
  );

  if (isTall) {
    return (
      <PanelFrame style={styles.tallPanel}>
        {digits}
        <View style={styles.row}>
          <ClockPeriod match={match} size={PERIOD_SIZE} />
          {button}
        </View>
      </PanelFrame>
    );
  }
  return (
    <PanelFrame style={[styles.row, { height: HEIGHT * scale, padding: SPACING.md * scale }]}>
      <ClockPeriod
        match={match}
        size={PERIOD_SIZE * scale}
        style={{ width: PERIOD_WIDTH * scale }}
      />
      {digits}
      {button}
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  tallPanel: { flex: 1, gap: SPACING.xs, padding: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm
  },
  digits: { flex: 1, alignSelf: 'stretch' }
});
