import { sortByKey } from '../common/index.ts';
import {
  BUILT_IN_CATALOG,
  type Exercise,
  type ExerciseCatalog,
  type Muscle,
} from '../exercises/index.ts';
import { type Equipment, EQUIPMENT_LABELS } from '../profile/index.ts';

export const EXERCISE_CATEGORY_LABELS = {
  legs: 'Legs',
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  arms: 'Arms',
  core: 'Core',
  cardio: 'Cardio',
  balance: 'Balance',
  mobility: 'Mobility',
};
export type ExerciseCategory = keyof typeof EXERCISE_CATEGORY_LABELS;

export const EQUIPMENT_FILTER_LABELS = {
  owned: 'My equipment',
  bodyweight: 'Bodyweight',
  ...EQUIPMENT_LABELS,
};
export type EquipmentFilter = keyof typeof EQUIPMENT_FILTER_LABELS;

/** A `null` field matches every exercise. */
export interface ExerciseFilter {
  category: ExerciseCategory | null;
  equipment: EquipmentFilter | null;
}

const CATEGORIES_BY_MUSCLE: Record<Muscle, ExerciseCategory> = {
  quadriceps: 'legs',
  hamstrings: 'legs',
  glutes: 'legs',
  adductors: 'legs',
  calves: 'legs',
  chest: 'chest',
  back: 'back',
  traps: 'back',
  shoulders: 'shoulders',
  biceps: 'arms',
  triceps: 'arms',
  forearms: 'arms',
  core: 'core',
};

/** A strength exercise is in the category of its primary muscle. */
function getExerciseCategory({ pattern, muscles }: Exercise): ExerciseCategory {
  if (pattern === 'cardio' || pattern === 'balance' || pattern === 'mobility') return pattern;
  return CATEGORIES_BY_MUSCLE[muscles[0]];
}

function formatExerciseEquipment({ equipment }: Exercise): string {
  if (equipment.length === 0) return EQUIPMENT_FILTER_LABELS.bodyweight;
  return equipment.map((item) => EQUIPMENT_LABELS[item]).join(' · ');
}

/** `Chest · Dumbbells · Bench` */
export function formatExerciseSubtitle(exercise: Exercise): string {
  const category = EXERCISE_CATEGORY_LABELS[getExerciseCategory(exercise)];
  return `${category} · ${formatExerciseEquipment(exercise)}`;
}

function matchesEquipment(
  { equipment }: Exercise,
  filter: EquipmentFilter | null,
  ownedEquipment: readonly Equipment[],
): boolean {
  if (filter === null) return true;
  if (filter === 'owned') return equipment.every((item) => ownedEquipment.includes(item));
  if (filter === 'bodyweight') return equipment.length === 0;
  return equipment.includes(filter);
}

/** Returns the exercises of the catalog that match `filter`, in alphabetical order. */
export function filterExercises(
  { category, equipment }: ExerciseFilter,
  ownedEquipment: readonly Equipment[],
  catalog: ExerciseCatalog = BUILT_IN_CATALOG,
): Exercise[] {
  const matches = catalog.exercises.filter(
    (exercise) =>
      (category === null || getExerciseCategory(exercise) === category) &&
      matchesEquipment(exercise, equipment, ownedEquipment),
  );
  return sortByKey(matches, (exercise) => exercise.name);
}
