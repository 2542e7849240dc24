import { useUserSession } from '../../providers/auth-context.ts';
import { useProfile } from '../useProfile.ts';

interface CoachPreferences {
  /** Whether the microphone is on during workouts. */
  isListening: boolean;
  isMuted: boolean;
  setListening: (isListening: boolean) => Promise<void>;
  setMuted: (isMuted: boolean) => Promise<void>;
}

export function useCoachPreferences(): CoachPreferences {
  const { store } = useUserSession();
  const profile = useProfile();
  return {
    isListening: profile.isCoachListening ?? true,
    isMuted: profile.isCoachMuted ?? false,
    setListening: (isCoachListening) => store.updateProfile({ isCoachListening }),
    setMuted: (isCoachMuted) => store.updateProfile({ isCoachMuted }),
  };
}
