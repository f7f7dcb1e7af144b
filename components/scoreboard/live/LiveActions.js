import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../../constants/routes';
import { SPACING } from '../../../constants/theme';
import { canUndo } from '../../../libs/scoring/match';
import { isPlayedInSets } from '../../../libs/scoring/setRules';
import Button from '../../common/Button';
import PeriodButtons from '../PeriodButtons';

export default function LiveActions({ match, controls, isStacked }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonProps = { variant: 'secondary', style: styles.button };

  return (
    <View style={styles.row}>
      <Button
        icon="undo"
        label={t('common.undo')}
        disabled={!canUndo(match)}
        onPress={controls.undoLastAction}
        {...buttonProps}
      />
      {isPlayedInSets(match) ? (
        <>
          <Button
            icon={isStacked ? 'swap-vertical' : 'swap-horizontal'}
            label={t('scoreboard.live.swap')}
            onPress={controls.swapDisplaySides}
            {...buttonProps}
          />
          <Button
            icon="chart-bar"
            label={t('scoreboard.live.stats')}
            onPress={() => navigation.navigate(ROUTES.matchStatistics)}
            {...buttonProps}
          />
        </>
      ) : (
        <View style={styles.periodButtons}>
          <PeriodButtons match={match} controls={controls} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
  periodButtons: { flex: 2.4 }
});
