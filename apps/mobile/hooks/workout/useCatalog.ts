import { BUILT_IN_CATALOG, type ExerciseCatalog } from '@fettle/domain/exercises';

/** Returns the exercises that the signed-in member can use. */
export function useCatalog(): ExerciseCatalog {
  return BUILT_IN_CATALOG;
}
