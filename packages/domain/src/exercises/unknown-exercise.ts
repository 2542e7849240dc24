import { defineExercise } from './define-exercises.ts';
import type { Exercise } from './exercise.ts';

/** Builds a placeholder, named after `code`, whose sets display and edit as reps and a load. */
export function buildUnknownExercise(code: string): Exercise {
  const words = code.replace(/[A-Z]/g, ' $&').toLowerCase();
  return defineExercise({
    code,
    name: words.charAt(0).toUpperCase() + words.slice(1),
    pluralName: words,
    pattern: 'isolation',
    muscles: ['core'],
    stressedAreas: [],
    loadType: 'cable',
    cues: [],
    isPlaceholder: true,
  });
}
