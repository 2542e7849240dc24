import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../../providers/services-context.ts';
import { Button, IconButton } from '../../ui/index.ts';
import { type TimerProps, TimerSheet } from './TimerSheet.tsx';

interface TimerButtonProps extends TimerProps {
  isPrimary: boolean;
  isIconOnly: boolean;
}

export function TimerButton({ isPrimary, isIconOnly, ...timerProps }: TimerButtonProps): ReactNode {
  const { notifications } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  async function startTimer(): Promise<void> {
    Keyboard.dismiss();
    if (timerProps.phases.some(({ hasEndNotification }) => hasEndNotification)) {
      await notifications.requestPermission();
    }
    setIsOpen(true);
  }

  const buttonProps = { label: 'Start timer', icon: 'stopwatch', onPress: startTimer } as const;
  return (
    <>
      {isIconOnly ? (
        <IconButton {...buttonProps} shape="square" size={56} />
      ) : (
        <Button {...buttonProps} variant={isPrimary ? 'primary' : 'secondary'} flex={1} />
      )}
      {isOpen && <TimerSheet {...timerProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
