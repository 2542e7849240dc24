import type { Exercise, Muscle } from './exercise.ts';

type RequiredField =
  | 'code'
  | 'name'
  | 'pluralName'
  | 'pattern'
  | 'muscles'
  | 'stressedAreas'
  | 'cues';
type ExerciseOptions = Partial<Omit<Exercise, RequiredField | 'isLowerBody'>>;
type ExerciseDefinition = Pick<Exercise, RequiredField> & ExerciseOptions;

const LOWER_BODY_MUSCLES = new Set<Muscle>([
  'quadriceps',
  'hamstrings',
  'glutes',
  'adductors',
  'calves',
]);

/** Completes `definition`. An omitted field takes the bodyweight default. */
export function defineExercise(definition: ExerciseDefinition): Exercise {
  return {
    equipment: [],
    loadType: 'none',
    measure: 'reps',
    acceptsAddedLoad: false,
    acceptsAssistance: false,
    hasDistance: false,
    isLowerBody: LOWER_BODY_MUSCLES.has(definition.muscles[0]),
    isPerSide: false,
    isSupine: false,
    isProne: false,
    isJumping: false,
    hasFallRisk: false,
    ...definition,
  };
}

/** Completes `definitions`, with `sharedOptions` for the fields that they omit. */
export function defineExercises(
  sharedOptions: ExerciseOptions,
  definitions: readonly ExerciseDefinition[],
): Exercise[] {
  return definitions.map((definition) => defineExercise({ ...sharedOptions, ...definition }));
}
