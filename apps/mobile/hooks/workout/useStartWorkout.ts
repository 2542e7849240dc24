import { type NewWorkout, startSession } from '@fettle/domain/workout';
import { router } from 'expo-router';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';

/** Returns a function that stores a session in progress and opens it. */
export function useStartWorkout(): (workout: NewWorkout) => Promise<void> {
  const { clock, generateId } = useServices();
  const { store } = useUserSession();
  return async (workout) => {
    const session = startSession(workout, generateId(), clock.getCurrentTime());
    await store.saveRecord('trainingSessions', session);
    router.navigate(`/workout/${session.id}`);
  };
}
