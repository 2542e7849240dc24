import { formatCount } from '@fettle/domain/common';
import { MUSCLE_LABELS } from '@fettle/domain/exercises';
import { type ExerciseMatch, filterCompatibleExercises } from '@fettle/domain/workout-import';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { ExerciseList } from '../exercises/ExerciseList.tsx';
import { Poster } from '../media/Poster.tsx';
import { Button, ListRow, Sheet } from '../ui/index.ts';
import { ListSheet } from './ListSheet.tsx';

interface MatchesSheetProps {
  title: string;
  matches: readonly ExerciseMatch[];
  /** `code` is `null` for an own exercise. */
  onChoose: (match: ExerciseMatch, code: string | null) => void;
  onClose: () => void;
}

export function MatchesSheet({ title, matches, onChoose, onClose }: MatchesSheetProps): ReactNode {
  const catalog = useCatalog();
  const [editedMatch, setEditedMatch] = useState<ExerciseMatch | null>(null);

  function chooseCode(match: ExerciseMatch, code: string | null): void {
    onChoose(match, code);
    setEditedMatch(null);
  }

  function renderMatch(match: ExerciseMatch): ReactElement {
    const { name, exercise, newExercise, sets } = match;
    const destination = newExercise ? MUSCLE_LABELS[exercise.muscles[0]] : exercise.name;
    return (
      <ListRow
        title={name}
        description={`${destination} · ${formatCount(sets.length, 'set')}`}
        leading={<Poster clipCode={exercise.code} size={44} />}
        onPress={() => setEditedMatch(match)}
      />
    );
  }

  return (
    <ListSheet
      title={title}
      hint="Tap one to match it to another exercise."
      items={matches}
      renderItem={renderMatch}
      onClose={onClose}
    >
      {editedMatch && (
        <Sheet
          title={editedMatch.name}
          onClose={() => setEditedMatch(null)}
          isScrollable={false}
          footer={
            <Button
              label="Keep as my own exercise"
              variant="secondary"
              onPress={() => chooseCode(editedMatch, null)}
            />
          }
        >
          <ExerciseList
            exercises={filterCompatibleExercises(catalog.exercises, editedMatch)}
            onSelect={({ code }) => chooseCode(editedMatch, code)}
          />
        </Sheet>
      )}
    </ListSheet>
  );
}
