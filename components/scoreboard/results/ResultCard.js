import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../../constants/routes';
import { COLORS, SPACING } from '../../../constants/theme';
import useConfirmation from '../../../hooks/useConfirmation';
import {
  describeOutcome,
  describeResult,
  describeStartTime
} from '../../../libs/scoring/text/resultText';
import { SEPARATOR } from '../../../libs/scoring/text/statusText';
import { useMatchStore } from '../../../stores/matchStore';
import IconButton from '../../common/IconButton';
import MatchCard from '../MatchCard';

function ResultCard({ match, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const deleteResult = useMatchStore((state) => state.deleteResult);
  const result = describeResult(t, match);
  const startTime = describeStartTime(t, match);

  async function requestDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('scoreboard.results.deleteTitle'),
      message: result,
      confirmLabel: t('common.delete'),
      isDestructive: true
    });
    if (isConfirmed) deleteResult(match.id);
  }

  return (
    <View style={style}>
      <View>
        <MatchCard
          match={match}
          caption={match.winner ? startTime : describeOutcome(t, match) + SEPARATOR + startTime}
          onPress={() => navigation.navigate(ROUTES.matchSummary, { matchId: match.id })}
        >
          <View style={styles.buttonSpace} />
        </MatchCard>
        <IconButton
          icon="trash-can-outline"
          label={t('scoreboard.results.delete', { result })}
          color={COLORS.secondaryText}
          onPress={requestDeletion}
          style={styles.deleteButton}
        />
      </View>
    </View>
  );
}

export default memo(ResultCard);

const styles = StyleSheet.create({
  buttonSpace: { width: SPACING.xl },
  deleteButton: { position: 'absolute', right: SPACING.xs, bottom: SPACING.sm }
});
