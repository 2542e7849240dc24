import { listDisplacedRoutines } from '@fettle/domain/routines';
import type { Routine, RoutineInput } from '@fettle/domain/training-records';
import type { ReactNode } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { createSave } from '../../storage/record-store.ts';
import { WorkoutEditor } from './WorkoutEditor.tsx';

const EMPTY_ROUTINE: RoutineInput = { name: '', exercises: [], weekdays: [] };

interface RoutineEditorProps {
  /** Without it, the editor creates a routine from `prefill`. */
  routine?: Routine;
  prefill?: RoutineInput;
}

export function RoutineEditor({ routine, prefill = EMPTY_ROUTINE }: RoutineEditorProps): ReactNode {
  const { store } = useUserSession();
  const { generateId } = useServices();

  function saveRoutine(values: RoutineInput): Promise<void> {
    const saved = { ...values, id: routine?.id ?? generateId() };
    const displaced = listDisplacedRoutines(store.getRecords('routines'), saved);
    return store.commitMutations([saved, ...displaced].map((item) => createSave('routines', item)));
  }

  return (
    <WorkoutEditor
      title={routine ? 'Edit routine' : 'New routine'}
      caption="It replaces the workout on those days. Choose none to start it whenever you like."
      initialValues={routine ?? prefill}
      isRoutine
      onSave={saveRoutine}
      removal={
        routine && {
          label: 'Delete routine',
          question: `Delete ${routine.name}?`,
          message: 'The workouts you’ve logged and your loads are kept.',
          onRemove: () => store.deleteRecord('routines', routine),
        }
      }
    />
  );
}
