import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPORTS } from '../../../constants/sports';
import { COLORS, SPACING } from '../../../constants/theme';
import useBoardScale from '../../../hooks/scoreboard/useBoardScale';
import { getCounterValue } from '../../../libs/scoring/timed/actions';
import BoardText from '../BoardText';
import CounterButton from '../CounterButton';

const VALUE_SIZE = 19;
const LABEL_SIZE = 13;

/** A team's foul and timeout buttons, each showing its count. */
export default function CounterButtons({ match, team, controls }) {
  const { t } = useTranslation();
  const scale = useBoardScale();

  return (
    <View style={styles.row}>
      {SPORTS[match.sport].counters.map((counter) => {
        const count = getCounterValue(match, counter, team);
        return (
          <CounterButton
            key={counter}
            match={match}
            team={team}
            counter={counter}
            controls={controls}
          >
            <BoardText variant="heading" size={VALUE_SIZE * scale}>
              {count}
            </BoardText>
            <BoardText
              variant="caption"
              size={LABEL_SIZE * scale}
              maxSize={LABEL_SIZE * scale}
              color={COLORS.secondaryText}
            >
              {t(`scoreboard.live.${counter}`, { count })}
            </BoardText>
          </CounterButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs }
});
