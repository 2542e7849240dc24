import { createDeletion } from '@fettle/domain/sync';
import { isMisdated, type LoggedWorkout, redateWorkout } from '@fettle/domain/workout';
import { Redirect, router, useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from '../../../hooks/useRecords.ts';
import { useTimerValue } from '../../../hooks/workout/useTimerValue.ts';
import { useUserSession } from '../../../providers/auth-context.ts';
import { useServices } from '../../../providers/services-context.ts';
import { createSave } from '../../../storage/record-store.ts';
import { LoadingState, Screen } from '../../ui/index.ts';
import { SessionRoute } from '../SessionRoute.tsx';
import { ActiveWorkoutScreen } from './ActiveWorkoutScreen.tsx';

/** Replaces `workout` with a copy that is dated today, and opens the copy. */
function RedatingScreen({ workout }: { workout: LoggedWorkout }): ReactNode {
  const { clock, generateId } = useServices();
  const { store } = useUserSession();
  const throwError = useErrorBoundary();
  const [copy] = useState(() => redateWorkout(workout, clock.getCurrentTime(), generateId));

  useEffect(() => {
    store
      .commitMutations([
        createSave('trainingSessions', copy.session),
        ...copy.setLogs.map((set) => createSave('setLogs', set)),
        createDeletion('trainingSessions', workout.session),
      ])
      .then(() => router.replace(`/workout/${copy.session.id}`), throwError);
  }, [store, copy, workout, throwError]);

  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}

interface DatedWorkoutProps {
  workout: LoggedWorkout;
  onMisdated: (workout: LoggedWorkout) => void;
}

function DatedWorkout({ workout, onMisdated }: DatedWorkoutProps): ReactNode {
  const isFocused = useIsFocused();
  const needsNewDate = useTimerValue((timeMs) => isMisdated(workout, new Date(timeMs)));
  useEffect(() => {
    if (needsNewDate && isFocused) onMisdated(workout);
  }, [needsNewDate, isFocused, onMisdated, workout]);

  const { id, status } = workout.session;
  if (status === 'done') return <Redirect href={`/summary/${id}`} />;
  return needsNewDate ? <Screen>{null}</Screen> : <ActiveWorkoutScreen {...workout} />;
}

export function WorkoutRoute(): ReactNode {
  const [misdatedWorkout, setMisdatedWorkout] = useState<LoggedWorkout | null>(null);
  // `SessionRoute` would close the route when the misdated session is deleted.
  if (misdatedWorkout) return <RedatingScreen workout={misdatedWorkout} />;
  return (
    <SessionRoute>
      {(workout) => <DatedWorkout workout={workout} onMisdated={setMisdatedWorkout} />}
    </SessionRoute>
  );
}
