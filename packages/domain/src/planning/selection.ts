import { type Exercise, getExercise } from '../exercises/index.ts';
import { hasScreeningFlag } from '../profile/index.ts';
import { isExerciseSuitable } from './eligibility.ts';
import { filterSimilarExercises, getMovementGroup } from './movements.ts';
import { type Slot, SLOT_CANDIDATES } from './slots.ts';
import { isOlderAdult, isPregnantTrainee, listFamiliarCodes, type Trainee } from './trainee.ts';

/** Too hard as a first variant for an older adult or in pregnancy. */
const INTERMEDIATE_CODES = new Set([
  'bodyweightSquat',
  'splitSquat',
  'dumbbellSplitSquat',
  'gluteBridge',
  'inclinePushUp',
  'kneePushUp',
  'kettlebellSwing',
  'deadBug',
  'plank',
  'sidePlank',
  'singleLegBalance',
]);

/** Too hard as a first variant, unless the member trains the same pattern with a barbell. */
const ADVANCED_CODES = new Set(['pushUp', 'pullUp', 'singleLegGluteBridge', 'bulgarianSplitSquat']);

function prefersDumbbells(trainee: Trainee): boolean {
  if (!trainee.equipment.includes('dumbbells')) return false;
  return trainee.goalPath === 'health' || hasScreeningFlag(trainee);
}

function isWithinAbility(exercise: Exercise, trainee: Trainee): boolean {
  const familiarCodes = listFamiliarCodes(trainee);
  if (familiarCodes.includes(exercise.code)) return true;

  const needsEasiestVariant = isOlderAdult(trainee) || isPregnantTrainee(trainee);
  if (exercise.loadType === 'barbell') return !needsEasiestVariant && !prefersDumbbells(trainee);
  if (INTERMEDIATE_CODES.has(exercise.code)) return !needsEasiestVariant;
  if (!ADVANCED_CODES.has(exercise.code)) return true;
  if (needsEasiestVariant) return false;
  return familiarCodes
    .map(getExercise)
    .some((familiar) => familiar.loadType === 'barbell' && familiar.pattern === exercise.pattern);
}

/** Bodyweight variants of one movement progress into each other, so a workout has only one. */
function isDuplicate(left: Exercise, right: Exercise): boolean {
  if (left.code === right.code) return true;
  if (left.pattern !== right.pattern) return false;
  if (left.equipment.length > 0 || right.equipment.length > 0) return false;
  return left.pattern === 'balance' || getMovementGroup(left) !== undefined;
}

function selectCandidate(
  candidates: readonly Exercise[],
  trainee: Trainee,
  selected: readonly Exercise[],
): Exercise | undefined {
  return candidates.find(
    (candidate) =>
      isExerciseSuitable(candidate, trainee) &&
      isWithinAbility(candidate, trainee) &&
      !selected.some((exercise) => isDuplicate(exercise, candidate)),
  );
}

/** Returns the best exercise for each slot that has one. None duplicates `selected`. */
export function fillSlots(
  slots: readonly Slot[],
  trainee: Trainee,
  selected: readonly Exercise[] = [],
): Exercise[] {
  const exercises: Exercise[] = [];
  for (const slot of slots) {
    const candidates = SLOT_CANDIDATES[slot].map(getExercise);
    const exercise = selectCandidate(candidates, trainee, [...selected, ...exercises]);
    if (exercise) exercises.push(exercise);
  }
  return exercises;
}

/** Returns `exercise` if it suits `trainee`, otherwise the best similar exercise. */
export function selectClosestExercise(
  exercise: Exercise,
  trainee: Trainee,
  selected: readonly Exercise[],
): Exercise | undefined {
  const rankedExercises = Object.values(SLOT_CANDIDATES).flat().map(getExercise);
  return selectCandidate(
    [exercise, ...filterSimilarExercises(rankedExercises, exercise)],
    trainee,
    selected,
  );
}
