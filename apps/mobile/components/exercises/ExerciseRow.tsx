import { formatExerciseSubtitle } from '@fettle/domain/exercise-search';
import type { Exercise } from '@fettle/domain/exercises';
import { findExerciseRestriction } from '@fettle/domain/screening';
import type { ReactNode } from 'react';
import { useMember } from '../../hooks/workout/useMember.ts';
import { colors } from '../../theme.ts';
import { Poster } from '../media/Poster.tsx';
import { Icon, ListRow, Pill } from '../ui/index.ts';

interface ExerciseRowProps {
  exercise: Exercise;
  trailing?: ReactNode;
  onSelect: (exercise: Exercise) => unknown;
}

/** Marks an exercise that the member's health answers leave out of plans. */
export function ExerciseRow({ exercise, trailing, onSelect }: ExerciseRowProps): ReactNode {
  const restriction = findExerciseRestriction(useMember().limits, exercise);
  const warningIcon = restriction !== null && (
    <Icon name="warning" size={18} color={colors.amber} />
  );
  return (
    <ListRow
      title={exercise.name}
      description={restriction ?? formatExerciseSubtitle(exercise)}
      leading={<Poster clipCode={exercise.code} size={60} />}
      trailing={trailing ?? (exercise.isArchived ? <Pill label="Archived" /> : warningIcon)}
      onPress={() => onSelect(exercise)}
    />
  );
}
