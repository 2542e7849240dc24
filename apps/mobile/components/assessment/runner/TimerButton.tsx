import type { TimerPhase } from '@fettle/domain/assessment';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../../providers/services-context.ts';
import { Button, Sheet } from '../../ui/index.ts';
import { TimerDial } from './TimerDial.tsx';

interface TimerButtonProps {
  title: string;
  phases: readonly TimerPhase[];
  color: string;
  isPrimary: boolean;
  onPhaseFinish: (phase: TimerPhase, elapsedSeconds: number) => void;
}

/** Opens a sheet that runs `phases` in order, and closes it after the last one. */
export function TimerButton({
  title,
  phases,
  color,
  isPrimary,
  onPhaseFinish,
}: TimerButtonProps): ReactNode {
  const { notifications, keepScreenAwake } = useServices();
  const [remainingPhases, setRemainingPhases] = useState<readonly TimerPhase[]>([]);
  const [phase, ...laterPhases] = remainingPhases;
  const isOpen = phase !== undefined;
  useEffect(() => (isOpen ? keepScreenAwake() : undefined), [isOpen, keepScreenAwake]);

  async function startTimer(): Promise<void> {
    Keyboard.dismiss();
    if (phases.some(({ hasEndNotification }) => hasEndNotification)) {
      await notifications.requestPermission();
    }
    setRemainingPhases(phases);
  }

  return (
    <>
      <Button
        label={phases[0]?.type === 'stopwatch' ? 'Start stopwatch' : 'Start timer'}
        icon="stopwatch"
        variant={isPrimary ? 'primary' : 'outlined'}
        onPress={startTimer}
      />
      {phase && (
        <Sheet title={title} isScrollable={false} onClose={() => setRemainingPhases([])}>
          <TimerDial
            key={laterPhases.length}
            phase={phase}
            color={color}
            onFinish={(elapsedSeconds) => {
              onPhaseFinish(phase, elapsedSeconds);
              setRemainingPhases(laterPhases);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
