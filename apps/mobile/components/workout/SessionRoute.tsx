import type { LoggedWorkout } from '@fettle/domain/workout';
import { Redirect, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useLatestRecords } from '../../hooks/useRecords.ts';
import { SessionCheckInsContext } from '../../hooks/workout/useLoadContext.ts';
import { usePastSessionDraft } from '../../hooks/workout/usePastSessionDraft.ts';
import { useSessionSetLogs } from '../../hooks/workout/useSessionSetLogs.ts';
import { DetailScreen, EmptyState, LoadingState, navigateBack, Screen } from '../ui/index.ts';

interface SessionRouteProps {
  children: (workout: LoggedWorkout) => ReactNode;
}

function ClosingScreen(): ReactNode {
  useFocusEffect(navigateBack);
  return <Screen>{null}</Screen>;
}

/** Reads the session that the route's `id` names. The route closes if the session is deleted. */
export function SessionRoute({ children }: SessionRouteProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [wasFound, setWasFound] = useState(false);
  const [draft] = usePastSessionDraft();
  const isDraft = draft?.id === id;
  const { records, isLoading } = useLatestRecords(
    'trainingSessions',
    (sessions) => isDraft || wasFound || sessions.some((candidate) => candidate.id === id),
  );
  const storedSession = records.find((candidate) => candidate.id === id);
  const session = storedSession ?? (isDraft ? draft : undefined);
  const setLogs = useSessionSetLogs(session ? [session] : []);
  if (storedSession && !wasFound) setWasFound(true);

  if (session && setLogs) {
    return (
      <SessionCheckInsContext value={session.adjustments}>
        {children({ session, setLogs })}
      </SessionCheckInsContext>
    );
  }
  if (!session && wasFound) return <ClosingScreen />;
  return (
    <DetailScreen title="Workout">
      {session || isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="barbell"
          title="This workout isn’t here"
          message="It may have been deleted. Your other workouts are in History."
        />
      )}
    </DetailScreen>
  );
}

/** Like `SessionRoute`, but opens the active workout for a session in progress. */
export function FinishedSessionRoute({ children }: SessionRouteProps): ReactNode {
  function renderWorkout(workout: LoggedWorkout): ReactNode {
    const { id, status } = workout.session;
    return status === 'done' ? children(workout) : <Redirect href={`/workout/${id}`} />;
  }
  return <SessionRoute>{renderWorkout}</SessionRoute>;
}
