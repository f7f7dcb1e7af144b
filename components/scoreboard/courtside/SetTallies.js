import { StyleSheet, View } from 'react-native';
import { SPORTS } from '../../../constants/sports';
import { SPACING } from '../../../constants/theme';
import useBoardScale from '../../../hooks/scoreboard/useBoardScale';
import useWindowLayout from '../../../hooks/useWindowLayout';
import { formatSet } from '../../../libs/scoring/result';
import { listPeriods } from '../../../libs/scoring/scoreboard';
import { getCurrentSet } from '../../../libs/scoring/sets';
import { getDisplayOrder, getPairValue } from '../../../libs/scoring/teams';
import Grid from '../../common/Grid';
import CourtsideCaption from './CourtsideCaption';
import Tally from './Tally';

const DIGIT_SIZES = { large: 64, small: 44 };
const COMPLETED_SETS_HEIGHT = 36;

/** The games and sets won, above the scores of the completed sets. */
export default function SetTallies({ match }) {
  const { isLandscape } = useWindowLayout();
  const scale = useBoardScale();
  const hasGames = match.sport === 'tennis';
  const [firstTeam] = getDisplayOrder(match);
  const completedSets = listPeriods(match).filter(({ winner }) => winner);

  return (
    <View style={styles.column}>
      <Grid columnCount={hasGames && !isLandscape ? 2 : 1} gap={SPACING.lg}>
        {hasGames && (
          <Tally
            match={match}
            unit="game"
            getValue={(team) => getPairValue(getCurrentSet(match), team)}
            digitSize={isLandscape ? DIGIT_SIZES.large : DIGIT_SIZES.small}
          />
        )}
        <Tally
          match={match}
          unit={SPORTS[match.sport].periodName}
          getValue={(team) => match[`score${team}`]}
          digitSize={isLandscape && !hasGames ? DIGIT_SIZES.large : DIGIT_SIZES.small}
        />
      </Grid>
      <View style={[styles.completedSets, { height: COMPLETED_SETS_HEIGHT * scale }]}>
        {completedSets.map((period) => (
          <CourtsideCaption key={period.number}>{formatSet(period, firstTeam)}</CourtsideCaption>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  completedSets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md
  }
});
