import type { TimerPhase } from '@fettle/domain/assessment';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../../providers/services-context.ts';
import { Button, IconButton, Sheet } from '../../ui/index.ts';
import { TimerDial } from './TimerDial.tsx';

interface TimerButtonProps {
  title: string;
  phases: readonly TimerPhase[];
  color: string;
  isPrimary: boolean;
  isIconOnly: boolean;
  onPhaseFinish: (phase: TimerPhase, elapsedSeconds: number) => void;
}

/** Opens a sheet that runs `phases` in order, and closes it after the last one. */
export function TimerButton({
  title,
  phases,
  color,
  isPrimary,
  isIconOnly,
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

  const buttonProps = { label: 'Start timer', icon: 'stopwatch', onPress: startTimer } as const;
  return (
    <>
      {isIconOnly ? (
        <IconButton {...buttonProps} shape="square" size={56} />
      ) : (
        <Button {...buttonProps} variant={isPrimary ? 'primary' : 'secondary'} flex={1} />
      )}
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
