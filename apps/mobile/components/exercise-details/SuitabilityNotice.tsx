import type { Exercise } from '@fettle/domain/exercises';
import { findExerciseRestriction } from '@fettle/domain/screening';
import type { ReactNode } from 'react';
import { useMember } from '../../hooks/workout/useMember.ts';
import { Notice } from '../ui/index.ts';

/** Warns of an exercise that the member's health answers rule out, whatever their equipment. */
export function SuitabilityNotice({ exercise }: { exercise: Exercise }): ReactNode {
  const restriction = findExerciseRestriction(useMember().limits, exercise);
  if (restriction === null) return null;
  return <Notice tone="warning" title="Left out of your plan" message={restriction} />;
}
