import type { Exercise, Muscle } from './exercise.ts';

type RequiredField = 'code' | 'name' | 'pluralName' | 'pattern' | 'muscles' | 'cues';
type ExerciseOptions = Partial<Omit<Exercise, RequiredField | 'isLowerBody'>>;
type ExerciseDefinition = Pick<Exercise, RequiredField> & ExerciseOptions;

const LOWER_BODY_MUSCLES = new Set<Muscle>(['quadriceps', 'hamstrings', 'glutes', 'calves']);

/** Completes `definitions`. An omitted field takes `sharedOptions`, then the bodyweight default. */
export function defineExercises(
  sharedOptions: ExerciseOptions,
  definitions: readonly ExerciseDefinition[],
): Exercise[] {
  return definitions.map((definition) => ({
    equipment: [],
    loadType: 'none',
    measure: 'reps',
    isLowerBody: LOWER_BODY_MUSCLES.has(definition.muscles[0]),
    isPerSide: false,
    isSupine: false,
    isJumping: false,
    hasFallRisk: false,
    ...sharedOptions,
    ...definition,
  }));
}
