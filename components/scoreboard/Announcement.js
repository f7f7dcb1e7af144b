import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import LedPanel from '../panel/LedPanel';

/** Covers its parent with 'GAME' or 'SET' and the team's name in LED dots. Taps pass through. */
export default function Announcement({ type, name, color }) {
  const { t } = useTranslation();
  const lines = [t(`scoreboard.announcements.${type}`), name].map((line) => line.toUpperCase());
  return <LedPanel sign={{ lines, color, holdStill: true }} style={styles.panel} />;
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', inset: 0, pointerEvents: 'none' }
});
