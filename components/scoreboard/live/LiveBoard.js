import { StyleSheet, View } from 'react-native';
import { SPORTS } from '../../../constants/sports';
import { SPACING } from '../../../constants/theme';
import useMatchWhileFocused from '../../../hooks/scoreboard/useMatchWhileFocused';
import useWindowLayout from '../../../hooks/useWindowLayout';
import { canUndo } from '../../../libs/scoring/match';
import { hasPeriods } from '../../../libs/scoring/scoreboard';
import { isPlayedInSets } from '../../../libs/scoring/setRules';
import { getDisplayOrder } from '../../../libs/scoring/teams';
import { hasClock } from '../../../libs/scoring/timed/clock';
import ActionBar from '../../common/ActionBar';
import PeriodButtons from '../PeriodButtons';
import LiveActions from './LiveActions';
import LiveMomentum from './LiveMomentum';
import LiveStatistics from './LiveStatistics';
import MatchOverview from './MatchOverview';
import TeamControls from './TeamControls';

/** Arranges the live screen for the window: stacked, three columns, or with live statistics. */
export default function LiveBoard({ controls, onCorrectClock }) {
  const match = useMatchWhileFocused();
  const { isLandscape, isTablet } = useWindowLayout();
  const hasStatistics = isTablet && isPlayedInSets(match);
  const isStacked = !isLandscape && !hasStatistics && SPORTS[match.sport].counters.length === 0;

  const overview = (
    <MatchOverview match={match} controls={controls} onCorrectClock={onCorrectClock} />
  );
  const actions = (
    <LiveActions
      controls={controls}
      canUndo={canUndo(match)}
      isStacked={isStacked}
      periodButtons={
        isPlayedInSets(match) ? null : <PeriodButtons match={match} controls={controls} />
      }
    />
  );
  const teams = getDisplayOrder(match).map((team) => (
    <TeamControls key={team} match={match} team={team} controls={controls} isStacked={isStacked} />
  ));

  if (isLandscape && !isTablet && (hasPeriods(match) || hasClock(match))) {
    return (
      <View style={[styles.board, styles.row]}>
        {teams[0]}
        <View style={styles.centerColumn}>
          {overview}
          {isPlayedInSets(match) && <LiveMomentum match={match} />}
          {actions}
        </View>
        {teams[1]}
      </View>
    );
  }

  return (
    <>
      <View style={[styles.board, isLandscape && styles.row]}>
        <View style={styles.group}>
          {overview}
          <View style={[styles.group, !isStacked && styles.row]}>{teams}</View>
        </View>
        {hasStatistics && <LiveStatistics match={match} isSidebar={isLandscape} />}
      </View>
      <ActionBar>{actions}</ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row' },
  group: { flex: 1, gap: SPACING.sm },
  centerColumn: { gap: SPACING.sm, width: 288 }
});
