import type { UnitSystem } from '../common/index.ts';
import type { CheckIn } from '../training-records/index.ts';
import {
  ALREADY_LIGHTEST_MESSAGE,
  hasCheckInEffect,
  isValidDraft,
  WORKOUT_ACTION_LABELS,
} from '../workout/index.ts';
import type { CoachResponse } from './action.ts';
import type { VoiceCommand } from './parser/command.ts';
import type { CoachContext, CoachedSet, CoachedWorkoutState } from './context.ts';
import { describeCheckIns, describeNextStep } from './phrases.ts';
import { respondToCorrection, respondToLogSet } from './set-responses.ts';

const FALLBACK_PHRASE = 'Sorry, try: next, log set, start';
const NOTHING_TO_UNDO: CoachResponse = { reply: 'There’s nothing to undo' };

type SessionCommand = Exclude<VoiceCommand, { type: 'checkIn' }>;

function respondToFinish(workout: CoachedWorkoutState, isConfirmed: boolean): CoachResponse {
  // The prompt would not be spoken, so a repeated command must not confirm it.
  if (workout.timerStatus === 'running')
    return { reply: 'Your set is still running. Say log set first' };
  if (!workout.lastSet) return { reply: 'Nothing is logged yet. Tap Finish to leave' };
  if (workout.currentSet && !isConfirmed) {
    return { reply: 'You have sets left. Say finish to end here', isFinishPrompt: true };
  }
  return { reply: 'Workout saved', action: { type: 'finish' } };
}

function respondToUndo({ lastAction }: CoachedWorkoutState): CoachResponse {
  if (!lastAction) return NOTHING_TO_UNDO;
  const verb = lastAction.action === 'logSet' ? 'Removed' : 'Undid';
  return {
    reply: `${verb} the ${WORKOUT_ACTION_LABELS[lastAction.action]}`,
    action: { type: 'undo' },
  };
}

function respondToStart({ exercise, draft }: CoachedSet): CoachResponse {
  if (exercise.measure === 'seconds' && !(draft.reps && isValidDraft(draft, exercise))) {
    return { reply: 'Not started. Check the numbers on screen' };
  }
  return { reply: 'Set started', action: { type: 'start' } };
}

function respondToOtherSide(set: CoachedSet, { timerStatus }: CoachedWorkoutState): CoachResponse {
  const { name, isPerSide, measure } = set.exercise;
  if (!isPerSide) return { reply: `${name} has no other side` };
  if (measure === 'reps') return { reply: 'Go ahead, and log the set after both sides' };
  if (timerStatus === 'off') return respondToStart(set);
  return { reply: 'Other side started', action: { type: 'start' } };
}

/** Returns `null` if the reply is the next step. */
function respondInWorkout(
  command: SessionCommand,
  workout: CoachedWorkoutState,
  unitSystem: UnitSystem,
  isFinishPrompted: boolean,
): CoachResponse | null {
  const { currentSet, timerStatus } = workout;
  switch (command.type) {
    case 'logSet':
      return respondToLogSet(command, workout, unitSystem);
    case 'correctSet':
      return respondToCorrection(command, workout, unitSystem);
    case 'done':
      if (timerStatus === 'off') return respondToFinish(workout, false);
      return respondToLogSet({ type: 'logSet' }, workout, unitSystem);
    case 'finish':
      return respondToFinish(workout, isFinishPrompted);
    case 'start':
      if (timerStatus === 'running') return { reply: 'The set timer is already running' };
      return currentSet && timerStatus === 'off' ? respondToStart(currentSet) : null;
    case 'otherSide':
      return currentSet && respondToOtherSide(currentSet, workout);
    case 'undo':
      return respondToUndo(workout);
    case 'skipRest':
      if (!workout.isResting) return { reply: 'There’s no rest to skip' };
      return { reply: 'Rest skipped', action: { type: 'skipRest' } };
    case 'skipExercise':
      return currentSet && { reply: `${currentSet.exercise.name} skipped`, action: command };
    default:
      return null;
  }
}

function respondBeforeWorkout(
  command: SessionCommand,
  sessionSummary: string,
  appliedCheckIns: readonly CheckIn[],
): CoachResponse {
  if (command.type === 'start') return { reply: 'Let’s go', action: command };
  if (command.type === 'undo') {
    return appliedCheckIns.length > 0
      ? { reply: 'Undid the check-in', action: command }
      : NOTHING_TO_UNDO;
  }
  return { reply: command.type === 'next' ? sessionSummary : 'Say start to begin your workout' };
}

function respondToCheckIns(
  spoken: CheckIn[],
  { appliedCheckIns, intensity }: CoachContext['session'],
): CoachResponse {
  const newCheckIns = [...new Set(spoken)].filter((checkIn) => !appliedCheckIns.includes(checkIn));
  if (newCheckIns.length === 0) return { reply: 'Today’s session already allows for that' };
  const checkIns = newCheckIns.filter((checkIn) => hasCheckInEffect(checkIn, intensity));
  if (checkIns.length === 0) return { reply: ALREADY_LIGHTEST_MESSAGE };
  return { reply: describeCheckIns(checkIns), action: { type: 'checkIn', checkIns } };
}

export function respondToCommand(
  command: VoiceCommand,
  { session, unitSystem }: CoachContext,
  isFinishPrompted: boolean,
): CoachResponse {
  if (command.type === 'unknown') return { reply: FALLBACK_PHRASE };
  if (command.type === 'checkIn') return respondToCheckIns(command.checkIns, session);
  if (session.status === 'suggested') {
    return respondBeforeWorkout(command, session.summary, session.appliedCheckIns);
  }
  const response = respondInWorkout(command, session, unitSystem, isFinishPrompted);
  return response ?? { reply: describeNextStep(session, unitSystem) };
}
