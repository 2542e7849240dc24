import type { SetLog } from '@fettle/domain/training-records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { colors, spacing } from '../../../theme.ts';
import { Column, HexagonBadge, Text } from '../../ui/index.ts';
import { AddExerciseButton } from './AddExerciseButton.tsx';
import { LastSetActions, LastSetCard } from './LastSetCard.tsx';

interface AllDoneViewProps {
  workout: ActiveWorkout;
  onEditSet: (set: SetLog) => void;
}

export function AllDoneView({ workout, onEditSet }: AllDoneViewProps): ReactNode {
  return (
    <>
      <Column align="center" justify="center" gap={spacing.sm} style={styles.message}>
        <HexagonBadge icon="checkmark" color={colors.green} size={72} />
        <Text variant="title" role="heading">
          No sets left
        </Text>
        <Text color={colors.mutedText} align="center">
          Finish to see what changes next time.
        </Text>
      </Column>
      <LastSetCard workout={workout} onEditSet={onEditSet} />
      <LastSetActions workout={workout} />
      <AddExerciseButton workout={workout} />
    </>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, paddingVertical: spacing.lg },
});
