import type { OfferedWorkout } from '@fettle/domain/planning';
import { useSessionBuilder } from '../planning/useSessionBuilder.ts';
import type { WeekPlan } from '../planning/useWeekPlan.ts';
import { useSessionInProgress } from '../workout/useSessionInProgress.ts';
import { useStartWorkout } from '../workout/useStartWorkout.ts';

/** Returns `undefined` while records load, and while another workout is in progress. */
export function useStartOwnWorkout(
  week: WeekPlan,
): ((workout: OfferedWorkout) => Promise<void>) | undefined {
  const builder = useSessionBuilder(week);
  const startWorkout = useStartWorkout();
  const sessionInProgress = useSessionInProgress();
  if (!builder || sessionInProgress) return undefined;
  return (workout) => startWorkout(builder.buildSession(workout));
}
