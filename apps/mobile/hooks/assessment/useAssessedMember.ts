import { type AssessedMember, buildAssessedMember } from '@fettle/domain/assessment';
import { useMemo } from 'react';
import { useToday } from '../useClock.ts';
import { useAge, useProfile } from '../useProfile.ts';

export function useAssessedMember(): AssessedMember {
  const profile = useProfile();
  const age = useAge();
  const today = useToday();
  return useMemo(() => buildAssessedMember(profile, age, today), [profile, age, today]);
}
