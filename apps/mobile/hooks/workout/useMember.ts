import { buildMemberProfile, type MemberProfile } from '@fettle/domain/screening';
import { useMemo } from 'react';
import { useToday } from '../useClock.ts';
import { useAge, useProfile } from '../useProfile.ts';

/** Returns the profile with the member's age and limits today. */
export function useMember(): MemberProfile {
  const profile = useProfile();
  const age = useAge();
  const today = useToday();
  return useMemo(() => buildMemberProfile(profile, age, today), [profile, age, today]);
}
