import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEAMS } from '../../../constants/sports';
import { SPACING } from '../../../constants/theme';
import useBoardScale from '../../../hooks/scoreboard/useBoardScale';
import { getDisplayOrder, getTeam } from '../../../libs/scoring/teams';
import FittedDigits from '../../common/FittedDigits';
import CourtsideCaption from './CourtsideCaption';

/** One number per team under a label, `digitSize` points high at most. `getValue(team)` gives it. */
export default function Tally({ match, unit, getValue, digitSize }) {
  const { t } = useTranslation();
  const scale = useBoardScale();
  const digitCount = Math.max(...TEAMS.map((team) => String(getValue(team)).length));
  const label = t(`scoreboard.tallies.${unit}`);

  return (
    <View style={styles.tally}>
      <CourtsideCaption>{label}</CourtsideCaption>
      <View style={[styles.row, { height: digitSize * scale }]}>
        {getDisplayOrder(match).map((team) => {
          const { name, color } = getTeam(match, team);
          const value = String(getValue(team));
          return (
            <FittedDigits
              key={team}
              text={value.padStart(digitCount)}
              label={t('scoreboard.tallies.value', { label, name, value })}
              color={color}
              style={[styles.digits, { maxWidth: digitCount * digitSize * scale }]}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tally: { gap: SPACING.sm },
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.md },
  digits: { flex: 1 }
});
