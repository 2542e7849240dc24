import { type Exercise, getExercise } from '../exercises/index.ts';
import { isOlderAdult } from '../screening/index.ts';
import { isExerciseSuitable } from './eligibility.ts';
import { listFamiliarCodes, type Member } from './member.ts';
import { filterSimilarExercises, getMovementGroup } from './movements.ts';
import { type Slot, SLOT_CANDIDATES } from './slots.ts';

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

function prefersDumbbells(member: Member): boolean {
  if (!member.equipment.includes('dumbbells')) return false;
  return member.goalPath === 'health' || member.limits.flags.length > 0;
}

function isWithinAbility(exercise: Exercise, member: Member): boolean {
  const familiarCodes = listFamiliarCodes(member);
  if (familiarCodes.includes(exercise.code)) return true;

  const needsEasiestVariant = isOlderAdult(member) || member.limits.trimester !== null;
  if (exercise.loadType === 'barbell') return !needsEasiestVariant && !prefersDumbbells(member);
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
  member: Member,
  selected: readonly Exercise[],
): Exercise | undefined {
  return candidates.find(
    (candidate) =>
      isExerciseSuitable(candidate, member) &&
      isWithinAbility(candidate, member) &&
      !selected.some((exercise) => isDuplicate(exercise, candidate)),
  );
}

/** Returns the best exercise for each slot that has one. None duplicates `selected`. */
export function fillSlots(
  slots: readonly Slot[],
  member: Member,
  selected: readonly Exercise[] = [],
): Exercise[] {
  const exercises: Exercise[] = [];
  for (const slot of slots) {
    const candidates = SLOT_CANDIDATES[slot].map(getExercise);
    const exercise = selectCandidate(candidates, member, [...selected, ...exercises]);
    if (exercise) exercises.push(exercise);
  }
  return exercises;
}

/** Returns `exercise` if it suits `member`, otherwise the best similar exercise. */
export function selectClosestExercise(
  exercise: Exercise,
  member: Member,
  selected: readonly Exercise[],
): Exercise | undefined {
  const rankedExercises = Object.values(SLOT_CANDIDATES).flat().map(getExercise);
  return selectCandidate(
    [exercise, ...filterSimilarExercises(rankedExercises, exercise)],
    member,
    selected,
  );
}
