import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../../constants/routes';
import { SPACING } from '../../../constants/theme';
import Button from '../../common/Button';

/** Undo, followed by the `periodButtons` of a timed sport, or else by Swap and Stats. */
function LiveActions({ controls, canUndo, isStacked, periodButtons }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonProps = { variant: 'secondary', style: styles.button };

  return (
    <View style={styles.row}>
      <Button
        icon="undo"
        label={t('common.undo')}
        disabled={!canUndo}
        onPress={controls.undoLastAction}
        {...buttonProps}
      />
      {periodButtons ? (
        <View style={styles.periodButtons}>{periodButtons}</View>
      ) : (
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
      )}
    </View>
  );
}

export default memo(LiveActions);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
  periodButtons: { flex: 2.4 }
});
