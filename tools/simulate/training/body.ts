// The body model is a yardstick, and is not validated. Reps follow Epley from a true 1RM. A muscle
// approaches its ceiling in proportion to its hard sets, and detrains after 14 days. Hard sets and
// short rests cost reps. RPE is 10 minus the reps in reserve. Cardio, balance and stretches always
// succeed. A change to the model invalidates the baselines in training-figures.ts.
import { clampToRange } from '@fettle/domain/common';
import { type Exercise, hasLoad, type Muscle } from '@fettle/domain/exercises';
import { isLift } from '@fettle/domain/planning';
import type { PlannedExercise } from '@fettle/domain/training-records';
import type { SimulatedMember } from './members.ts';
import { createNormalSampler } from './random.ts';
import { BODY_WEIGHT_RATIOS, ONE_REP_MAX_RATIOS } from './strength-ratios.ts';

const DAILY_NOISE = 0.025;
const RATING_NOISE = 0.7;
/** The strength lost to a set taken to failure, after two minutes of rest. */
const SET_FATIGUE = 0.03;
const GAIN_PER_HARD_SET = 0.003;
const MAX_HARD_SETS_PER_SESSION = 8;
const DETRAINING_DELAY_DAYS = 14;
const DETRAINING_PER_DAY = 0.003;
const BAND_RESISTANCE_KG = 15;
const HOLD_SECONDS_PER_REP = 3;
const CONDITIONING_RPE = 5;

export interface Body {
  member: SimulatedMember;
  /** The fraction of its initial strength that each muscle has gained. */
  gains: Map<Muscle, number>;
  lastTrainedDays: Map<Muscle, number>;
  sampleNormal: () => number;
}

/** The state of a body during one workout. */
export interface WorkoutState {
  readiness: number;
  fatigue: Map<Muscle, number>;
  hardSets: Map<Muscle, number>;
}

export interface SimulatedSet {
  kg: number;
  reps: number;
  rpe: number;
}

export function createBody(member: SimulatedMember, seed: number): Body {
  return {
    member,
    gains: new Map(),
    lastTrainedDays: new Map(),
    sampleNormal: createNormalSampler(seed),
  };
}

export function createWorkoutState(body: Body): WorkoutState {
  return {
    readiness: 1 + DAILY_NOISE * body.sampleNormal(),
    fatigue: new Map(),
    hardSets: new Map(),
  };
}

function computeReferenceKg({ member, gains }: Body, exercise: Exercise): number {
  const initialKg = exercise.isLowerBody ? member.squatKg : member.benchKg;
  return initialKg * (1 + (gains.get(exercise.muscles[0]) ?? 0));
}

/** An exercise that the ratios lack gets a default, so that the catalog can grow. */
export function computeOneRepMaxKg(body: Body, exercise: Exercise): number {
  const defaultRatio = exercise.pattern === 'isolation' ? 0.3 : 0.7;
  return computeReferenceKg(body, exercise) * (ONE_REP_MAX_RATIOS[exercise.code] ?? defaultRatio);
}

function computePossibleReps(
  body: Body,
  exercise: Exercise,
  kg: number,
  readiness: number,
): number {
  if (hasLoad(exercise)) return 30 * ((computeOneRepMaxKg(body, exercise) * readiness) / kg - 1);
  const resistanceKg = exercise.equipment.includes('bands')
    ? BAND_RESISTANCE_KG
    : body.member.profile.weightKg * (BODY_WEIGHT_RATIOS[exercise.code] ?? 0.3);
  return 30 * ((computeReferenceKg(body, exercise) * readiness) / resistanceKg - 1);
}

/** 1 within three reps of failure, falling to 0.1 from ten reps in reserve. */
function computeSetHardness(reserve: number): number {
  return clampToRange(1 - (reserve - 3) * 0.13, { min: 0.1, max: 1 });
}

/** Attempts every set of `planned` at `kg`, and adds their fatigue and stimulus to `state`. */
export function performSets(
  body: Body,
  exercise: Exercise,
  { targetSets, targetReps, restSeconds, kg }: PlannedExercise & { kg: number },
  state: WorkoutState,
): SimulatedSet[] {
  if (!isLift(exercise)) {
    return Array.from({ length: targetSets }, () => ({
      kg: 0,
      reps: targetReps,
      rpe: CONDITIONING_RPE,
    }));
  }

  const unitsPerRep = exercise.measure === 'seconds' ? HOLD_SECONDS_PER_REP : 1;
  let fatigue = (state.fatigue.get(exercise.muscles[0]) ?? 0) / 2;
  const sets: SimulatedSet[] = [];
  while (sets.length < targetSets) {
    const possibleReps = Math.max(
      0,
      computePossibleReps(body, exercise, kg, state.readiness * (1 - fatigue)),
    );
    const reps = Math.min(targetReps, Math.round(possibleReps * unitsPerRep));
    const reserve = Math.max(0, possibleReps - reps / unitsPerRep);
    const rating = Math.round(10 - reserve + RATING_NOISE * body.sampleNormal());
    sets.push({
      kg,
      reps,
      rpe: reps < targetReps ? 10 : clampToRange(rating, { min: 3, max: 10 }),
    });

    fatigue += SET_FATIGUE * Math.exp(-reserve / 4) * Math.sqrt(120 / Math.max(30, restSeconds));
    for (const [index, muscle] of exercise.muscles.entries()) {
      const stimulus = computeSetHardness(reserve) * (index === 0 ? 1 : 0.5);
      state.hardSets.set(muscle, (state.hardSets.get(muscle) ?? 0) + stimulus);
    }
  }
  state.fatigue.set(exercise.muscles[0], fatigue);
  return sets;
}

export function applyAdaptation(body: Body, { hardSets }: WorkoutState, dayIndex: number): void {
  for (const [muscle, setCount] of hardSets) {
    const gain = body.gains.get(muscle) ?? 0;
    const stimulus = GAIN_PER_HARD_SET * Math.min(setCount, MAX_HARD_SETS_PER_SESSION);
    body.gains.set(muscle, gain + stimulus * (body.member.maxGain - gain));
    body.lastTrainedDays.set(muscle, dayIndex);
  }
}

export function applyDetraining({ gains, lastTrainedDays }: Body, dayIndex: number): void {
  for (const [muscle, lastDayIndex] of lastTrainedDays) {
    if (dayIndex - lastDayIndex <= DETRAINING_DELAY_DAYS) continue;
    gains.set(muscle, (gains.get(muscle) ?? 0) - DETRAINING_PER_DAY);
  }
}
