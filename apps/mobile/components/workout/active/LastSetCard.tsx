import { formatSet, type SetLog } from '@fettle/domain/training-records';
import { describeEffort, type ExerciseLog, formatSetName } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../hooks/useProfile.ts';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useSessionEdits } from '../../../hooks/workout/useSessionEdits.ts';
import { colors, spacing } from '../../../theme.ts';
import { Button, Card, Icon, Row, Text, Touchable } from '../../ui/index.ts';
import { EffortKeys } from '../sets/EffortPicker.tsx';

function findLastLog({ exerciseLogs, lastSet }: ActiveWorkout): ExerciseLog | undefined {
  return exerciseLogs.find(({ exercise }) => exercise.code === lastSet?.exerciseCode);
}

interface LastSetCardProps {
  workout: ActiveWorkout;
  onEditSet: (set: SetLog) => void;
}

/** The set that was just logged, with its rating. A tap on its values edits them. */
export function LastSetCard({ workout, onEditSet }: LastSetCardProps): ReactNode {
  const { units } = useProfile();
  const { lastSet } = workout;
  const exercise = findLastLog(workout)?.exercise;
  if (!lastSet || !exercise) return null;

  const values = formatSet(exercise, lastSet, units);
  return (
    <Card gap={0} style={styles.card}>
      <Touchable
        aria-label={`${formatSetName(lastSet)} logged: ${values}`}
        accessibilityHint="Edits this set"
        onPress={() => onEditSet(lastSet)}
      >
        <Row gap={6}>
          <Icon name="checkmark-circle" size={18} color={colors.green} />
          <Text variant="label">{values}</Text>
          <Icon name="pencil" size={14} color={colors.mutedText} />
          <Text variant="caption" align="right" style={styles.effort}>
            {lastSet.rpe === null ? 'How hard?' : describeEffort(lastSet.rpe, exercise.measure)}
          </Text>
        </Row>
      </Touchable>
      <EffortKeys measure={exercise.measure} value={lastSet.rpe} onChange={workout.rateLastSet} />
    </Card>
  );
}

export function LastSetActions({ workout }: { workout: ActiveWorkout }): ReactNode {
  const { openExercise } = useSessionEdits(workout);
  const log = findLastLog(workout);
  if (!log) return null;
  return (
    <Row>
      <Button
        label="Undo set"
        icon="arrow-undo"
        variant="outlined"
        size="small"
        flex={1}
        onPress={workout.undoLastSet}
      />
      {log.remainingSetCount === 0 && !log.prescription.isSkipped && (
        <Button
          label="Add a set"
          icon="add"
          variant="outlined"
          size="small"
          flex={1}
          onPress={() => openExercise(log.exercise.code)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingTop: 0 },
  effort: { flex: 1 },
});
