import type { ExerciseCatalog } from '@fettle/domain/exercises';
import { createMemberCatalog, type OwnExercise } from '@fettle/domain/own-exercises';
import { useRecords } from '../useRecords.ts';

/** Shared by all components, because rules compare exercises by identity. */
const catalogCache = new WeakMap<readonly OwnExercise[], ExerciseCatalog>();

function getCatalog(ownExercises: readonly OwnExercise[]): ExerciseCatalog {
  const catalog = catalogCache.get(ownExercises) ?? createMemberCatalog(ownExercises);
  catalogCache.set(ownExercises, catalog);
  return catalog;
}

/** Returns the exercises that the signed-in member can use. */
export function useCatalog(): ExerciseCatalog {
  return getCatalog(useRecords('ownExercises'));
}
