import { formatCount } from '@fettle/domain/common';
import { formatPrescription, MAX_SET_NO, type SetLog } from '@fettle/domain/training-records';
import { type ExerciseLog, listSetsWithDrops } from '@fettle/domain/workout';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/useProfile.ts';
import type { FinishedSessionEdits } from '../../hooks/workout/useFinishedSessionEdits.ts';
import { colors } from '../../theme.ts';
import { Poster } from '../media/Poster.tsx';
import { Button, IconButton, ListCard, ListRow, Row } from '../ui/index.ts';
import { SetList } from '../workout/sets/SetList.tsx';

interface ExerciseLogCardProps {
  log: ExerciseLog;
  edits: FinishedSessionEdits;
  onEditSet: (set: SetLog) => void;
  onAddSet: () => void;
}

export function ExerciseLogCard({
  log,
  edits,
  onEditSet,
  onAddSet,
}: ExerciseLogCardProps): ReactNode {
  const { exercise, prescription } = log;
  const target = formatPrescription(exercise, prescription, useProfile().units);
  const sets = [...log.warmUps, ...listSetsWithDrops(log)];
  const poster = <Poster clipCode={exercise.code} size={44} />;
  const addSetButton = (
    <Button
      label="Add a set"
      aria-label={`Add a set of ${exercise.pluralName}`}
      icon="add"
      variant="text"
      size="small"
      onPress={onAddSet}
    />
  );

  if (sets.length > 0) {
    return (
      <ListCard>
        <ListRow
          title={exercise.name}
          description={prescription.isImported ? undefined : `Target ${target}`}
          leading={poster}
          onPress={() => router.navigate(`/exercises/${exercise.code}`)}
        />
        <SetList exercise={exercise} sets={sets} onEdit={onEditSet} />
        {log.sets.length < MAX_SET_NO && addSetButton}
      </ListCard>
    );
  }
  const logLabel = `Log ${formatCount(prescription.targetSets, 'set')}`;
  return (
    <ListCard>
      <ListRow
        title={exercise.name}
        description={`Target ${target}`}
        leading={poster}
        trailing={
          <IconButton
            icon="close"
            label={`Remove ${exercise.name}`}
            color={colors.mutedText}
            onPress={() => edits.removeExercise(log)}
          />
        }
      />
      <Row justify="space-evenly" style={styles.actions}>
        <Button
          label={logLabel}
          aria-label={`${logLabel} of ${exercise.pluralName}`}
          icon="checkmark"
          variant="text"
          size="small"
          onPress={() => edits.logPlannedSets(log)}
        />
        {addSetButton}
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
});
