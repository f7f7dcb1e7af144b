import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { formatPair } from '../../../libs/scoring/result';
import { getTeam } from '../../../libs/scoring/teams';
import AppText from '../../common/AppText';

function getGameType({ tiebreakPoints, isBreak }) {
  if (tiebreakPoints) return 'tiebreak';
  return isBreak ? 'break' : 'hold';
}

/** A `game` of listGames: the set's score after it, and who held or broke. */
export default function GameRow({ match, game }) {
  const { t } = useTranslation();
  const { name, color } = getTeam(match, game.winner);
  const type = getGameType(game);
  const points = game.tiebreakPoints && formatPair(game.tiebreakPoints, game.winner);

  return (
    <View accessible style={styles.row}>
      <AppText variant="bodyStrong" style={styles.score}>
        {formatPair(game.games, 'A')}
      </AppText>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText
        variant={type === 'hold' ? 'body' : 'bodyStrong'}
        color={type === 'hold' ? COLORS.secondaryText : color}
        style={styles.text}
      >
        {t(`scoreboard.statistics.${type}`, { name, points })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm
  },
  score: { minWidth: 48, fontVariant: ['tabular-nums'] },
  dot: { width: 8, height: 8, borderRadius: RADII.round },
  text: { flex: 1 }
});
