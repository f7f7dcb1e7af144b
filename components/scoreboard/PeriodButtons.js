import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { getPeriodLabel } from '../../libs/scoring/scoreboard';
import { getPeriodOptions } from '../../libs/scoring/timed/periods';
import Button from '../common/Button';

/** The buttons that end a period, start the next one or finish a timed match. */
export default function PeriodButtons({ match, controls }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {getPeriodOptions(match).map(({ id, type }, index) => (
        <Button
          key={id}
          label={t(`scoreboard.periodActions.${id}`, { context: getPeriodLabel(match)?.type })}
          variant={match.status === 'periodEnd' && index === 0 ? 'primary' : 'secondary'}
          onPress={() => controls.dispatchAction({ type })}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 }
});
