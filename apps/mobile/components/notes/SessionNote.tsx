import type { TrainingSession } from '@fettle/domain/training-records';
import type { ReactNode } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { NoteEditor } from './NoteEditor.tsx';

export function SessionNote({ session }: { session: TrainingSession }): ReactNode {
  const { store } = useUserSession();
  return (
    <NoteEditor
      title="Workout note"
      emptyLabel="Add a note on this workout"
      placeholder="How did it go?"
      note={session.note}
      onSave={(note) => store.saveRecord('trainingSessions', { ...session, note })}
    />
  );
}
