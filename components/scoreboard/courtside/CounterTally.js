import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import useBoardScale from '../../../hooks/scoreboard/useBoardScale';
import { getDisplayOrder, getTeam } from '../../../libs/scoring/teams';
import { getCounterValue } from '../../../libs/scoring/timed/actions';
import BoardText from '../BoardText';
import CounterButton from '../CounterButton';
import CourtsideCaption from './CourtsideCaption';

const VALUE_SIZE = 28;

/** The fouls or timeouts of both teams under a label. A tap on a number adds one. */
export default function CounterTally({ match, counter, controls }) {
  const { t } = useTranslation();
  const scale = useBoardScale();
  return (
    <View style={styles.tally}>
      <CourtsideCaption>{t(`scoreboard.tallies.${counter}`)}</CourtsideCaption>
      <View style={styles.row}>
        {getDisplayOrder(match).map((team) => (
          <CounterButton key={team} match={match} team={team} counter={counter} controls={controls}>
            <BoardText
              variant="heading"
              size={VALUE_SIZE * scale}
              color={getTeam(match, team).color}
            >
              {getCounterValue(match, counter, team)}
            </BoardText>
          </CounterButton>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tally: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs }
});
