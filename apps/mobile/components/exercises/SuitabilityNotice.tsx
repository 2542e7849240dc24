import type { Exercise } from '@fettle/domain/exercises';
import { isExerciseAllowed } from '@fettle/domain/planning';
import { EQUIPMENT } from '@fettle/domain/profile';
import type { ReactNode } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { Notice } from '../ui/index.ts';

/** Warns of an exercise that the user's screening answers exclude, whatever their equipment. */
export function SuitabilityNotice({ exercise }: { exercise: Exercise }): ReactNode {
  const { screeningFlags } = useProfile();
  if (isExerciseAllowed(exercise, { equipment: EQUIPMENT, screeningFlags })) return null;
  return (
    <Notice
      tone="warning"
      title="Left out of your plan during pregnancy"
      message="Ask your midwife or doctor first."
    />
  );
}
