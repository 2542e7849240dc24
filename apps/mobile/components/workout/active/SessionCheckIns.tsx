import { CHECK_IN_EFFECTS } from '@fettle/domain/planning';
import { type CheckIn, getPrescribedIntensity } from '@fettle/domain/training-records';
import { ALREADY_LIGHTEST_MESSAGE, hasCheckInEffect } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useSessionEdits } from '../../../hooks/workout/useSessionEdits.ts';
import { useToasts } from '../../../providers/toast-context.ts';
import { CheckInChips } from '../CheckInChips.tsx';

export function SessionCheckIns({ workout }: { workout: ActiveWorkout }): ReactNode {
  const { adjustments } = workout.session;
  const intensity = getPrescribedIntensity(workout.session);
  const { applyCheckIns, removeCheckIn } = useSessionEdits(workout);
  const { showToast } = useToasts();

  async function toggleCheckIn(checkIn: CheckIn): Promise<void> {
    if (adjustments.includes(checkIn)) return removeCheckIn(checkIn);
    if (!hasCheckInEffect(checkIn, intensity))
      return showToast({ message: `${ALREADY_LIGHTEST_MESSAGE}.` });
    await applyCheckIns([checkIn]);
    return showToast({ message: CHECK_IN_EFFECTS[checkIn] });
  }

  return <CheckInChips checkIns={adjustments} onToggle={toggleCheckIn} />;
}
