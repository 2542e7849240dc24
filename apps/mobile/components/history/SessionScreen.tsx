import {
  type Intensity,
  MAX_SESSION_EXERCISE_COUNT,
  type SetLog,
} from '@fettle/domain/training-records';
import {
  countSets,
  draftNextSet,
  formatSessionDate,
  listExerciseLogs,
  type LoggedWorkout,
} from '@fettle/domain/workout';
import { type ReactNode, useState } from 'react';
import { useToday } from '../../hooks/useClock.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { useFinishedSessionEdits } from '../../hooks/workout/useFinishedSessionEdits.ts';
import { useServices } from '../../providers/services-context.ts';
import { SessionNote } from '../notes/SessionNote.tsx';
import { SaveRoutineButton } from '../workout/summary/SaveRoutineButton.tsx';
import { DetailScreen, Notice, PageTitle } from '../ui/index.ts';
import { ExercisePickerButton } from '../workout/ExercisePickerButton.tsx';
import { SetEditor } from '../workout/sets/SetEditor.tsx';
import { RecordsCard } from '../workout/summary/RecordsCard.tsx';
import { ShareWorkoutButton } from '../workout/summary/ShareWorkoutButton.tsx';
import { WorkoutTotals } from '../workout/WorkoutTotals.tsx';
import { DeleteSessionButton } from './DeleteSessionButton.tsx';
import { ExerciseLogCard } from './ExerciseLogCard.tsx';

/** `high` means that nothing was reduced. A walk and a past workout have it too. */
const INTENSITY_DESCRIPTIONS: Record<Intensity, string | undefined> = {
  high: undefined,
  moderate: 'A moderate-intensity session',
  low: 'A low-intensity session',
};

export function SessionScreen(workout: LoggedWorkout): ReactNode {
  const { session, setLogs } = workout;
  const { generateId } = useServices();
  const today = useToday();
  const catalog = useCatalog();
  const edits = useFinishedSessionEdits(session);
  const [editedSet, setEditedSet] = useState<SetLog | null>(null);
  const exerciseLogs = listExerciseLogs(session, setLogs, catalog);
  const hasSets = countSets(exerciseLogs).doneCount > 0;
  const usedCodes = new Set(session.exercises.map(({ code }) => code));
  return (
    <DetailScreen
      title="Workout"
      headerAction={!edits.isDraft && <DeleteSessionButton {...workout} />}
    >
      <PageTitle
        overline={formatSessionDate(session.date, today)}
        title={session.name}
        description={session.importId ? 'Imported' : INTENSITY_DESCRIPTIONS[session.intensity]}
        trailing={hasSets && <ShareWorkoutButton workout={workout} shape="circle" />}
      />
      {hasSets ? (
        <WorkoutTotals {...workout} />
      ) : (
        <Notice
          title="Log what you did"
          message="This workout joins your history with its first set."
        />
      )}
      {hasSets && <SessionNote session={session} />}
      <RecordsCard session={session} exerciseLogs={exerciseLogs} />
      {exerciseLogs.map((log) => (
        <ExerciseLogCard
          key={log.exercise.code}
          log={log}
          edits={edits}
          onEditSet={setEditedSet}
          onAddSet={() => setEditedSet(draftNextSet(session, log, generateId()))}
        />
      ))}
      {usedCodes.size < MAX_SESSION_EXERCISE_COUNT && (
        <ExercisePickerButton
          label="Add an exercise"
          exercises={catalog.exercises.filter(({ code }) => !usedCodes.has(code))}
          onSelect={edits.addExercise}
        />
      )}
      {hasSets && <SaveRoutineButton session={session} />}
      {editedSet && (
        <SetEditor
          workout={workout}
          set={editedSet}
          isNew={!setLogs.some((set) => set.id === editedSet.id)}
          onCommit={(_action, change) => edits.changeSet(change)}
          onClose={() => setEditedSet(null)}
        />
      )}
    </DetailScreen>
  );
}
