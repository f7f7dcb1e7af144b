import { useState } from 'react';
import FullScreenControls from '../components/common/FullScreenControls';
import FullScreenShell from '../components/common/FullScreenShell';
import EffectControls from '../components/effects/EffectControls';
import EffectPlayer from '../components/effects/EffectPlayer';
import MicrophoneError from '../components/effects/MicrophoneError';
import useRunningEffect from '../hooks/effects/useRunningEffect';

/** Open this route only through useEffectLauncher, which shows the warning first. */
export default function EffectDisplayScreen({ route }) {
  const runningEffect = useRunningEffect(route.params.effect);
  const [hasMicrophoneError, setHasMicrophoneError] = useState(false);
  const { preset, isFlashing, isPaused, setIsPaused } = runningEffect;

  function handleTap() {
    if (isFlashing) setIsPaused(true);
  }

  if (hasMicrophoneError) return <MicrophoneError onRetry={() => setHasMicrophoneError(false)} />;

  return (
    <FullScreenShell>
      <EffectPlayer
        key={preset.effect}
        preset={preset}
        isPaused={isPaused}
        onMicrophoneError={() => setHasMicrophoneError(true)}
      />
      <FullScreenControls isPinned={isPaused} onTap={handleTap}>
        <EffectControls runningEffect={runningEffect} />
      </FullScreenControls>
    </FullScreenShell>
  );
}
