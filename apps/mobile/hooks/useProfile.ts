import { computeAge } from '@fettle/domain/common';
import type { Profile } from '@fettle/domain/profile';
import { useSyncExternalStore } from 'react';
import { useUserSession } from '../providers/auth-context.ts';
import { useToday } from './useClock.ts';

export function useProfile(): Profile {
  const { store } = useUserSession();
  const profile = useSyncExternalStore(store.subscribe, () => store.getProfile());
  if (!profile) throw new Error('useProfile requires a completed onboarding');
  return profile;
}

/** Returns the user's age today, in completed years. */
export function useAge(): number {
  return computeAge(useUserSession().account.birthDate, useToday());
}
