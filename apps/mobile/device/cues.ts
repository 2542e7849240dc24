import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import finishSound from '../assets/sounds/finish.wav';
import startSound from '../assets/sounds/start.wav';
import tickSound from '../assets/sounds/tick.wav';
import type { SoundCue } from '../providers/services/app-services.ts';

const SOUNDS = { tick: tickSound, start: startSound, finish: finishSound };

/** In milliseconds. Android alternates pauses and pulses. iOS has fixed pulses and lists the delays. */
const DOUBLE_PULSE_PATTERN = Platform.OS === 'android' ? [0, 150, 120, 150] : [0, 550];

export function createCuePlayer(): (cue: SoundCue) => void {
  const players: Partial<Record<SoundCue, AudioPlayer>> = {};
  // Set once, at launch: a later call would replace the speech recognizer's audio category.
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });

  return (cue) => {
    if (cue === 'caption') {
      Vibration.vibrate(DOUBLE_PULSE_PATTERN);
      return;
    }
    // Deactivating the audio session after a tone would stop speech recognition.
    const player = (players[cue] ??= createAudioPlayer(SOUNDS[cue], {
      keepAudioSessionActive: true,
    }));
    void player.seekTo(0).then(() => player.play());
    if (cue === 'tick') void impactAsync(ImpactFeedbackStyle.Light);
    else Vibration.vibrate();
  };
}
