import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEAMS } from '../../../constants/sports';
import { SPACING } from '../../../constants/theme';
import useBoardScale from '../../../hooks/scoreboard/useBoardScale';
import useWindowLayout from '../../../hooks/useWindowLayout';
import { createMatch } from '../../../libs/scoring/match';
import { getMatchOptions } from '../../../libs/scoring/setup';
import { useMatchSetupStore } from '../../../stores/matchSetupStore';
import PanelFrame from '../../common/PanelFrame';
import TeamScore from '../TeamScore';

/** The scoreboard that the current setup starts with. */
export default function BoardPreview() {
  const { t } = useTranslation();
  const { isLandscape } = useWindowLayout();
  const scale = useBoardScale();
  const setup = useMatchSetupStore((state) => state.setup);
  const match = createMatch(getMatchOptions(t, setup));

  return (
    <View aria-hidden style={[styles.preview, !isLandscape && styles.row]}>
      {TEAMS.map((team) => (
        <PanelFrame key={team} style={styles.panel}>
          <TeamScore match={match} team={team} scale={scale} />
        </PanelFrame>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, gap: SPACING.sm, minHeight: 240 },
  row: { flexDirection: 'row' },
  panel: { flex: 1 }
});
