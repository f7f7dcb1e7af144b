import { StyleSheet, View } from 'react-native';
import { SPORTS } from '../../../constants/sports';
import { SPACING } from '../../../constants/theme';
import useBoardScale from '../../../hooks/scoreboard/useBoardScale';
import useWindowLayout from '../../../hooks/useWindowLayout';
import { isPlayedInSets } from '../../../libs/scoring/setRules';
import ScoreButtons from '../ScoreButtons';
import ScorePad from '../ScorePad';
import CounterButtons from './CounterButtons';

/** Below this window height, a team's score buttons share one row. */
const MIN_HEIGHT_FOR_BUTTON_COLUMN = 720;

/** A team's tap area and its sport's buttons. `isStacked` means that it has the board's width. */
export default function TeamControls({ isStacked, ...teamProps }) {
  const { height, isLandscape } = useWindowLayout();
  const scale = useBoardScale();
  const { match } = teamProps;
  const hasButtonColumn = !isStacked && !isLandscape && height >= MIN_HEIGHT_FOR_BUTTON_COLUMN;

  return (
    <View style={styles.column}>
      <ScorePad scale={scale} {...teamProps} />
      {!isPlayedInSets(match) && <ScoreButtons isVertical={hasButtonColumn} {...teamProps} />}
      {SPORTS[match.sport].counters.length > 0 && <CounterButtons {...teamProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: SPACING.sm }
});
