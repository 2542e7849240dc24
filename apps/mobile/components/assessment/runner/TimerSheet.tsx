import { findTimeoutMessage, type TimerPhase } from '@fettle/domain/assessment';
import { type ReactNode, useEffect, useState } from 'react';
import { useServices } from '../../../providers/services-context.ts';
import { ConfirmDialog, Sheet } from '../../ui/index.ts';
import { TimerDial } from './TimerDial.tsx';

export interface TimerProps {
  title: string;
  phases: readonly TimerPhase[];
  color: string;
  onPhaseFinish: (phase: TimerPhase, elapsedSeconds: number) => void;
}

/** Runs `phases` in order from the time of mounting, and calls `onClose` after the last one. */
export function TimerSheet({
  title,
  phases,
  color,
  onPhaseFinish,
  onClose,
}: TimerProps & { onClose: () => void }): ReactNode {
  const { keepScreenAwake } = useServices();
  const [phaseIndex, setPhaseIndex] = useState(0);
  const [isConfirming, setIsConfirming] = useState(false);
  useEffect(() => keepScreenAwake(), [keepScreenAwake]);

  function finishPhase(finishedPhase: TimerPhase, elapsedSeconds: number): void {
    onPhaseFinish(finishedPhase, elapsedSeconds);
    const hasTimedOut = findTimeoutMessage(finishedPhase, elapsedSeconds) !== undefined;
    if (hasTimedOut || phaseIndex === phases.length - 1) onClose();
    else setPhaseIndex(phaseIndex + 1);
  }

  const phase = phases[phaseIndex];
  if (!phase) return null;
  return (
    <Sheet
      title={title}
      isScrollable={false}
      onClose={phase.requiresCancelConfirmation ? () => setIsConfirming(true) : onClose}
    >
      <TimerDial
        key={phaseIndex}
        phase={phase}
        color={color}
        onFinish={(elapsedSeconds) => finishPhase(phase, elapsedSeconds)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Discard this attempt?"
          message="The clock is still running. Your time so far won’t be kept."
          confirmLabel="Discard"
          cancelLabel="Keep going"
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}
