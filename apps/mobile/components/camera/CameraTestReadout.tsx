import { formatCount } from '@fettle/domain/common';
import type { RunningCameraTest } from '@fettle/domain/pose';
import type { ReactNode } from 'react';
import { colors, spacing } from '../../theme.ts';
import { Row, Text } from '../ui/index.ts';
import { DistantNumber, DistantPrompt, DistantTimer } from './DistantText.tsx';
import { getPositionPrompt, type GuidedCameraTest } from './prompts.ts';

interface CameraTestReadoutProps extends GuidedCameraTest {
  state: RunningCameraTest;
  color: string;
}

export function CameraTestReadout({
  startPosition,
  durationSeconds,
  state,
  color,
}: CameraTestReadoutProps): ReactNode {
  if (state.phase === 'positioning') {
    return <DistantPrompt {...getPositionPrompt(startPosition, state.problem)} color={color} />;
  }
  if (state.phase === 'countdown') {
    const { remainingSeconds } = state;
    return (
      <Row justify="center" gap={spacing.xl}>
        <Text variant="figure">Starting in</Text>
        <DistantNumber
          value={remainingSeconds}
          label={formatCount(remainingSeconds, 'second')}
          color={color}
        />
      </Row>
    );
  }

  const { count } = state.counter;
  const countElement = <DistantNumber value={count} label={formatCount(count, 'rep')} />;
  if (durationSeconds === null) {
    return (
      <Row justify="center" align="baseline" gap={spacing.md}>
        {countElement}
        <Text variant="title" color={colors.mutedText} aria-hidden>
          {count === 1 ? 'rep' : 'reps'}
        </Text>
      </Row>
    );
  }
  return (
    <Row justify="space-evenly">
      {countElement}
      <DistantTimer
        remainingSeconds={durationSeconds - state.elapsedSeconds}
        totalSeconds={durationSeconds}
      />
    </Row>
  );
}
