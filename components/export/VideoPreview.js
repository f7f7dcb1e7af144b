import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import useIsScreenActive from '../../hooks/useIsScreenActive';

function configurePlayer(player) {
  // On iOS, the default mode stops the user's music even for a silent video.
  player.audioMixingMode = 'mixWithOthers';
  player.muted = true;
  player.loop = true;
  player.keepScreenOnWhilePlaying = false;
}

export default function VideoPreview({ uri }) {
  const player = useVideoPlayer(uri, configurePlayer);
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (isScreenActive) player.play();
    else player.pause();
  }, [isScreenActive, player]);

  // Android's default surface cannot be clipped to the frame's rounded corners.
  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="cover"
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' }
});
