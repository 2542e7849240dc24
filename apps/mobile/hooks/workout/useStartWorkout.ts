import { toLocalDate } from '@fettle/domain/common';
import type { TrainingSession } from '@fettle/domain/training-records';
import { router } from 'expo-router';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';

export type NewWorkout = Pick<
  TrainingSession,
  'planId' | 'plannedDate' | 'name' | 'intensity' | 'adjustments' | 'exercises'
>;

/** Returns a function that stores a session in progress and opens it. */
export function useStartWorkout(): (workout: NewWorkout) => Promise<void> {
  const { clock, generateId } = useServices();
  const { store } = useUserSession();
  return async (workout) => {
    const id = generateId();
    const currentTime = clock.getCurrentTime();
    await store.saveRecord('trainingSessions', {
      ...workout,
      id,
      date: toLocalDate(currentTime),
      status: 'inProgress',
      startedAt: currentTime.toISOString(),
      finishedAt: null,
      idleMin: 0,
    });
    router.navigate(`/workout/${id}`);
  };
}
