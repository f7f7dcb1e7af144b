import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { TEAM_TINT_OPACITY } from '../../constants/sports';
import { COLORS } from '../../constants/theme';
import { applyOpacity } from '../../libs/color/colors';
import { getTeam } from '../../libs/scoring/teams';
import PanelFrame from '../common/PanelFrame';
import Announcement from './Announcement';
import TeamScore from './TeamScore';

const BORDER_OPACITY = 0.35;

/** The tap area that scores one point for `team`. It lights up, and stays still, when pressed. */
export default function ScorePad({ match, team, controls, hasBorder = true, scale }) {
  const { t } = useTranslation();
  const { name, color } = getTeam(match, team);
  const { announcement, dispatchAction } = controls;
  const borderColor = hasBorder ? applyOpacity(color, BORDER_OPACITY) : COLORS.panel;
  const pressedStyle = { backgroundColor: applyOpacity(color, TEAM_TINT_OPACITY) };

  return (
    <PanelFrame style={[styles.pad, { borderColor }]}>
      <TeamScore match={match} team={team} scale={scale} />
      {announcement?.team === team && (
        <Announcement type={announcement.type} name={name} color={color} />
      )}
      <Pressable
        role="button"
        aria-label={t('scoreboard.live.pointFor', { name, context: match.sport })}
        onPress={() => dispatchAction({ type: 'score', team })}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && pressedStyle]}
      />
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1 }
});
