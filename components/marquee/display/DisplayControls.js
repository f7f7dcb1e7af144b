import { useState } from 'react';
import useBackGuard from '../../../hooks/useBackGuard';
import useServices from '../../../hooks/useServices';
import FullScreenControls from '../../common/FullScreenControls';
import PlaybackBar from './PlaybackBar';
import UnlockButton from './UnlockButton';

/** The Display's overlay with its touch lock, which also blocks every back action. */
export default function DisplayControls(playbackProps) {
  const { haptics } = useServices();
  const [isLocked, setIsLocked] = useState(false);
  const [blockedBackCount, setBlockedBackCount] = useState(0);
  useBackGuard(isLocked, () => setBlockedBackCount((count) => count + 1));

  function changeLock(shouldLock) {
    haptics.playImpact();
    setIsLocked(shouldLock);
  }

  // A new key shows the overlay again and restarts its hide timeout.
  return (
    <FullScreenControls key={`${isLocked}-${blockedBackCount}`} hasExitButton={!isLocked}>
      {isLocked ? (
        <UnlockButton onUnlock={() => changeLock(false)} />
      ) : (
        <PlaybackBar {...playbackProps} onLock={() => changeLock(true)} />
      )}
    </FullScreenControls>
  );
}
