import type { LocalValue } from '../../storage/local-value-store.ts';
import { useLocalValue } from '../useLocalValue.ts';

const IS_LISTENING: LocalValue<boolean> = { key: 'coach-listening', defaultValue: true };
const IS_MUTED: LocalValue<boolean> = { key: 'coach-muted', defaultValue: false };

interface CoachPreferences {
  /** Whether the microphone is on during workouts. */
  isListening: boolean;
  isMuted: boolean;
  setListening: (isListening: boolean) => Promise<void>;
  setMuted: (isMuted: boolean) => Promise<void>;
}

export function useCoachPreferences(): CoachPreferences {
  const [isListening, setListening] = useLocalValue(IS_LISTENING);
  const [isMuted, setMuted] = useLocalValue(IS_MUTED);
  return { isListening, isMuted, setListening, setMuted };
}
