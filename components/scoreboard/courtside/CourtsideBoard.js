import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import useWindowLayout from '../../../hooks/useWindowLayout';
import { isPlayedInSets } from '../../../libs/scoring/setRules';
import { getDisplayOrder } from '../../../libs/scoring/teams';
import { hasClock } from '../../../libs/scoring/timed/clock';
import ScoreButtons from '../ScoreButtons';
import ScorePad from '../ScorePad';
import CourtsideClock from './CourtsideClock';
import SetTallies from './SetTallies';

/** Both tap areas at their largest, with the sets or the clock between them. */
export default function CourtsideBoard({ match, controls, scale }) {
  const { isLandscape } = useWindowLayout();
  const isTimed = !isPlayedInSets(match);
  const [firstTeam, secondTeam] = getDisplayOrder(match).map((team) => (
    <View key={team} style={styles.team}>
      <ScorePad match={match} team={team} controls={controls} hasBorder={false} scale={scale} />
      {isTimed && <ScoreButtons match={match} team={team} controls={controls} />}
    </View>
  ));

  return (
    <View style={[styles.board, isLandscape && styles.row]}>
      {firstTeam}
      {!isTimed && (
        <View style={isLandscape && styles.setColumn}>
          <SetTallies match={match} />
        </View>
      )}
      {hasClock(match) && (
        <View style={isLandscape && styles.clockColumn}>
          <CourtsideClock match={match} controls={controls} />
        </View>
      )}
      {secondTeam}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  team: { flex: 1 },
  setColumn: { justifyContent: 'center', width: '18%' },
  clockColumn: { justifyContent: 'center', width: '30%', minWidth: 200 }
});
