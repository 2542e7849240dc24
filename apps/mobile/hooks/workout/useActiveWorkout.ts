import type { SetValues } from '@fettle/domain/loads';
import { findLastSet, type SetLog, type TrainingSession } from '@fettle/domain/training-records';
import {
  createCursor,
  type CurrentSet,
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
import { useCatalog } from './useCatalog.ts';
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
  /** Logs `currentSet`, unless `set` has a `kind` and a `setNo` of its own. */
  logSet: (set: SetValues & Partial<Pick<SetLog, 'kind' | 'setNo' | 'loggedVia'>>) => Promise<void>;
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

  const exerciseLogs = listExerciseLogs(session, setLogs, useCatalog());
  const lastSet = findLastSet(setLogs);
  const anchorId = lastSet?.id ?? session.id;
  const cursor = storedCursor?.anchorId === anchorId ? storedCursor : createCursor(anchorId);
  const currentSet = findCurrentSet(exerciseLogs, lastSet, cursor, session.intensity);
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
    async logSet(set) {
      if (!currentSet) return;
      await store.saveRecord('setLogs', {
        id: generateId(),
        sessionId: session.id,
        date: session.date,
        exerciseCode: currentSet.log.exercise.code,
        setNo: currentSet.setNo,
        kind: currentSet.kind,
        loggedVia: 'touch',
        at: clock.getCurrentTime().toISOString(),
        ...set,
      });
    },
    async undoLastSet() {
      if (!lastSet) return;
      const previousSet = findLastSet(setLogs.filter((set) => set !== lastSet));
      await store.deleteRecord('setLogs', lastSet);
      await saveCursor({
        ...createCursor(previousSet?.id ?? session.id),
        selectedCode: lastSet.kind === 'extra' ? null : lastSet.exerciseCode,
        restSeconds: 0,
      });
    },
    selectExercise: (selectedCode) => saveCursor({ ...cursor, selectedCode }),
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
