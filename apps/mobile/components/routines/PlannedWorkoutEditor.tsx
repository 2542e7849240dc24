import type { PlannedWorkout } from '@fettle/domain/planning';
import { buildWorkoutEdit, resolveVariants, revertWorkoutEdit } from '@fettle/domain/routines';
import { type ReactNode, useState } from 'react';
import { useRecords } from '../../hooks/useRecords.ts';
import { useLoadContext } from '../../hooks/workout/useLoadContext.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { WorkoutEditor } from './WorkoutEditor.tsx';

export function PlannedWorkoutEditor({ workout }: { workout: PlannedWorkout }): ReactNode {
  const { store } = useUserSession();
  const context = useLoadContext();
  const edits = useRecords('workoutEdits');
  const [initialWorkout] = useState(() => resolveVariants(workout, context));
  const { name, exercises, editId } = initialWorkout;
  const edit = edits.find(({ id }) => id === editId);
  return (
    <WorkoutEditor
      title="Edit workout"
      caption="Your changes stay, week after week. We keep adjusting the loads."
      initialValues={{ name, exercises, weekdays: [] }}
      isRoutine={false}
      onSave={(values) =>
        store.saveRecord('workoutEdits', buildWorkoutEdit(initialWorkout, values, edits))
      }
      removal={
        edit && {
          label: 'Undo my edits',
          question: 'Go back to the planned workout?',
          message: 'We’ll choose its exercises, sets and reps again. Your loads are kept.',
          onRemove: () => store.saveRecord('workoutEdits', revertWorkoutEdit(edit)),
        }
      }
    />
  );
}
