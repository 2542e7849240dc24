import { finishSession, type TrainingSession } from '@fettle/domain/workout';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { loadTrainingHistory, updateSession } from './session-store.ts';
import { TIMER_NOTIFICATION_ID } from './useTimerAlert.ts';

interface EndWorkout {
  finishWorkout: () => Promise<void>;
  discardWorkout: () => Promise<void>;
}

export function useEndWorkout(session: TrainingSession): EndWorkout {
  const { clock, notifications } = useServices();
  const { store } = useUserSession();
  return {
    async finishWorkout() {
      const history = await loadTrainingHistory(store);
      await updateSession(store, session, (stored) =>
        finishSession(stored, history, clock.getCurrentTime()),
      );
      await notifications.cancelNotification(TIMER_NOTIFICATION_ID);
    },
    async discardWorkout() {
      await store.deleteRecord('trainingSessions', session);
      await notifications.cancelNotification(TIMER_NOTIFICATION_ID);
    },
  };
}
