import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPORTS } from '../../../constants/sports';
import { COLORS, RADII, SIZES, SPACING } from '../../../constants/theme';
import useBoardScale from '../../../hooks/scoreboard/useBoardScale';
import { getTeam } from '../../../libs/scoring/teams';
import { getCounterValue } from '../../../libs/scoring/timed/actions';
import ScalePressable from '../../common/ScalePressable';
import BoardText from '../BoardText';

const VALUE_SIZE = 19;
const LABEL_SIZE = 13;

/** A team's foul and timeout buttons, each showing its count. */
export default function CounterButtons({ match, team, controls }) {
  const { t } = useTranslation();
  const scale = useBoardScale();
  const { name } = getTeam(match, team);

  return (
    <View style={styles.row}>
      {SPORTS[match.sport].counters.map((counter) => {
        const count = getCounterValue(match, counter, team);
        const label = t(`scoreboard.live.${counter}`, { count });
        return (
          <ScalePressable
            key={counter}
            aria-label={t('scoreboard.live.counter', { count, label, name })}
            accessibilityHint={t('scoreboard.live.counterHint')}
            onPress={() => controls.dispatchAction({ type: counter, team })}
            style={[styles.button, { height: SIZES.buttonHeight * scale }]}
          >
            <BoardText variant="heading" size={VALUE_SIZE * scale}>
              {count}
            </BoardText>
            <BoardText variant="caption" size={LABEL_SIZE * scale} color={COLORS.secondaryText}>
              {label}
            </BoardText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: COLORS.surface
  }
});
