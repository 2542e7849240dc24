import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { ActiveWorkoutScreen } from '../../../components/workout/active/ActiveWorkoutScreen.tsx';
import { SessionRoute } from '../../../components/workout/SessionRoute.tsx';

export default function WorkoutRoute(): ReactNode {
  return (
    <SessionRoute>
      {(workout) =>
        workout.session.status === 'done' ? (
          <Redirect href={`/summary/${workout.session.id}`} />
        ) : (
          <ActiveWorkoutScreen {...workout} />
        )
      }
    </SessionRoute>
  );
}
