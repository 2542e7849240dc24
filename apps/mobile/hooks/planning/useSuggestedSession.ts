import type { NewWorkout } from '@fettle/domain/workout';
import { listSessionNotes, type OfferedWorkout } from '@fettle/domain/planning';
import { useCatalog } from '../workout/useCatalog.ts';
import { useSessionBuilder } from './useSessionBuilder.ts';
import type { TodayIntensity } from './useTodayIntensity.ts';
import type { WeekPlan } from './useWeekPlan.ts';

interface SuggestedSession {
  session: NewWorkout | undefined;
  decision: TodayIntensity | undefined;
  /** The sentences that explain how `session` was adapted. */
  notes: string[];
}

/** Adapts `workout` to today's intensity and check-ins. `session` is unset while records load. */
export function useSuggestedSession(week: WeekPlan, workout: OfferedWorkout): SuggestedSession {
  const catalog = useCatalog();
  const builder = useSessionBuilder(week);
  if (!builder) return { session: undefined, decision: undefined, notes: [] };

  const { decision, buildSession } = builder;
  const session = buildSession(workout);
  const notes = listSessionNotes(session, { ...week, catalog, workout });
  return { session, decision, notes };
}
