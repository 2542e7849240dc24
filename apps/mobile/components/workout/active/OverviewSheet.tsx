import { countSets, type ExerciseLog, formatSetsOrTargets } from '@fettle/domain/workout';
import { type ReactNode, useState } from 'react';
import { useProfile } from '../../../hooks/useProfile.ts';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useSessionEdits } from '../../../hooks/workout/useSessionEdits.ts';
import { colors } from '../../../theme.ts';
import { Poster } from '../../media/Poster.tsx';
import { SessionNote } from '../../notes/SessionNote.tsx';
import {
  Button,
  ListCard,
  ListRow,
  navigateBack,
  Pill,
  SectionHeader,
  Sheet,
  Text,
} from '../../ui/index.ts';
import { DiscardWorkoutDialog } from '../DiscardWorkoutDialog.tsx';
import { AddExerciseButton } from './AddExerciseButton.tsx';
import { SessionCheckIns } from './SessionCheckIns.tsx';
import { UndoButton } from './UndoButton.tsx';

function StatusPill({ log, isCurrent }: { log: ExerciseLog; isCurrent: boolean }): ReactNode {
  if (isCurrent) return <Pill label="Now" color={colors.orange} />;
  if (log.prescription.isSkipped) return <Pill label="Skipped" />;
  if (log.remainingSetCount === 0) return <Pill label="Done" color={colors.green} />;
  return log.sets.length > 0 && <Pill label={`${log.remainingSetCount} left`} />;
}

interface OverviewSheetProps {
  workout: ActiveWorkout;
  onClose: () => void;
}

export function OverviewSheet({ workout, onClose }: OverviewSheetProps): ReactNode {
  const { session, exerciseLogs, currentSet } = workout;
  const { units } = useProfile();
  const edits = useSessionEdits(workout);
  const [isDiscarding, setIsDiscarding] = useState(false);

  async function openExercise(code: string): Promise<void> {
    if (code !== currentSet?.log.exercise.code) await edits.openExercise(code);
    onClose();
  }

  function leaveWorkout(): void {
    onClose();
    navigateBack();
  }

  return (
    <Sheet title={session.name} onClose={onClose}>
      <Text variant="caption">Tap an exercise to do it now or to add a set.</Text>
      <ListCard>
        {exerciseLogs.map((log) => (
          <ListRow
            key={log.exercise.code}
            title={log.exercise.name}
            description={formatSetsOrTargets(log, units)}
            leading={<Poster clipCode={log.exercise.code} size={44} />}
            trailing={<StatusPill log={log} isCurrent={log === currentSet?.log} />}
            onPress={() => openExercise(log.exercise.code)}
          />
        ))}
        {exerciseLogs.length === 0 && <ListRow title="No exercises yet" />}
      </ListCard>
      <AddExerciseButton workout={workout} />
      <SessionNote session={session} />
      <SessionCheckIns workout={workout} />
      <UndoButton workout={workout} />
      <SectionHeader title="Need to stop?" />
      <Button
        label="Leave and resume later"
        variant="secondary"
        size="medium"
        onPress={leaveWorkout}
      />
      <Button
        label="Discard workout"
        variant="destructive"
        size="medium"
        onPress={() => setIsDiscarding(true)}
      />
      {isDiscarding && (
        <DiscardWorkoutDialog
          session={session}
          setCount={countSets(exerciseLogs).doneCount}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Sheet>
  );
}
