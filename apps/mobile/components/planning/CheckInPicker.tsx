import { CHECK_IN_EFFECTS } from '@fettle/domain/planning';
import type { CheckIn } from '@fettle/domain/training-records';
import { ALREADY_LIGHTEST_MESSAGE, hasCheckInEffect } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { useTodayCheckIns } from '../../hooks/planning/useTodayCheckIns.ts';
import { useTodayIntensity } from '../../hooks/planning/useTodayIntensity.ts';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { CheckInChips } from '../workout/CheckInChips.tsx';

export function CheckInPicker({ week }: { week: WeekPlan }): ReactNode {
  const { showToast } = useToasts();
  const [checkIns, setCheckIns] = useTodayCheckIns(week);
  const intensity = useTodayIntensity(week)?.prescribedIntensity;

  async function toggleCheckIn(checkIn: CheckIn): Promise<void> {
    if (checkIns.includes(checkIn)) {
      await setCheckIns(checkIns.filter((other) => other !== checkIn));
      return;
    }
    if (!hasCheckInEffect(checkIn, intensity)) {
      showToast({ message: `${ALREADY_LIGHTEST_MESSAGE}.` });
      return;
    }
    await setCheckIns([...checkIns, checkIn]);
    showToast({ message: CHECK_IN_EFFECTS[checkIn] });
  }

  return <CheckInChips checkIns={checkIns} onToggle={toggleCheckIn} />;
}
