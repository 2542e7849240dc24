import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect } from 'react';
import { AppState, StyleSheet } from 'react-native';

interface ClipPlayerProps {
  assetId: number;
  isPlaying: boolean;
}

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  // Any other mode can take the audio focus and stop the user's music.
  player.audioMixingMode = 'mixWithOthers';
  player.keepScreenOnWhilePlaying = false;
  player.allowsExternalPlayback = false;
}

/** Fills its parent, and is transparent until the first frame. Unmounting releases the decoder. */
export function ClipPlayer({ assetId, isPlaying }: ClipPlayerProps): ReactNode {
  const player = useVideoPlayer(assetId, configurePlayer);

  useEffect(() => {
    if (!isPlaying) return player.pause();
    player.play();
    // expo-video pauses in the background and does not resume by itself.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') player.play();
    });
    return () => subscription.remove();
  }, [player, isPlaying]);

  return (
    <VideoView
      aria-hidden
      player={player}
      contentFit="cover"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // On Android, a SurfaceView is opaque and ignores the parent's rounded corners.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
