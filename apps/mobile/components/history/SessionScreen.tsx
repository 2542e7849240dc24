import { formatPrescription, type SetLog } from '@fettle/domain/training-records';
import {
  draftNextSet,
  type ExerciseLog,
  formatSessionDate,
  listExerciseLogs,
  listSetsWithDrops,
  type LoggedWorkout,
} from '@fettle/domain/workout';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useToday } from '../../hooks/useClock.ts';
import { useProfile } from '../../hooks/useProfile.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { useServices } from '../../providers/services-context.ts';
import { Poster } from '../media/Poster.tsx';
import { Button, DetailScreen, ListCard, ListRow, PageTitle } from '../ui/index.ts';
import { SetEditor } from '../workout/sets/SetEditor.tsx';
import { SetList } from '../workout/sets/SetList.tsx';
import { RecordsCard } from '../workout/summary/RecordsCard.tsx';
import { ShareWorkoutButton } from '../workout/summary/ShareWorkoutButton.tsx';
import { WorkoutTotals } from '../workout/WorkoutTotals.tsx';
import { DeleteSessionButton } from './DeleteSessionButton.tsx';

interface ExerciseLogCardProps {
  log: ExerciseLog;
  onEditSet: (set: SetLog) => void;
  onAddSet: () => void;
}

function ExerciseLogCard({ log, onEditSet, onAddSet }: ExerciseLogCardProps): ReactNode {
  const { exercise, prescription } = log;
  const target = formatPrescription(exercise, prescription, useProfile().units);
  const sets = [...log.warmUps, ...listSetsWithDrops(log)];
  return (
    <ListCard>
      <ListRow
        title={exercise.name}
        description={log.sets.length > 0 ? `Target ${target}` : 'Skipped'}
        leading={<Poster clipCode={exercise.code} size={44} />}
        onPress={() => router.navigate(`/exercises/${exercise.code}`)}
      />
      {sets.length > 0 && <SetList exercise={exercise} sets={sets} onEdit={onEditSet} />}
      {log.sets.length > 0 && (
        <Button
          label="Add a set"
          aria-label={`Add a set of ${exercise.pluralName}`}
          icon="add"
          variant="text"
          size="small"
          onPress={onAddSet}
        />
      )}
    </ListCard>
  );
}

export function SessionScreen(workout: LoggedWorkout): ReactNode {
  const { session, setLogs } = workout;
  const { generateId } = useServices();
  const today = useToday();
  const [editedSet, setEditedSet] = useState<SetLog | null>(null);
  const exerciseLogs = listExerciseLogs(session, setLogs, useCatalog());
  return (
    <DetailScreen title="Workout" headerAction={<DeleteSessionButton {...workout} />}>
      <PageTitle
        overline={formatSessionDate(session.date, today)}
        title={session.name}
        description={`A ${session.intensity}-intensity session`}
        trailing={<ShareWorkoutButton workout={workout} shape="circle" />}
      />
      <WorkoutTotals {...workout} />
      <RecordsCard session={session} exerciseLogs={exerciseLogs} />
      {exerciseLogs.map((log) => (
        <ExerciseLogCard
          key={log.exercise.code}
          log={log}
          onEditSet={setEditedSet}
          onAddSet={() => setEditedSet(draftNextSet(session, log, generateId()))}
        />
      ))}
      {editedSet && (
        <SetEditor
          workout={workout}
          set={editedSet}
          isNew={!setLogs.some((set) => set.id === editedSet.id)}
          onClose={() => setEditedSet(null)}
        />
      )}
    </DetailScreen>
  );
}
