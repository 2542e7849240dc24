import type { SetLog } from '@fettle/domain/training-records';
import { describeLastSet } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { useProfile } from '../../../hooks/useProfile.ts';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useSessionEdits } from '../../../hooks/workout/useSessionEdits.ts';
import { colors } from '../../../theme.ts';
import { Button, Icon, ListCard, ListRow, Row } from '../../ui/index.ts';

interface LastSetCardProps {
  workout: ActiveWorkout;
  onEditSet: (set: SetLog) => void;
}

/** The set that was just logged, with the ways to correct it or to add another. */
export function LastSetCard({ workout, onEditSet }: LastSetCardProps): ReactNode {
  const { units } = useProfile();
  const { openExercise } = useSessionEdits(workout);
  const { lastSet, exerciseLogs } = workout;
  const log = exerciseLogs.find(({ exercise }) => exercise.code === lastSet?.exerciseCode);
  if (!lastSet || !log) return null;

  return (
    <>
      <ListCard>
        <ListRow
          {...describeLastSet(log, lastSet, units)}
          leading={<Icon name="checkmark-circle" size={22} color={colors.green} />}
          onPress={() => onEditSet(lastSet)}
        />
      </ListCard>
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
    </>
  );
}
