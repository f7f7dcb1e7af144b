import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPORTS, TEAM_TINT_OPACITY } from '../../constants/sports';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import useBoardScale from '../../hooks/scoreboard/useBoardScale';
import { applyOpacity } from '../../libs/color/colors';
import { getTeam } from '../../libs/scoring/teams';
import ScalePressable from '../common/ScalePressable';
import BoardText from './BoardText';

const LABEL_SIZE = 22;

/** A button for each of the sport's `scoreValues`, in a row unless `isVertical`. */
export default function ScoreButtons({ match, team, controls, isVertical = false }) {
  const { t } = useTranslation();
  const scale = useBoardScale();
  const { name, color } = getTeam(match, team);
  const buttonStyle = {
    height: SIZES.buttonHeight * scale,
    backgroundColor: applyOpacity(color, TEAM_TINT_OPACITY)
  };

  return (
    <View style={isVertical ? styles.column : styles.row}>
      {SPORTS[match.sport].scoreValues.map((value) => {
        const label = t(`scoreboard.live.${value > 0 ? 'add' : 'subtract'}`, {
          value: Math.abs(value),
          context: match.sport
        });
        return (
          <ScalePressable
            key={value}
            aria-label={t('scoreboard.live.buttonFor', { label, name })}
            onPress={() => controls.dispatchAction({ type: 'score', team, value })}
            style={[styles.button, !isVertical && styles.fill, buttonStyle]}
          >
            <BoardText variant="heading" size={LABEL_SIZE * scale} color={color}>
              {label}
            </BoardText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.xs },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.button },
  fill: { flex: 1 }
});
