import { describeWorkoutSize } from '@fettle/domain/planning';
import { listEntryOptions, moveEntry } from '@fettle/domain/routines';
import { MAX_PLANNED_EXERCISE_COUNT, type PlannedExercise } from '@fettle/domain/training-records';
import { planChosenExercise } from '@fettle/domain/workout';
import { type ReactNode, useState } from 'react';
import { useLoadContext } from '../../hooks/workout/useLoadContext.ts';
import { useFieldContext, useFieldError } from '../form/index.ts';
import { FieldFrame, IconButton, ListCard, ListRow, Row, SectionHeader } from '../ui/index.ts';
import { ExercisePickerButton } from '../workout/ExercisePickerButton.tsx';
import { EntryRow } from './EntryRow.tsx';
import { EntrySheet } from './EntrySheet.tsx';

/** The exercises of a workout, which can be added, edited and reordered. */
export function EntriesField(): ReactNode {
  const field = useFieldContext<PlannedExercise[]>();
  const error = useFieldError();
  const context = useLoadContext();
  const [editedCode, setEditedCode] = useState<string | null>(null);
  const [isReordering, setIsReordering] = useState(false);
  const entries = field.state.value;
  const editedEntry = entries.find(({ code }) => code === editedCode);
  const isFull = entries.length >= MAX_PLANNED_EXERCISE_COUNT;
  const size = describeWorkoutSize({ name: '', exercises: entries }, context.catalog);
  const reorderAction = {
    label: isReordering ? 'Done' : 'Reorder',
    onPress: () => setIsReordering(!isReordering),
  };

  function renderMoveButtons(code: string, index: number): ReactNode {
    const { name } = context.catalog.getExercise(code);
    return (
      <Row gap={0}>
        <IconButton
          icon="arrow-up"
          label={`Move ${name} up`}
          isDisabled={index === 0}
          onPress={() => field.handleChange(moveEntry(entries, index, index - 1))}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${name} down`}
          isDisabled={index === entries.length - 1}
          onPress={() => field.handleChange(moveEntry(entries, index, index + 1))}
        />
      </Row>
    );
  }

  return (
    <>
      <SectionHeader title="Exercises" action={entries.length > 1 ? reorderAction : undefined} />
      <FieldFrame
        label="Exercises"
        isLabelHidden
        hint={entries.length > 0 ? size : undefined}
        error={error}
      >
        <ListCard>
          {entries.map((entry, index) => (
            <EntryRow
              key={entry.code}
              entry={entry}
              controls={isReordering ? renderMoveButtons(entry.code, index) : undefined}
              onEdit={() => setEditedCode(entry.code)}
            />
          ))}
          {entries.length === 0 && (
            <ListRow
              title="No exercises yet"
              description="Pick from the library, or create your own."
            />
          )}
        </ListCard>
      </FieldFrame>
      <ExercisePickerButton
        label={isFull ? `${MAX_PLANNED_EXERCISE_COUNT} exercises is the limit` : 'Add an exercise'}
        isDisabled={isFull}
        exercises={listEntryOptions(entries, context)}
        onSelect={(exercise) =>
          field.handleChange([...entries, planChosenExercise(exercise, context)])
        }
      />
      {editedEntry && (
        <EntrySheet
          entries={entries}
          entry={editedEntry}
          onChange={field.handleChange}
          onClose={() => setEditedCode(null)}
        />
      )}
    </>
  );
}
