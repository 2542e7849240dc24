import type { ReactNode } from 'react';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useEndWorkout } from '../../../hooks/workout/useEndWorkout.ts';
import { useSessionEdits } from '../../../hooks/workout/useSessionEdits.ts';
import { type CoachedWorkout, WorkoutCoach } from '../../coach/WorkoutCoach.tsx';

interface CoachBarProps {
  workout: ActiveWorkout;
  loggedSetCount: number;
}

/** Connects the voice coach to `workout`. */
export function CoachBar({ workout, loggedSetCount }: CoachBarProps): ReactNode {
  const { session, currentSet } = workout;
  const { finishWorkout } = useEndWorkout(session);
  const { applyCheckIns } = useSessionEdits(workout);
  const isTimed = currentSet?.log.exercise.measure === 'seconds';

  const coachedWorkout: CoachedWorkout = {
    currentSet: currentSet && {
      exercise: currentSet.log.exercise,
      setNo: currentSet.setNo,
      setCount: currentSet.setCount,
      targetReps: currentSet.prefill.reps,
      targetKg: currentSet.prefill.kg,
    },
    loggedSetCount,
    isSetTimerRunning: workout.setTimer !== null,
    isResting: workout.isResting,
    appliedCheckIns: session.adjustments,
    logSet: (set) => workout.logSet({ ...set, loggedVia: 'voice' }),
    undoLastSet: workout.undoLastSet,
    startSetTimer: () => workout.startSetTimer(isTimed ? currentSet.prefill.reps : null),
    skipRest: () => workout.setRestSeconds(0),
    finishWorkout,
    applyCheckIns,
  };
  return <WorkoutCoach workout={coachedWorkout} />;
}
