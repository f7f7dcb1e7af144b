import { StyleSheet, View } from 'react-native';
import FullScreenShell from '../components/common/FullScreenShell';
import CourtsideBar from '../components/scoreboard/courtside/CourtsideBar';
import CourtsideBoard from '../components/scoreboard/courtside/CourtsideBoard';
import OutcomePanel from '../components/scoreboard/OutcomePanel';
import { SPACING } from '../constants/theme';
import useBoardScale from '../hooks/scoreboard/useBoardScale';
import useMatchControls from '../hooks/scoreboard/useMatchControls';
import useSafeAreaPadding from '../hooks/useSafeAreaPadding';
import { useMatchStore } from '../stores/matchStore';

/** Text is larger than on the live screen, to be read from the baseline. */
const COURTSIDE_SCALE = 1.2;

export default function CourtsideScreen() {
  const match = useMatchStore((state) => state.match);
  const controls = useMatchControls();
  const safeAreaPadding = useSafeAreaPadding();
  const scale = useBoardScale() * COURTSIDE_SCALE;

  return (
    <FullScreenShell style={safeAreaPadding}>
      <View style={styles.content}>
        {match.status === 'finished' ? (
          <OutcomePanel match={match} scale={scale} />
        ) : (
          <CourtsideBoard match={match} controls={controls} scale={scale} />
        )}
        <CourtsideBar match={match} controls={controls} scale={scale} />
      </View>
    </FullScreenShell>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.sm, padding: SPACING.sm }
});
