import {
  findLastSet,
  type SetLog,
  type SetTarget,
  type TrainingSession,
} from '@fettle/domain/training-records';
import {
  createSetLog,
  createSetTimer,
  createUndoCursor,
  type CurrentSet,
  type DraftSet,
  type ExerciseLog,
  findCurrentSet,
  findRest,
  listExerciseLogs,
  type LoggedWorkout,
  measureActivity,
  type Rest,
  type SessionActivity,
  type SetTimer,
} from '@fettle/domain/workout';
import { useServices } from '../../providers/services-context.ts';
import { useLoadContext } from './useLoadContext.ts';
import { useTimerValue } from './useTimerValue.ts';
import { useWorkoutChanges, type WorkoutChanges } from './useWorkoutChanges.ts';

/** A workout in progress, with the actions that touch and voice share. */
export interface ActiveWorkout extends LoggedWorkout, WorkoutChanges {
  exerciseLogs: ExerciseLog[];
  activity: SessionActivity;
  lastSet: SetLog | undefined;
  currentSet: CurrentSet | null;
  /** The rest before `currentSet`, also after it has run out. */
  rest: Rest | null;
  isResting: boolean;
  setTimer: SetTimer | null;
  logSet: (draft: DraftSet) => Promise<void>;
  rateLastSet: (rpe: SetLog['rpe']) => Promise<void>;
  /** Makes `offer` the prefill of `currentSet`. */
  acceptOffer: (offer: SetTarget) => Promise<void>;
  undoLastSet: () => Promise<void>;
  /** With `null`, the workout continues in order. */
  selectExercise: (code: string | null) => Promise<void>;
  setRestSeconds: (restSeconds: number) => Promise<void>;
  /** Also ends a rest. `draftReps` is the value of the reps or seconds field. */
  startSetTimer: (draftReps: number | null) => Promise<void>;
  cancelSetTimer: () => Promise<void>;
}

export function useActiveWorkout(
  session: TrainingSession,
  setLogs: readonly SetLog[],
): ActiveWorkout {
  const { clock, generateId } = useServices();
  const changes = useWorkoutChanges({ session, setLogs });
  const { cursor, applyChange, commitChange } = changes;

  const context = useLoadContext(session.adjustments);
  const exerciseLogs = listExerciseLogs(session, setLogs, context.catalog);
  const lastSet = findLastSet(setLogs);
  const currentSet = findCurrentSet(exerciseLogs, lastSet, cursor, session.intensity, context);
  const exerciseCode = currentSet?.log.exercise.code;
  const setTimer = cursor.setTimer?.exerciseCode === exerciseCode ? cursor.setTimer : null;
  const rest = currentSet && findRest(exerciseLogs, lastSet, cursor);
  const isResting = useTimerValue(
    (currentTimeMs) => rest !== null && currentTimeMs < rest.endsAtMs,
  );

  return {
    ...changes,
    session,
    setLogs,
    exerciseLogs,
    activity: measureActivity(session, setLogs),
    lastSet,
    currentSet,
    rest,
    isResting,
    setTimer,
    async logSet(draft) {
      if (!currentSet) return;
      const addedSet = createSetLog(
        session,
        currentSet,
        draft,
        generateId(),
        clock.getCurrentTime(),
      );
      await commitChange('logSet', { addedSet });
    },
    async rateLastSet(rpe) {
      if (lastSet) await commitChange('rateSet', { editedSet: { ...lastSet, rpe } });
    },
    acceptOffer: ({ kg, reps }) =>
      commitChange('acceptOffer', { cursor: { ...cursor, acceptedSet: { kg, reps } } }),
    async undoLastSet() {
      if (lastSet)
        await applyChange({ deletedSet: lastSet, cursor: createUndoCursor(lastSet, setLogs) });
    },
    selectExercise: (selectedCode) =>
      commitChange('changeExercises', {
        cursor: { ...cursor, selectedCode, acceptedSet: undefined },
      }),
    setRestSeconds: (restSeconds) =>
      commitChange('changeRest', { cursor: { ...cursor, restSeconds } }),
    async startSetTimer(draftReps) {
      if (!currentSet) return;
      const timer = createSetTimer(currentSet, draftReps, setTimer, clock.getCurrentTime());
      await commitChange('changeTimer', { cursor: { ...cursor, restSeconds: 0, setTimer: timer } });
    },
    cancelSetTimer: () => commitChange('changeTimer', { cursor: { ...cursor, setTimer: null } }),
  };
}
