import { type Exercise, getExercise } from '../exercises/index.ts';
import { isOlderAdult } from '../screening/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import {
  estimateExerciseSeconds,
  estimateWorkoutSeconds,
  MIN_STEADY_CARDIO_SECONDS,
} from './duration.ts';
import type { Member } from './member.ts';
import { isSteadyCardio } from './movements.ts';
import { fillSlots } from './selection.ts';
import type { Slot } from './slots.ts';
import { planExercise } from './targets.ts';

const INTERVAL_SET_COUNT = 4;
const BALANCE_SET_COUNT = 2;
const MAX_CARDIO_SECONDS_AFTER_LIFTING = 20 * 60;

function getSetCount(exercise: Exercise): number {
  if (exercise.pattern === 'mobility' || isSteadyCardio(exercise)) return 1;
  return exercise.pattern === 'cardio' ? INTERVAL_SET_COUNT : BALANCE_SET_COUNT;
}

export function planConditioningExercise(exercise: Exercise, member: Member): PlannedExercise {
  return planExercise(
    exercise,
    { role: 'conditioning', targetSets: getSetCount(exercise) },
    member,
  );
}

/** Fills the time that `planned` leaves with `slots`. Steady cardio takes the last whole minutes. */
export function planConditioning(
  slots: readonly Slot[],
  planned: readonly PlannedExercise[],
  member: Member,
): PlannedExercise[] {
  const selected = planned.map(({ code }) => getExercise(code));
  const exercises = fillSlots(
    isOlderAdult(member) ? ['balance', ...slots] : slots,
    member,
    selected,
  );

  let spareSeconds = member.sessionMin * 60 - estimateWorkoutSeconds(planned);
  const conditioning: PlannedExercise[] = [];
  for (const exercise of exercises) {
    const candidate = planConditioningExercise(exercise, member);
    if (estimateExerciseSeconds(candidate) > spareSeconds) continue;
    conditioning.push(candidate);
    spareSeconds -= estimateExerciseSeconds(candidate);
  }

  const cardioSeconds = MIN_STEADY_CARDIO_SECONDS + Math.floor(spareSeconds / 60) * 60;
  const isAfterLifting = planned.some(({ role }) => role === 'main');
  return conditioning.map((item) => {
    const exercise = getExercise(item.code);
    if (!isSteadyCardio(exercise) || !exercise.targetRange) return item;
    const maxSeconds = isAfterLifting ? MAX_CARDIO_SECONDS_AFTER_LIFTING : exercise.targetRange.max;
    return { ...item, targetReps: Math.min(cardioSeconds, maxSeconds) };
  });
}
