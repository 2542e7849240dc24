import type { Exercise } from '@fettle/domain/exercises';
import type { ReactNode } from 'react';
import { useExerciseSetting } from '../../hooks/workout/useExerciseSetting.ts';
import { NoteEditor } from './NoteEditor.tsx';

/** The note that the member sees in every workout with `exercise`. */
export function ExerciseNote({ exercise }: { exercise: Exercise }): ReactNode {
  const { setting, saveSetting } = useExerciseSetting(exercise);
  return (
    <NoteEditor
      title={exercise.name}
      emptyLabel="Add a note, such as a seat height"
      placeholder="You’ll see this each time you do the exercise."
      note={setting.note}
      maxLineCount={2}
      onSave={(note) => saveSetting({ note })}
    />
  );
}
