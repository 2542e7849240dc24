import type { NewWorkout } from '@fettle/domain/workout';
import { describeWorkoutAloud } from '@fettle/domain/planning';
import { getPrescribedIntensity } from '@fettle/domain/training-records';
import type { ReactNode } from 'react';
import { useTodayCheckIns } from '../../hooks/planning/useTodayCheckIns.ts';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { useStartWorkout } from '../../hooks/workout/useStartWorkout.ts';
import { SuggestionCoach } from '../coach/SuggestionCoach.tsx';
import { Button, type ButtonProps } from '../ui/index.ts';

interface StartControlsProps extends Pick<ButtonProps, 'label' | 'variant'> {
  week: WeekPlan;
  /** `undefined` while it loads. The microphone stays mounted, so a check-in does not stop it. */
  session: NewWorkout | undefined;
}

/** The button and the microphone that start `session`. */
export function StartControls({ week, session, ...buttonProps }: StartControlsProps): ReactNode {
  const catalog = useCatalog();
  const startWorkout = useStartWorkout();
  const [checkIns, setCheckIns] = useTodayCheckIns(week);

  async function startSession(): Promise<void> {
    if (session) await startWorkout(session);
  }

  return (
    <SuggestionCoach
      sessionSummary={
        session ? describeWorkoutAloud(session, catalog) : 'Your workout is still loading.'
      }
      appliedCheckIns={checkIns}
      intensity={session && getPrescribedIntensity(session)}
      onStart={startSession}
      onChangeCheckIns={setCheckIns}
    >
      <Button {...buttonProps} icon="play" flex={1} isDisabled={!session} onPress={startSession} />
    </SuggestionCoach>
  );
}
