import { useUserSession } from '../../providers/auth-context.ts';
import { useProfile } from '../useProfile.ts';

interface DislikedExercises {
  dislikedCodes: readonly string[];
  setDisliked: (code: string, isDisliked: boolean) => Promise<void>;
}

export function useDislikedExercises(): DislikedExercises {
  const { store } = useUserSession();
  const dislikedCodes = useProfile().dislikedExercises ?? [];
  return {
    dislikedCodes,
    setDisliked(code, isDisliked) {
      const otherCodes = dislikedCodes.filter((other) => other !== code);
      return store.updateProfile({
        dislikedExercises: isDisliked ? [...otherCodes, code] : otherCodes,
      });
    },
  };
}
