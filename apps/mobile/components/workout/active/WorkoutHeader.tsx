import { formatTimer } from '@fettle/domain/common';
import { countSets, getActiveSeconds, type SessionActivity } from '@fettle/domain/workout';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useTimerValue } from '../../../hooks/workout/useTimerValue.ts';
import { spacing } from '../../../theme.ts';
import { Column, IconButton, Row, Text } from '../../ui/index.ts';
import { FinishButton } from '../FinishButton.tsx';
import { SetProgressBar } from '../SetProgressBar.tsx';
import { OverviewSheet } from './OverviewSheet.tsx';

function ActiveTime({ activity }: { activity: SessionActivity }): ReactNode {
  const seconds = useTimerValue((timeMs) => getActiveSeconds(activity, timeMs));
  return (
    <Text variant="headline" role="timer" isTabular>
      {formatTimer(seconds).padStart(5, '0')}
    </Text>
  );
}

export function WorkoutHeader({ workout }: { workout: ActiveWorkout }): ReactNode {
  const { session, exerciseLogs, currentSet, isResting } = workout;
  const [isOverviewOpen, setIsOverviewOpen] = useState(false);
  const setCounts = countSets(exerciseLogs);
  return (
    <Column gap={spacing.sm} style={styles.header}>
      <Row gap={spacing.xs}>
        <Column style={styles.leading}>
          <IconButton
            icon="list"
            label="Workout overview"
            shape="circle"
            onPress={() => setIsOverviewOpen(true)}
          />
        </Column>
        <Column align="center" style={styles.status}>
          <ActiveTime activity={workout.activity} />
          <Text variant="caption" numberOfLines={1} ellipsizeMode="head">
            {session.name} · {setCounts.doneCount} of {setCounts.totalCount} sets
          </Text>
        </Column>
        <FinishButton
          label="Finish"
          variant="secondary"
          size="small"
          session={session}
          setCounts={setCounts}
        />
      </Row>
      <SetProgressBar
        exerciseLogs={exerciseLogs}
        currentCode={isResting ? undefined : currentSet?.log.exercise.code}
      />
      {isOverviewOpen && (
        <OverviewSheet workout={workout} onClose={() => setIsOverviewOpen(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  // As wide as the Finish button, which centres the status, unless the status needs the space.
  leading: { width: 68, minWidth: 44, flexShrink: 100 },
  status: { flexGrow: 1, flexShrink: 1 },
});
