import { sumValues } from '../common/index.ts';
import { type Exercise, getExercise, hasLoad, loadsArea } from '../exercises/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import { estimateBudgetSeconds } from './duration.ts';
import { GOAL_RULES } from './goals.ts';
import type { Member } from './member.ts';
import { getMovementGroup, isMainLift } from './movements.ts';
import { planExercise } from './targets.ts';

export const MIN_SET_COUNT = 2;
/** The fraction of the lifting time that main lifts may take before their rest is shortened. */
const MAIN_LIFT_FRACTION = 0.82;
const MAX_ACCESSORY_REST_SECONDS = 90;
const REDUCED_VOLUME_REST_SECONDS = 90;
const SHORT_REST_SECONDS = { loaded: 45, unloaded: 30 };

function getSetCount(lift: Exercise, isMain: boolean, { goalPath, limits }: Member): number {
  const loadsInjury = limits.injuredAreas.some((area) => loadsArea(lift, area));
  if (limits.isVolumeReduced || loadsInjury) return MIN_SET_COUNT;
  return isMain ? GOAL_RULES[goalPath].mainSetCount : GOAL_RULES[goalPath].accessorySetCount;
}

function planLiftsWithRest(
  lifts: readonly Exercise[],
  mainRestSeconds: number,
  member: Member,
): PlannedExercise[] {
  const accessoryRestSeconds = Math.min(mainRestSeconds, MAX_ACCESSORY_REST_SECONDS);
  return lifts.map((lift) => {
    const isMain = isMainLift(lift, lifts);
    const targetSets = getSetCount(lift, isMain, member);
    const planned = planExercise(lift, { role: isMain ? 'main' : 'accessory', targetSets }, member);
    if (!hasLoad(lift) || !getMovementGroup(lift)) return planned;
    return { ...planned, restSeconds: isMain ? mainRestSeconds : accessoryRestSeconds };
  });
}

/** A barbell lift keeps its rest. */
function shortenRest(planned: PlannedExercise, lift: Exercise): PlannedExercise {
  if (lift.loadType === 'barbell') return planned;
  const { loaded, unloaded } = SHORT_REST_SECONDS;
  return { ...planned, restSeconds: hasLoad(lift) ? loaded : unloaded };
}

function estimateMainSeconds(lifts: readonly PlannedExercise[]): number {
  return sumValues(
    lifts.filter(({ role }) => role === 'main'),
    estimateBudgetSeconds,
  );
}

/** Gives each of `lifts` all its sets, and the longest rest at which the main lifts fit. */
export function planFullLifts(
  lifts: readonly Exercise[],
  availableSeconds: number,
  member: Member,
): PlannedExercise[] {
  if (member.limits.isVolumeReduced) {
    return planLiftsWithRest(lifts, REDUCED_VOLUME_REST_SECONDS, member);
  }

  let planned: PlannedExercise[] = [];
  for (const restSeconds of GOAL_RULES[member.goalPath].restSecondsOptions) {
    planned = planLiftsWithRest(lifts, restSeconds, member);
    if (estimateMainSeconds(planned) <= availableSeconds * MAIN_LIFT_FRACTION) break;
  }
  if (estimateMainSeconds(planned) <= availableSeconds) return planned;
  return planned.map((item) => shortenRest(item, getExercise(item.code)));
}
