import { useState } from 'react';
import { StyleSheet } from 'react-native';
import FullScreenShell from '../components/common/FullScreenShell';
import DisplayControls from '../components/marquee/display/DisplayControls';
import LedPanel from '../components/panel/LedPanel';
import { DEFAULT_SIGN_STYLE } from '../constants/sign';
import useShakeDetection from '../hooks/useShakeDetection';
import { applyNextPaletteColor } from '../libs/signs/signColor';
import { usePatternStore } from '../stores/patternStore';

/**
 * Plays `route.params.sign`, which needs only `lines`. A shake or a speed change updates that
 * parameter, never the stored sign.
 */
export default function SignDisplayScreen({ navigation, route }) {
  const sign = { ...DEFAULT_SIGN_STYLE, ...route.params.sign };
  const patterns = usePatternStore((state) => state.patterns);
  const [isPaused, setIsPaused] = useState(false);
  useShakeDetection(() => navigation.setParams({ sign: applyNextPaletteColor(sign) }));

  return (
    <FullScreenShell>
      <LedPanel sign={sign} patterns={patterns} isPaused={isPaused} style={styles.panel} />
      <DisplayControls
        sign={sign}
        isPaused={isPaused}
        onTogglePause={() => setIsPaused(!isPaused)}
        onSpeedChange={(speed) => navigation.setParams({ sign: { ...sign, speed } })}
      />
    </FullScreenShell>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 }
});
