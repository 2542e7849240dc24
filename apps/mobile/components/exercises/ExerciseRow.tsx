import { formatEquipment } from '@fettle/domain/exercise-search';
import { type Exercise, MUSCLE_LABELS } from '@fettle/domain/exercises';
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
      description={`${MUSCLE_LABELS[exercise.muscles[0]]} · ${formatEquipment(exercise)}`}
      leading={<Poster clipCode={exercise.code} size={56} />}
      trailing={trailing}
      onPress={() => onSelect(exercise)}
    />
  );
}
