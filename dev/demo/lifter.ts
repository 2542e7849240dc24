import { clampToRange } from '@fettle/domain/common';
import { type Exercise, getExercise } from '@fettle/domain/exercises';
import { isProgressive, type SetValues } from '@fettle/domain/loads';
import type { SessionExercise } from '@fettle/domain/training-records';
import { getRepRange } from '@fettle/domain/workout';

/** The sets of five with which the simulated member calibrates. */
export const CALIBRATION_WEIGHTS_KG: Record<string, number> = {
  backSquat: 70,
  benchPress: 55,
  deadlift: 90,
  barbellRow: 50,
  overheadPress: 35,
  romanianDeadlift: 65,
};

const FIVE_REP_TO_ONE_REP_FACTOR = 1.2;
const COMPOUND_MAX_KG = {
  barbell: 60,
  twoDumbbells: 24,
  oneDumbbell: 34,
  kettlebell: 28,
  cable: 64,
  curlBar: 50,
  machine: 90,
};
const ISOLATION_FACTOR = 0.55;
const UNLOADED_RESERVE_FACTOR = 1.6;
const LIFETIME_GAIN = 1.4;
const HALF_GAIN_DAY_COUNT = 130;
const FIRST_LOAD_FRACTION = 0.55;
const LOAD_STEP_KG = 2.5;
const CONDITIONING_RPE = 5;

/** A gain with diminishing returns, times a deterministic daily variation of up to 4%. */
function getStrengthFactor(dayIndex: number): number {
  const gain = (LIFETIME_GAIN * dayIndex) / (dayIndex + HALF_GAIN_DAY_COUNT);
  return (1 + gain) * (1 + 0.04 * Math.sin(dayIndex * 1.3));
}

function getInitialMaxKg({ code, loadType, pattern }: Exercise): number {
  if (loadType === 'none') return 0;
  const calibrationKg = CALIBRATION_WEIGHTS_KG[code];
  if (calibrationKg) return calibrationKg * FIVE_REP_TO_ONE_REP_FACTOR;
  return COMPOUND_MAX_KG[loadType] * (pattern === 'isolation' ? ISOLATION_FACTOR : 1);
}

/** Without a calibration or an earlier session, the member picks the load. */
function chooseLoadKg({ code, previous, targetKg }: SessionExercise, maxKg: number): number {
  if (previous || CALIBRATION_WEIGHTS_KG[code]) return targetKg;
  return Math.floor((maxKg * FIRST_LOAD_FRACTION) / LOAD_STEP_KG) * LOAD_STEP_KG;
}

/** Returns the sets of a simulated member who has trained for `dayIndex` days. */
export function simulateSets(prescription: SessionExercise, dayIndex: number): SetValues[] {
  const { targetSets } = prescription;
  const targetReps = getRepRange(prescription).expectedReps;
  const exercise = getExercise(prescription.code);
  const strengthFactor = getStrengthFactor(dayIndex);
  const maxKg = getInitialMaxKg(exercise) * strengthFactor;
  const kg = chooseLoadKg(prescription, maxKg);
  const freshReps = exercise.targetRange
    ? exercise.targetRange.min * UNLOADED_RESERVE_FACTOR * strengthFactor ** 2
    : 30 * (maxKg / kg - 1);

  return Array.from({ length: targetSets }, (_, setIndex) => {
    if (!isProgressive(exercise, prescription.role))
      return { kg, reps: targetReps, rpe: CONDITIONING_RPE };
    const possibleReps = Math.max(1, Math.round(freshReps - setIndex / 2));
    const reps = Math.min(targetReps, possibleReps);
    return { kg, reps, rpe: clampToRange(9 - (possibleReps - targetReps), { min: 5, max: 10 }) };
  });
}
