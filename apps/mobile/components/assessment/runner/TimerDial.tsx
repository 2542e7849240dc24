import { formatTimerReading, type TimerPhase } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTimerPhase } from '../../../hooks/assessment/useTimerPhase.ts';
import { useAnnouncement } from '../../../hooks/useAnnouncement.ts';
import { colors, spacing } from '../../../theme.ts';
import { Button, Column, ProgressRing, Text, Touchable } from '../../ui/index.ts';

interface TimerDialProps {
  phase: TimerPhase;
  color: string;
  onFinish: (elapsedSeconds: number) => void;
}

function getRunningHint({ type, isStoppedByAnyTap }: TimerPhase): string {
  if (isStoppedByAnyTap) return 'Tap anywhere to stop.';
  if (type === 'stopwatch') return 'Stop the clock as you finish.';
  return 'You’ll hear and feel when time is up.';
}

export function TimerDial({ phase, color, onFinish }: TimerDialProps): ReactNode {
  const { reading, finishPhase } = useTimerPhase(phase, onFinish);
  const isLeadIn = reading.stage === 'leadIn';
  const isStopwatch = phase.type === 'stopwatch';
  const elapsedFraction = reading.elapsedSeconds / phase.durationSeconds;
  const instruction = isLeadIn ? phase.leadInInstruction : phase.instruction;
  useAnnouncement(instruction);

  return (
    <Column flex={1} style={styles.page}>
      <Column flex={1} gap={spacing.xl} align="center" justify="center">
        <ProgressRing
          fraction={isStopwatch ? elapsedFraction : 1 - elapsedFraction}
          size={248}
          strokeWidth={12}
          color={isLeadIn ? colors.border : color}
        >
          {isLeadIn && <Text variant="overline">Starting in</Text>}
          <Text
            variant="display"
            role="timer"
            isTabular
            allowFontScaling={false}
            style={styles.time}
          >
            {formatTimerReading(phase, reading)}
          </Text>
        </ProgressRing>
        <Column gap={spacing.xs}>
          <Text variant="headline" align="center" aria-live="polite">
            {instruction}
          </Text>
          <Text color={colors.mutedText} align="center">
            {isLeadIn ? 'Three ticks, then a tone to start.' : getRunningHint(phase)}
          </Text>
        </Column>
      </Column>
      {phase.type === 'rest' && (
        <Button label="I’m already rested" variant="secondary" onPress={finishPhase} />
      )}
      {isStopwatch && !phase.isStoppedByAnyTap && (
        <Button label="Stop" icon="stop" isDisabled={isLeadIn} onPress={finishPhase} />
      )}
      {phase.isStoppedByAnyTap && !isLeadIn && (
        <Touchable aria-label="Stop" onPress={finishPhase} style={StyleSheet.absoluteFill}>
          {null}
        </Touchable>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { padding: spacing.gutter },
  time: { fontSize: 68, lineHeight: 80 },
});
