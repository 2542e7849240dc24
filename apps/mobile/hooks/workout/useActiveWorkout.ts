import {
  findLastSet,
  type SetLog,
  type SetTarget,
  type TrainingSession,
} from '@fettle/domain/training-records';
import {
  createCursor,
  createSetLog,
  createUndoCursor,
  type CurrentSet,
  type DraftSet,
  type ExerciseLog,
  findCurrentSet,
  findRest,
  listExerciseLogs,
  measureActivity,
  type Rest,
  type SessionActivity,
  type SetTimer,
  type WorkoutCursor,
} from '@fettle/domain/workout';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import type { LocalValue } from '../../storage/local-value-store.ts';
import { useLocalValue } from '../useLocalValue.ts';
import { useLoadContext } from './useLoadContext.ts';
import { useTimerValue } from './useTimerValue.ts';

const WORKOUT_CURSOR: LocalValue<WorkoutCursor | null> = {
  key: 'workout-cursor',
  defaultValue: null,
};

export interface ActiveWorkout {
  session: TrainingSession;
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
  startSetTimer: (durationSeconds: number | null) => Promise<void>;
  cancelSetTimer: () => Promise<void>;
}

export function useActiveWorkout(
  session: TrainingSession,
  setLogs: readonly SetLog[],
): ActiveWorkout {
  const { clock, generateId } = useServices();
  const { store } = useUserSession();
  const [storedCursor, saveCursor] = useLocalValue(WORKOUT_CURSOR);

  const context = useLoadContext(session.adjustments);
  const exerciseLogs = listExerciseLogs(session, setLogs, context.catalog);
  const lastSet = findLastSet(setLogs);
  const anchorId = lastSet?.id ?? session.id;
  const cursor = storedCursor?.anchorId === anchorId ? storedCursor : createCursor(anchorId);
  const currentSet = findCurrentSet(exerciseLogs, lastSet, cursor, session.intensity, context);
  const exerciseCode = currentSet?.log.exercise.code;
  const rest = currentSet && findRest(exerciseLogs, lastSet, cursor);
  const isResting = useTimerValue(
    (currentTimeMs) => rest !== null && currentTimeMs < rest.endsAtMs,
  );

  return {
    session,
    exerciseLogs,
    activity: measureActivity(session, setLogs),
    lastSet,
    currentSet,
    rest,
    isResting,
    setTimer: cursor.setTimer?.exerciseCode === exerciseCode ? cursor.setTimer : null,
    async logSet(draft) {
      if (!currentSet) return;
      const set = createSetLog(session, currentSet, draft, generateId(), clock.getCurrentTime());
      await store.saveRecord('setLogs', set);
    },
    async rateLastSet(rpe) {
      if (lastSet) await store.saveRecord('setLogs', { ...lastSet, rpe });
    },
    acceptOffer: ({ kg, reps }) => saveCursor({ ...cursor, acceptedSet: { kg, reps } }),
    async undoLastSet() {
      if (!lastSet) return;
      await store.deleteRecord('setLogs', lastSet);
      await saveCursor(createUndoCursor(lastSet, setLogs));
    },
    selectExercise: (selectedCode) =>
      saveCursor({ ...cursor, selectedCode, acceptedSet: undefined }),
    setRestSeconds: (restSeconds) => saveCursor({ ...cursor, restSeconds }),
    async startSetTimer(durationSeconds) {
      if (!exerciseCode) return;
      const startedAtMs = clock.getCurrentTime().getTime();
      const setTimer = { exerciseCode, startedAtMs, durationSeconds };
      await saveCursor({ ...cursor, restSeconds: 0, setTimer });
    },
    cancelSetTimer: () => saveCursor({ ...cursor, setTimer: null }),
  };
}
