import { getMassUnit, KILOGRAM, POUND, toMetricValue, type UnitSystem } from '../common/index.ts';
import { type Exercise, hasLoad } from '../exercises/index.ts';
import type { SetValues } from '../loads/index.ts';
import { type DraftValues, isValidDraft, toDraftValues, toSetValues } from '../workout/index.ts';
import type { CoachResponse, SetAction } from './action.ts';
import type { LogSetCommand, SpokenSet } from './parser/command.ts';
import type { CoachedSet, CoachedWorkoutState } from './context.ts';
import { describeNextStep, describeSet } from './phrases.ts';

// A value above these limits is more likely to be two numbers that the recognizer joined.
const MAX_LOADED_REPS_OVER_DRAFT = 15;
const MAX_KG_OVER_DRAFT = 150;

const SPOKEN_UNITS = { kg: KILOGRAM, lb: POUND };

const REPLY_PREFIXES = {
  logSet: { success: 'Logged', failure: 'Not logged' },
  logDropSet: { success: 'Logged a drop set of', failure: 'Not logged' },
  correctSet: { success: 'Corrected to', failure: 'Not changed' },
};

type ExerciseDraft = Pick<CoachedSet, 'exercise' | 'draft'>;

/** On an assisted set, a plain weight is the assistance, like the number in its field. */
function classifyWeight(spoken: SpokenSet, { exercise, draft }: ExerciseDraft): SpokenSet {
  const isAssisted =
    exercise.acceptsAssistance && (draft.assistanceKg !== 0 || !exercise.acceptsAddedLoad);
  if (!isAssisted) return spoken;
  return { ...spoken, weight: undefined, assistance: spoken.assistance ?? spoken.weight };
}

/** Returns the end of the sentence that says why `exercise` has no field for a spoken value. */
function describeMismatch(spoken: SpokenSet, exercise: Exercise): string | undefined {
  const { measure, acceptsAddedLoad } = exercise;
  if (spoken.seconds !== undefined && measure === 'reps') return 'is counted in reps';
  if (spoken.reps !== undefined && measure === 'seconds') return 'is timed. Say log, then the time';
  if (spoken.meters && !exercise.hasDistance) return 'has no distance';
  if (spoken.assistance && !exercise.acceptsAssistance) return 'has no assistance';
  if (hasLoad(exercise)) return spoken.addedWeight ? 'needs the whole load' : undefined;
  return (spoken.addedWeight ?? spoken.weight) && !acceptsAddedLoad ? 'has no load' : undefined;
}

function applySpokenSet(
  draft: DraftValues,
  spoken: SpokenSet,
  unitSystem: UnitSystem,
): DraftValues {
  const unit = spoken.unit ? SPOKEN_UNITS[spoken.unit] : getMassUnit(unitSystem);
  const weight = spoken.addedWeight ?? spoken.weight;
  const values = {
    ...draft,
    reps: spoken.seconds ?? spoken.reps ?? draft.reps,
    distanceM: spoken.meters ?? draft.distanceM,
    rpe: spoken.rpe ?? draft.rpe,
  };
  if (spoken.assistance)
    return { ...values, kg: 0, assistanceKg: toMetricValue(spoken.assistance, unit) };
  if (weight !== undefined) return { ...values, kg: toMetricValue(weight, unit), assistanceKg: 0 };
  return spoken.assistance === 0 ? { ...values, assistanceKg: 0 } : values;
}

function isPlausible({ reps, kg }: SetValues, { exercise, draft }: ExerciseDraft): boolean {
  const isLoadedLift = exercise.measure === 'reps' && hasLoad(exercise);
  if (isLoadedLift && reps > (draft.reps || 0) + MAX_LOADED_REPS_OVER_DRAFT) return false;
  return kg <= (draft.kg || 0) + MAX_KG_OVER_DRAFT;
}

/** Replaces the fields of `base.draft` that were spoken, and validates the result. */
function respondWithSet(
  type: SetAction['type'],
  command: SpokenSet,
  base: ExerciseDraft,
  unitSystem: UnitSystem,
): CoachResponse {
  const { exercise } = base;
  const { success, failure } = REPLY_PREFIXES[type];
  const spoken = classifyWeight(command, base);
  const mismatch = describeMismatch(spoken, exercise);
  if (mismatch) return { reply: `${failure}. ${exercise.name} ${mismatch}` };

  const draft = applySpokenSet(base.draft, spoken, unitSystem);
  const set = isValidDraft(draft, exercise) ? toSetValues(draft) : null;
  if (!set && !isValidDraft(base.draft, exercise)) {
    return { reply: `${failure}. Check the numbers on screen` };
  }
  if (!set || !isPlausible(set, base)) {
    return { reply: `${failure}. That sounded too high, so say it again or tap it in` };
  }
  return { reply: `${success} ${describeSet(set, exercise, unitSystem)}`, action: { type, set } };
}

export function respondToCorrection(
  spoken: SpokenSet,
  { lastSet }: CoachedWorkoutState,
  unitSystem: UnitSystem,
): CoachResponse {
  if (!lastSet) return { reply: 'There’s no set to correct yet' };
  const base = { exercise: lastSet.exercise, draft: toDraftValues(lastSet.values) };
  return respondWithSet('correctSet', spoken, base, unitSystem);
}

function respondToDropSet(
  spoken: SpokenSet,
  { lastSet }: CoachedWorkoutState,
  unitSystem: UnitSystem,
): CoachResponse {
  if (!lastSet?.dropLoad) return { reply: 'Not logged. A drop set follows a set with a load' };
  if (spoken.reps === undefined)
    return { reply: 'Not logged. Say drop set, then the reps and the load' };
  const draft = toDraftValues({ ...lastSet.dropLoad, reps: lastSet.values.reps });
  return respondWithSet('logDropSet', spoken, { exercise: lastSet.exercise, draft }, unitSystem);
}

function hasOnlyRpe({
  rpe,
  reps,
  seconds,
  weight,
  addedWeight,
  assistance,
  meters,
}: SpokenSet): boolean {
  return (
    rpe !== undefined &&
    (reps ?? seconds ?? weight ?? addedWeight ?? assistance ?? meters) === undefined
  );
}

/** True where an effort alone describes the last set, instead of reporting a new one. */
function isRatingForLastSet(workout: CoachedWorkoutState): boolean {
  const { currentSet, lastSet, isResting, isMidRound, timerStatus } = workout;
  if (isResting || !currentSet) return true;
  return isMidRound && timerStatus === 'off' && lastSet?.values.rpe === null;
}

export function respondToLogSet(
  command: LogSetCommand,
  workout: CoachedWorkoutState,
  unitSystem: UnitSystem,
): CoachResponse {
  const { currentSet } = workout;
  if (command.isDropSet) return respondToDropSet(command, workout, unitSystem);
  if (hasOnlyRpe(command) && isRatingForLastSet(workout)) {
    return respondToCorrection(command, workout, unitSystem);
  }
  if (!currentSet) return { reply: describeNextStep(workout, unitSystem) };
  return respondWithSet('logSet', command, currentSet, unitSystem);
}
