import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../../providers/services-context.ts';
import { Button, IconButton } from '../../ui/index.ts';
import { type TimerProps, TimerSheet } from './TimerSheet.tsx';

interface TimerButtonProps extends TimerProps {
  label: string;
  isPrimary: boolean;
  isIconOnly: boolean;
}

export function TimerButton({
  label,
  isPrimary,
  isIconOnly,
  phases,
  ...timerProps
}: TimerButtonProps): ReactNode {
  const { notifications } = useServices();
  // `phases` changes when one of them records a time, which must not affect the running timer.
  const [runningPhases, setRunningPhases] = useState<TimerProps['phases'] | null>(null);

  async function startTimer(): Promise<void> {
    Keyboard.dismiss();
    if (phases.some(({ hasEndNotification }) => hasEndNotification)) {
      await notifications.requestPermission();
    }
    setRunningPhases(phases);
  }

  const buttonProps = { label, icon: 'stopwatch', onPress: startTimer } as const;
  return (
    <>
      {isIconOnly ? (
        <IconButton {...buttonProps} shape="square" size={56} />
      ) : (
        <Button {...buttonProps} variant={isPrimary ? 'primary' : 'secondary'} flex={1} />
      )}
      {runningPhases && (
        <TimerSheet {...timerProps} phases={runningPhases} onClose={() => setRunningPhases(null)} />
      )}
    </>
  );
}
