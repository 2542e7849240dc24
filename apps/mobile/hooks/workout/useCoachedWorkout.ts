import type { CoachAction, CoachedLastSet, CoachedWorkoutState } from '@fettle/domain/coach';
import { getExerciseLimits, type LoadContext, type SetValues } from '@fettle/domain/loads';
import { getPrescribedIntensity, type SetLog } from '@fettle/domain/training-records';
import {
  canAddDropSet,
  draftDropSet,
  type DraftValues,
  getCountdownSeconds,
  getDropLoad,
  isMidRound,
  type SetTimer,
} from '@fettle/domain/workout';
import { useServices } from '../../providers/services-context.ts';
import type { ActiveWorkout } from './useActiveWorkout.ts';
import { useEndWorkout } from './useEndWorkout.ts';
import { useLoadContext } from './useLoadContext.ts';
import { useSessionEdits } from './useSessionEdits.ts';
import { useTimerValue } from './useTimerValue.ts';

interface CoachedWorkout {
  state: CoachedWorkoutState;
  performAction: (action: CoachAction) => unknown;
}

function toCoachedLastSet(set: SetLog, context: LoadContext): CoachedLastSet {
  const exercise = context.catalog.getExercise(set.exerciseCode);
  const limits = getExerciseLimits(exercise, context);
  const dropLoad = canAddDropSet(exercise, set) ? getDropLoad(exercise, set, limits) : null;
  return { exercise, values: set, dropLoad };
}

function getTimerStatus(
  timer: SetTimer | null,
  countdownSeconds: number | null,
): CoachedWorkoutState['timerStatus'] {
  if (!timer) return 'off';
  return countdownSeconds !== null && countdownSeconds === timer.durationSeconds
    ? 'ended'
    : 'running';
}

/** Gives the coach the set form's `formValues`, and the actions that the buttons call. */
export function useCoachedWorkout(workout: ActiveWorkout, formValues: DraftValues): CoachedWorkout {
  const { session, currentSet, lastSet, setTimer } = workout;
  const { clock, generateId } = useServices();
  const context = useLoadContext(session.adjustments);
  const { finishWorkout } = useEndWorkout(session);
  const { applyCheckIns, skipExercise } = useSessionEdits(workout);
  const countdownSeconds = useTimerValue((timeMs) => getCountdownSeconds(setTimer, timeMs));
  const undoStep = workout.undoSteps.at(-1);

  function logDropSet(previousSet: SetLog, values: SetValues): Promise<void> {
    const draft = draftDropSet(previousSet, workout, generateId(), clock.getCurrentTime());
    return workout.commitChange('logSet', {
      addedSet: { ...draft, ...values, loggedVia: 'voice' },
    });
  }

  function performAction(action: CoachAction): unknown {
    switch (action.type) {
      case 'logSet':
        return workout.logSet({ ...action.set, loggedVia: 'voice' });
      case 'logDropSet':
        return lastSet && logDropSet(lastSet, action.set);
      case 'correctSet':
        return (
          lastSet && workout.commitChange('editSet', { editedSet: { ...lastSet, ...action.set } })
        );
      case 'checkIn':
        return applyCheckIns(action.checkIns);
      case 'start':
        return workout.startSetTimer(formValues.reps);
      case 'undo':
        return workout.undoLastAction();
      case 'skipRest':
        return workout.setRestSeconds(0);
      case 'skipExercise':
        return currentSet && skipExercise(currentSet.log.exercise.code);
      case 'finish':
        return finishWorkout();
    }
  }

  const state: CoachedWorkoutState = {
    currentSet: currentSet && {
      exercise: currentSet.log.exercise,
      setNo: currentSet.setNo,
      setCount: currentSet.setCount,
      target: currentSet.prefill,
      draft: { ...formValues, reps: countdownSeconds ?? formValues.reps },
    },
    lastSet: lastSet ? toCoachedLastSet(lastSet, context) : null,
    lastAction: undoStep ? { id: undoStep.id, action: undoStep.action } : null,
    timerStatus: getTimerStatus(setTimer, countdownSeconds),
    isResting: workout.isResting,
    isMidRound: isMidRound(workout.exerciseLogs, lastSet),
    appliedCheckIns: session.adjustments,
    intensity: getPrescribedIntensity(session),
  };
  return { state, performAction };
}
