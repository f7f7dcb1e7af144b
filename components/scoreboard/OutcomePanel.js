import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LED_COLORS } from '../../constants/theme';
import { getTeam } from '../../libs/scoring/teams';
import { describeOutcome } from '../../libs/scoring/text/resultText';
import PanelFrame from '../common/PanelFrame';
import LedPanel from '../panel/LedPanel';
import ScoreTable from './ScoreTable';

const MIN_BANNER_HEIGHT = 76;

/** The winner in LED dots above the final score. The dots take any spare height. */
export default function OutcomePanel({ match, scale }) {
  const { t } = useTranslation();
  const text = describeOutcome(t, match).toUpperCase();
  const sign = {
    lines: [text],
    color: match.winner ? getTeam(match, match.winner).color : LED_COLORS.white,
    holdStill: true
  };

  return (
    <PanelFrame style={styles.grow}>
      <LedPanel sign={sign} style={[styles.grow, { minHeight: MIN_BANNER_HEIGHT * scale }]} />
      <ScoreTable match={match} scale={scale} />
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 }
});
