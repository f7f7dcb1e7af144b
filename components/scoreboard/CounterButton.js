import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES } from '../../constants/theme';
import useBoardScale from '../../hooks/scoreboard/useBoardScale';
import { getTeam } from '../../libs/scoring/teams';
import { getCounterValue } from '../../libs/scoring/timed/actions';
import ScalePressable from '../common/ScalePressable';

/** Adds one to the `counter`, 'foul' or 'timeout', of `team`. `children` show the count. */
export default function CounterButton({ match, team, counter, controls, children }) {
  const { t } = useTranslation();
  const scale = useBoardScale();
  const label = t(`scoreboard.live.${counter}For`, {
    count: getCounterValue(match, counter, team),
    name: getTeam(match, team).name
  });

  return (
    <ScalePressable
      aria-label={label}
      accessibilityHint={t('scoreboard.live.counterHint')}
      onPress={() => controls.dispatchAction({ type: counter, team })}
      style={[styles.button, { height: SIZES.buttonHeight * scale }]}
    >
      {children}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: COLORS.surface
  }
});
