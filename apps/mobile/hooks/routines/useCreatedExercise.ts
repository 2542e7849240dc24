import type { Exercise } from '@fettle/domain/exercises';
import { findExerciseRestriction, isExerciseExcluded } from '@fettle/domain/screening';
import { useEffect, useEffectEvent, useState } from 'react';
import { useToasts } from '../../providers/toast-context.ts';
import { useCatalog } from '../workout/useCatalog.ts';
import { useMember } from '../workout/useMember.ts';

/**
 * Returns a function that selects the exercise just saved. It waits for the next render, because
 * the catalog that the current `onSelect` has captured lacks that exercise.
 */
export function useCreatedExercise(
  onSelect: (exercise: Exercise) => unknown,
): (code: string) => void {
  const catalog = useCatalog();
  const { limits } = useMember();
  const { showToast } = useToasts();
  const [createdCode, setCreatedCode] = useState<string | null>(null);

  const selectExercise = useEffectEvent((code: string) => {
    const exercise = catalog.getExercise(code);
    if (!isExerciseExcluded(limits, exercise)) onSelect(exercise);
    else showToast({ message: `Saved. ${findExerciseRestriction(limits, exercise)}` });
  });
  useEffect(() => {
    if (createdCode !== null) selectExercise(createdCode);
  }, [createdCode]);
  return setCreatedCode;
}
