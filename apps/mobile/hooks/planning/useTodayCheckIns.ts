import { getDayCheckIns, setDayCheckIns } from '@fettle/domain/planning';
import type { CheckIn } from '@fettle/domain/training-records';
import { useUserSession } from '../../providers/auth-context.ts';
import type { WeekPlan } from './useWeekPlan.ts';

export function useTodayCheckIns({
  plan,
  today,
}: WeekPlan): [CheckIn[], (checkIns: readonly CheckIn[]) => Promise<void>] {
  const { store } = useUserSession();
  return [
    getDayCheckIns(plan, today),
    (checkIns) => store.saveRecord('plans', setDayCheckIns(plan, today, checkIns)),
  ];
}
