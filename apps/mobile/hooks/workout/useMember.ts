import type { LoadContext } from '@fettle/domain/loads';
import { useAge, useProfile } from '../useProfile.ts';

/** Returns the profile with the user's age. */
export function useMember(): LoadContext['member'] {
  return { ...useProfile(), age: useAge() };
}
