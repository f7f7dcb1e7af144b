import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { getDisplayOrder, getTeam } from '../../../libs/scoring/teams';
import { getCounterValue } from '../../../libs/scoring/timed/actions';
import FittedDigits from '../../common/FittedDigits';
import CounterButton from '../CounterButton';
import CourtsideCaption from './CourtsideCaption';

/** The fouls or timeouts of both teams under a label. A tap on a number adds one. */
export default function CounterTally({ match, counter, controls }) {
  const { t } = useTranslation();
  return (
    <View style={styles.tally}>
      <CourtsideCaption>{t(`scoreboard.tallies.${counter}`)}</CourtsideCaption>
      <View style={styles.row}>
        {getDisplayOrder(match).map((team) => (
          <CounterButton key={team} match={match} team={team} counter={counter} controls={controls}>
            <FittedDigits
              text={String(getCounterValue(match, counter, team))}
              color={getTeam(match, team).color}
              style={styles.digits}
            />
          </CounterButton>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tally: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs },
  digits: { width: '85%', height: '60%' }
});
