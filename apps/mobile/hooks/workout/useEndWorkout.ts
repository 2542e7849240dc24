import type { TrainingSession } from '@fettle/domain/training-records';
import { finishSession } from '@fettle/domain/workout';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { updateSession } from './session-store.ts';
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
      await updateSession(store, session, (stored, setLogs) =>
        finishSession(stored, setLogs, clock.getCurrentTime()),
      );
      await notifications.cancelNotification(TIMER_NOTIFICATION_ID);
    },
    async discardWorkout() {
      await store.deleteRecord('trainingSessions', session);
      await notifications.cancelNotification(TIMER_NOTIFICATION_ID);
    },
  };
}
