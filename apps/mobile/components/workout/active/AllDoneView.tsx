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

const MESSAGES = {
  empty: {
    icon: 'barbell',
    color: colors.orange,
    title: 'What’s first?',
    text: 'Add exercises as you go.',
  },
  done: {
    icon: 'checkmark',
    color: colors.green,
    title: 'No sets left',
    text: 'Finish to see what changes next time.',
  },
} as const;

export function AllDoneView({ workout, onEditSet }: AllDoneViewProps): ReactNode {
  const isEmpty = workout.exerciseLogs.length === 0;
  const { icon, color, title, text } = MESSAGES[isEmpty ? 'empty' : 'done'];
  return (
    <>
      <Column align="center" justify="center" gap={spacing.sm} style={styles.message}>
        <HexagonBadge icon={icon} color={color} size={72} />
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color={colors.mutedText} align="center">
          {text}
        </Text>
      </Column>
      <LastSetCard workout={workout} onEditSet={onEditSet} />
      <LastSetActions workout={workout} />
      {!isEmpty && <AddExerciseButton workout={workout} />}
    </>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, paddingVertical: spacing.lg },
});
