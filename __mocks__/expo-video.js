// jest-expo has no mock of the native VideoPlayer class, without which expo-video throws on import.
import { useState } from 'react';
import { View } from 'react-native';

export function useVideoPlayer(source, configurePlayer) {
  const [videoPlayer] = useState(() => {
    const player = {
      source,
      playing: false,
      play: () => Object.assign(player, { playing: true }),
      pause: () => Object.assign(player, { playing: false })
    };
    configurePlayer(player);
    return player;
  });
  return videoPlayer;
}

export function VideoView(props) {
  return <View testID="video-view" {...props} />;
}
