// Jest uses this module in place of expo-video, which needs its native module at import.
import { useState } from 'react';
import { View } from 'react-native';

class FakeVideoPlayer {
  readonly source: unknown;
  playing = false;

  constructor(source: unknown) {
    this.source = source;
  }

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }
}

export function useVideoPlayer(source: unknown, setup: (player: FakeVideoPlayer) => void) {
  const [player] = useState(() => {
    const createdPlayer = new FakeVideoPlayer(source);
    setup(createdPlayer);
    return createdPlayer;
  });
  return player;
}

/** A test reads the player from the `player` prop of this view. */
export function VideoView(props: object) {
  return <View {...props} testID="video" />;
}
