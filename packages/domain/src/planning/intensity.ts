import { sumValues, toLocalDate } from '../common/index.ts';
import {
  type CheckIn,
  findLastSet,
  getClockHorizon,
  type Intensity,
  listFinishedSessions,
  type PrescribedIntensity,
  type SetLog,
  type TrainingSession,
} from '../training-records/index.ts';
import { getBlock, isEasierWeek } from './blocks.ts';
import { applyCheckInsToIntensity } from './check-ins.ts';
import type { Member } from './member.ts';
import type { PlanDraft } from './schema.ts';

const MS_PER_HOUR = 3_600_000;
export const EFFORT_WINDOW_DAYS = 7;
const HARD_SESSION_RECOVERY_HOURS = 48;
const MAX_EASY_RPE = 7;
const MIN_HARD_RPE = 9;

export interface SessionEffort {
  meanRpe: number;
  elapsedHours: number;
}

/** Returns `null` when none of `sets` is rated. */
export function computeMeanRpe(sets: readonly SetLog[]): number | null {
  const ratings = sets.flatMap(({ rpe }) => rpe ?? []);
  return ratings.length > 0 ? sumValues(ratings, (rpe) => rpe) / ratings.length : null;
}

/** Returns the effort of the last finished session of the past 7 days that has a rating. */
export function findLastEffort(
  sessions: readonly TrainingSession[],
  setLogs: readonly SetLog[],
  currentTimeMs: number,
): SessionEffort | null {
  const horizon = getClockHorizon(toLocalDate(new Date(currentTimeMs)));
  for (const session of listFinishedSessions(sessions)) {
    if (session.startedAt > horizon) continue;
    const sets = setLogs.filter(
      ({ sessionId, kind }) => sessionId === session.id && kind !== 'warmUp',
    );
    // `finishedAt` can be days after the training, if the session was left open.
    const trainedAt = findLastSet(sets)?.at ?? session.startedAt;
    const elapsedHours = (currentTimeMs - Date.parse(trainedAt)) / MS_PER_HOUR;
    if (elapsedHours > EFFORT_WINDOW_DAYS * 24) return null;
    const meanRpe = computeMeanRpe(sets);
    if (meanRpe !== null) return { meanRpe, elapsedHours };
  }
  return null;
}

export interface IntensityInput {
  /** `null` without health data. */
  recoveryIntensity: Intensity | null;
  lastEffort: SessionEffort | null;
  screening: Pick<Member, 'limits'>;
  /** This week's plan. */
  plan?: Pick<PlanDraft, 'block'>;
  checkIns: readonly CheckIn[];
}

export type IntensityLimit = 'cold' | 'easierWeek' | 'tired' | 'screening';

export interface IntensityDecision {
  /** The intensity that a session shows and stores. */
  intensity: Intensity;
  /** The intensity from which its targets follow. */
  prescribedIntensity: PrescribedIntensity;
  /** The intensity from recovery or effort alone. */
  baseIntensity: Intensity;
  /** What decided `intensity` instead of `baseIntensity`, if anything. */
  limit: IntensityLimit | null;
}

function getEffortIntensity(effort: SessionEffort | null): Intensity {
  if (!effort) return 'moderate';
  if (effort.meanRpe <= MAX_EASY_RPE) return 'high';
  const isRecovering =
    effort.meanRpe >= MIN_HARD_RPE && effort.elapsedHours <= HARD_SESSION_RECOVERY_HOURS;
  return isRecovering ? 'low' : 'moderate';
}

export function capIntensity(
  intensity: Intensity,
  { limits }: Pick<Member, 'limits'>,
  plan: Pick<PlanDraft, 'block'> = {},
): Intensity {
  if (isEasierWeek(getBlock(plan))) return 'low';
  return intensity === 'high' && limits.flags.length > 0 ? 'moderate' : intensity;
}

function findIntensityLimit(
  { checkIns, plan = {} }: IntensityInput,
  baseIntensity: Intensity,
  cappedIntensity: Intensity,
): IntensityLimit | null {
  if (checkIns.includes('cold')) return 'cold';
  if (baseIntensity === 'low') return null;
  if (checkIns.includes('tired')) return 'tired';
  if (isEasierWeek(getBlock(plan))) return 'easierWeek';
  return cappedIntensity === baseIntensity ? null : 'screening';
}

/** Applies recovery or effort, then the cap, then the check-ins. */
export function decideIntensity(input: IntensityInput): IntensityDecision {
  const baseIntensity = input.recoveryIntensity ?? getEffortIntensity(input.lastEffort);
  const cappedIntensity = capIntensity(baseIntensity, input.screening, input.plan);
  const intensity = applyCheckInsToIntensity(cappedIntensity, input.checkIns);
  const limit = findIntensityLimit(input, baseIntensity, cappedIntensity);
  const prescribedIntensity = limit === 'easierWeek' ? 'taper' : intensity;
  return { intensity, prescribedIntensity, baseIntensity, limit };
}

/** Returns the intensity of the workouts of `plan` on a day of full recovery. */
export function getPlannedIntensity(
  screening: IntensityInput['screening'],
  plan: IntensityInput['plan'],
): PrescribedIntensity {
  const recoveredDay = { recoveryIntensity: 'high', lastEffort: null, checkIns: [] } as const;
  return decideIntensity({ ...recoveredDay, screening, plan }).prescribedIntensity;
}
