import { buildTestParticipant, type TestParticipant } from '@fettle/domain/assessment';
import { useMemo } from 'react';
import { useAge, useProfile } from '../useProfile.ts';

export function useTestParticipant(): TestParticipant {
  const profile = useProfile();
  const age = useAge();
  return useMemo(() => buildTestParticipant(profile, age), [profile, age]);
}
