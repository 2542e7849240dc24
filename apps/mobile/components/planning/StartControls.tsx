import { describeWorkoutAloud } from '@fettle/domain/planning';
import type { ReactNode } from 'react';
import { useTodayCheckIns } from '../../hooks/planning/useTodayCheckIns.ts';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { type NewWorkout, useStartWorkout } from '../../hooks/workout/useStartWorkout.ts';
import { SuggestionCoach } from '../coach/SuggestionCoach.tsx';
import { Button, type ButtonProps } from '../ui/index.ts';

interface StartControlsProps extends Pick<ButtonProps, 'label' | 'variant'> {
  week: WeekPlan;
  session: NewWorkout;
}

/** The button and the microphone that start `session`. */
export function StartControls({ week, session, ...buttonProps }: StartControlsProps): ReactNode {
  const startWorkout = useStartWorkout();
  const [checkIns, setCheckIns] = useTodayCheckIns(week);
  return (
    <SuggestionCoach
      sessionSummary={describeWorkoutAloud(session)}
      appliedCheckIns={checkIns}
      onStart={() => startWorkout(session)}
      onCheckIns={(newCheckIns) => setCheckIns([...checkIns, ...newCheckIns])}
    >
      <Button {...buttonProps} icon="play" flex={1} onPress={() => startWorkout(session)} />
    </SuggestionCoach>
  );
}
