import { formatTimer } from '@fettle/domain/common';
import type { SetLog } from '@fettle/domain/training-records';
import type { CurrentSet, Rest } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useIsShortScreen } from '../../../hooks/workout/useIsShortScreen.ts';
import { useTimerValue } from '../../../hooks/workout/useTimerValue.ts';
import { colors, spacing } from '../../../theme.ts';
import { Column, ProgressBar, ProgressRing, Row, Text } from '../../ui/index.ts';
import { LastSetActions, LastSetCard } from './LastSetCard.tsx';
import { UpNextCard } from './UpNextCard.tsx';

/** A ring or, on a short screen, a bar. */
function RestTimer({ rest }: { rest: Rest }): ReactNode {
  const isShortScreen = useIsShortScreen();
  const seconds = useTimerValue((timeMs) =>
    Math.max(0, Math.ceil((rest.endsAtMs - timeMs) / 1000)),
  );
  const fraction = seconds / rest.durationSeconds;
  const labels = (
    <>
      <Text variant="overline" color={colors.blue}>
        Rest
      </Text>
      <Text variant={isShortScreen ? 'figure' : 'display'} role="timer" isTabular>
        {formatTimer(seconds)}
      </Text>
      <Text variant="caption">of {formatTimer(rest.durationSeconds)}</Text>
    </>
  );
  if (isShortScreen) {
    return (
      <Column justify="center" gap={2} style={styles.timer}>
        <Row justify="center" align="baseline" gap={spacing.md}>
          {labels}
        </Row>
        <ProgressBar fraction={fraction} color={colors.blue} />
      </Column>
    );
  }
  return (
    <Column align="center" justify="center" style={styles.timer}>
      <ProgressRing fraction={fraction} size={176} strokeWidth={10} color={colors.blue}>
        {labels}
      </ProgressRing>
    </Column>
  );
}

interface RestViewProps {
  workout: ActiveWorkout;
  rest: Rest;
  nextSet: CurrentSet;
  onEditSet: (set: SetLog) => void;
}

export function RestView({ workout, rest, nextSet, onEditSet }: RestViewProps): ReactNode {
  return (
    <>
      <RestTimer rest={rest} />
      <LastSetCard workout={workout} onEditSet={onEditSet} />
      <UpNextCard workout={workout} nextSet={nextSet} />
      <LastSetActions workout={workout} />
    </>
  );
}

const styles = StyleSheet.create({
  // The timer does not grow, so the effort keys stay in position when an offer appears.
  timer: { paddingBottom: spacing.xs },
});
