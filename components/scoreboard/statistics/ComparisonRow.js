import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEAMS } from '../../../constants/sports';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { getTeam } from '../../../libs/scoring/teams';
import AppText from '../../common/AppText';

/** A `row` of getStatisticRows: both values around the label, above a bar split by their shares. */
export default function ComparisonRow({ match, row }) {
  const { t } = useTranslation();
  const label = t(`scoreboard.statistics.rows.${row.id}`, { context: match.sport });
  const values = TEAMS.map((team) =>
    t('scoreboard.teamValue', { name: getTeam(match, team).name, value: row[team].text })
  );
  const teamsWithShare = TEAMS.filter((team) => row[team].share > 0);

  return (
    <View accessible role="group" aria-label={[label, ...values].join(', ')} style={styles.row}>
      <View style={styles.values}>
        <AppText variant="bodyStrong" style={styles.value}>
          {row.A.text}
        </AppText>
        <AppText variant="caption" color={COLORS.secondaryText} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="bodyStrong" style={[styles.value, styles.endValue]}>
          {row.B.text}
        </AppText>
      </View>
      <View style={[styles.bar, teamsWithShare.length === 0 && styles.emptyBar]}>
        {teamsWithShare.map((team) => (
          <View
            key={team}
            style={[
              styles.segment,
              { flex: row[team].share, backgroundColor: getTeam(match, team).color }
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
  values: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 48 },
  endValue: { textAlign: 'right' },
  label: { flex: 1, textAlign: 'center' },
  bar: { flexDirection: 'row', gap: 3, height: 4, borderRadius: RADII.round },
  emptyBar: { backgroundColor: COLORS.border },
  segment: { borderRadius: RADII.round }
});
