import { getMassUnit, KILOGRAM, POUND, toMetricValue, type UnitSystem } from '../common/index.ts';
import { type CheckIn, LOAD_KG_RANGE } from '../training-records/index.ts';
import type { LogSetCommand, VoiceCommand } from './command.ts';
import type { CoachContext, CoachedSet, CoachedWorkoutState, SpokenSet } from './context.ts';
import { describeCheckIns, describeLoggedSet, describeUpcomingSet } from './phrases.ts';

const FALLBACK_PHRASE = 'Sorry, try: next, log set, start';

// A value above these limits is more likely to be two numbers that the recognizer joined.
const MAX_LOADED_REPS_OVER_TARGET = 15;
const MAX_KG_OVER_TARGET = 150;

const SPOKEN_UNITS = { kg: KILOGRAM, lb: POUND };

export type CoachAction =
  | { type: 'logSet'; set: SpokenSet }
  | { type: 'checkIn'; checkIns: CheckIn[] }
  | { type: 'start' | 'undo' | 'skipRest' | 'finish' };

export interface CoachResponse {
  /** With an `action`, the coach gives this reply after the action has succeeded. */
  reply: string;
  action?: CoachAction;
  isFinishPrompt?: boolean;
}

type SessionCommand = Exclude<VoiceCommand, { type: 'checkIn' }>;

function isPlausibleSet({ reps, kg }: SpokenSet, set: CoachedSet): boolean {
  const { exercise, targetReps, targetKg } = set;
  const isLoadedLift = exercise.measure === 'reps' && exercise.loadType !== 'none';
  if (isLoadedLift && reps > targetReps + MAX_LOADED_REPS_OVER_TARGET) return false;
  return kg <= Math.min(LOAD_KG_RANGE.max, targetKg + MAX_KG_OVER_TARGET);
}

function respondToLogSet(
  { reps, seconds, weight, unit, rpe }: LogSetCommand,
  { currentSet, isResting }: CoachedWorkoutState,
  unitSystem: UnitSystem,
): CoachResponse {
  if (!currentSet) return { reply: describeUpcomingSet(null, unitSystem) };
  const { exercise, targetReps, targetKg } = currentSet;
  if (seconds !== undefined && exercise.measure === 'reps') {
    return { reply: `Not logged. ${exercise.name} is counted in reps` };
  }
  // During a rest, an RPE alone is likely to rate the previous set.
  if (isResting && rpe !== undefined && (reps ?? seconds ?? weight) === undefined) {
    return { reply: 'Not logged. Say the reps too, or rate your sets in the summary' };
  }

  const massUnit = unit ? SPOKEN_UNITS[unit] : getMassUnit(unitSystem);
  const set = {
    reps: seconds ?? reps ?? targetReps,
    kg: weight === undefined ? targetKg : toMetricValue(weight, massUnit),
    rpe: rpe ?? null,
  };
  if (!isPlausibleSet(set, currentSet)) {
    return { reply: 'Not logged. That sounded too high, so say it again or tap it in' };
  }
  return { reply: describeLoggedSet(set, exercise, unitSystem), action: { type: 'logSet', set } };
}

function respondToFinish(workout: CoachedWorkoutState, isConfirmed: boolean): CoachResponse {
  if (workout.loggedSetCount === 0) return { reply: 'Nothing is logged yet. Tap Finish to leave' };
  if (workout.currentSet && !isConfirmed) {
    return { reply: 'You have sets left. Say finish again to end here', isFinishPrompt: true };
  }
  return { reply: 'Workout saved', action: { type: 'finish' } };
}

function respondInWorkout(
  command: SessionCommand,
  workout: CoachedWorkoutState,
  unitSystem: UnitSystem,
  isFinishPrompted: boolean,
): CoachResponse {
  const upcomingSetResponse = { reply: describeUpcomingSet(workout.currentSet, unitSystem) };
  switch (command.type) {
    case 'logSet':
      return respondToLogSet(command, workout, unitSystem);
    case 'finish':
      return respondToFinish(workout, isFinishPrompted);
    case 'start':
      if (!workout.currentSet) return upcomingSetResponse;
      if (workout.isSetTimerRunning) return { reply: 'The set timer is already running' };
      return { reply: 'Set started', action: { type: 'start' } };
    case 'undo':
      if (workout.loggedSetCount === 0) return { reply: 'There’s nothing to undo' };
      return { reply: 'Removed the last set', action: { type: 'undo' } };
    case 'skipRest':
      if (!workout.isResting) return { reply: 'There’s no rest to skip' };
      return { reply: 'Rest skipped', action: { type: 'skipRest' } };
    default:
      return upcomingSetResponse;
  }
}

function respondBeforeWorkout(command: SessionCommand, sessionSummary: string): CoachResponse {
  if (command.type === 'start') return { reply: 'Let’s go', action: { type: 'start' } };
  return { reply: command.type === 'next' ? sessionSummary : 'Say start to begin your workout' };
}

function respondToCheckIns(spoken: CheckIn[], applied: readonly CheckIn[]): CoachResponse {
  const checkIns = [...new Set(spoken)].filter((checkIn) => !applied.includes(checkIn));
  if (checkIns.length === 0) return { reply: 'Today’s session already allows for that' };
  return { reply: describeCheckIns(checkIns), action: { type: 'checkIn', checkIns } };
}

export function respondToCommand(
  command: VoiceCommand,
  { session, unitSystem }: CoachContext,
  isFinishPrompted: boolean,
): CoachResponse {
  if (command.type === 'unknown') return { reply: FALLBACK_PHRASE };
  if (command.type === 'checkIn') {
    return respondToCheckIns(command.checkIns, session.appliedCheckIns);
  }
  return session.status === 'suggested'
    ? respondBeforeWorkout(command, session.summary)
    : respondInWorkout(command, session, unitSystem, isFinishPrompted);
}
