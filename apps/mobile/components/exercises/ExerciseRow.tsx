import { formatExerciseSubtitle } from '@fettle/domain/exercise-search';
import type { Exercise } from '@fettle/domain/exercises';
import type { ReactNode } from 'react';
import { Poster } from '../media/Poster.tsx';
import { ListRow } from '../ui/index.ts';

interface ExerciseRowProps {
  exercise: Exercise;
  trailing?: ReactNode;
  onSelect: (exercise: Exercise) => unknown;
}

export function ExerciseRow({ exercise, trailing, onSelect }: ExerciseRowProps): ReactNode {
  return (
    <ListRow
      title={exercise.name}
      description={formatExerciseSubtitle(exercise)}
      leading={<Poster clipCode={exercise.code} size={60} />}
      trailing={trailing}
      onPress={() => onSelect(exercise)}
    />
  );
}
