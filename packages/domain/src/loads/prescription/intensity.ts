import { hasLoad } from '../../exercises/index.ts';
import { countEasierWeekSets } from '../../planning/index.ts';
import {
  getNetLoadKg,
  getSetTarget,
  isLighter,
  type PrescribedIntensity,
  type SessionExercise,
} from '../../training-records/index.ts';
import { alignLoad } from '../available/rounding.ts';
import { isProgressive } from '../next-target/outcome.ts';
import { getExerciseLimits, type LoadContext } from './context.ts';
import { reduceTarget } from './targets.ts';

const LOW_INTENSITY_SET_COUNT = 2;
const LOW_INTENSITY_FACTOR = 0.8;

function removeAccessorySet(prescription: SessionExercise): SessionExercise {
  const { role, isChosen, targetSets } = prescription;
  const isReducible = role === 'accessory' && !isChosen && targetSets > LOW_INTENSITY_SET_COUNT;
  return isReducible ? { ...prescription, targetSets: targetSets - 1 } : prescription;
}

function lightenTarget(prescription: SessionExercise, context: LoadContext): SessionExercise {
  const exercise = context.catalog.getExercise(prescription.code);
  const limits = getExerciseLimits(exercise, context);
  const target = reduceTarget(exercise, getSetTarget(prescription), LOW_INTENSITY_FACTOR, limits);
  return {
    ...prescription,
    targetKg: target.kg,
    targetAssistanceKg: target.assistanceKg,
    targetReps: target.reps,
    reason: 'A light day, which leaves your usual target unchanged',
  };
}

/** Keeps the load, which maintains strength for the check-up. An earned increase is deferred. */
function taperTarget(prescription: SessionExercise, context: LoadContext): SessionExercise {
  const { code, previous, repRange, targetReps } = prescription;
  const exercise = context.catalog.getExercise(code);
  const limits = getExerciseLimits(exercise, context);
  const next = { ...getSetTarget(prescription), reps: repRange?.expectedReps ?? targetReps };
  const isIncrease = previous && isLighter(getNetLoadKg(previous), getNetLoadKg(next));
  const { kg, assistanceKg, reps } = isIncrease ? previous : next;
  return {
    ...prescription,
    targetKg: hasLoad(exercise) ? alignLoad(kg, limits, context.member.units) : kg,
    targetAssistanceKg: assistanceKg,
    targetReps: Math.min(targetReps, Math.round(reps * LOW_INTENSITY_FACTOR)),
    repRange: null,
    reason: 'Shorter sets for your easier week, which leaves your usual target unchanged',
  };
}

function hasFixedTarget({ code, role }: SessionExercise, { catalog }: LoadContext): boolean {
  return !catalog.hasExercise(code) || !isProgressive(catalog.getExercise(code), role);
}

/** Lowers the sets, the reps or the load of `prescription`, which must be of a higher intensity. */
export function applyIntensity(
  prescription: SessionExercise,
  intensity: PrescribedIntensity,
  context: LoadContext,
): SessionExercise {
  if (intensity === 'high') return prescription;
  if (intensity === 'moderate') return removeAccessorySet(prescription);

  const isTaperedMainLift = intensity === 'taper' && prescription.role === 'main';
  const maxSetCount = isTaperedMainLift
    ? countEasierWeekSets(context.member)
    : LOW_INTENSITY_SET_COUNT;
  const shortened = { ...prescription, targetSets: Math.min(maxSetCount, prescription.targetSets) };
  const isFixed = hasFixedTarget(prescription, context);
  if (intensity === 'low') return isFixed ? shortened : lightenTarget(shortened, context);
  return { ...(isFixed ? shortened : taperTarget(shortened, context)), isTapered: true };
}
