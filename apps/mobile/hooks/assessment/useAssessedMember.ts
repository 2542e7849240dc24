import { type AssessedMember, buildAssessedMember } from '@fettle/domain/assessment';
import { useMemo } from 'react';
import { useAge, useProfile } from '../useProfile.ts';

export function useAssessedMember(): AssessedMember {
  const profile = useProfile();
  const age = useAge();
  return useMemo(() => buildAssessedMember(profile, age), [profile, age]);
}
