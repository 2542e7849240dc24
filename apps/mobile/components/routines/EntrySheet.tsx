import { prescribeChosenExercise } from '@fettle/domain/loads';
import {
  buildChosenLoad,
  listEntryOptions,
  removeEntry,
  swapEntry,
  updateEntry,
} from '@fettle/domain/routines';
import { findExerciseRestriction, isExerciseExcluded } from '@fettle/domain/screening';
import {
  isSameSuperset,
  type PlannedExercise,
  setSupersetLink,
} from '@fettle/domain/training-records';
import { type ExerciseTargets, sortAlternativesFirst } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { useLoadContext } from '../../hooks/workout/useLoadContext.ts';
import { useServices } from '../../providers/services-context.ts';
import { DislikeSwitch } from '../exercises/DislikeSwitch.tsx';
import { Button, ListCard, Row, SwitchRow } from '../ui/index.ts';
import { ExercisePickerButton } from '../workout/ExercisePickerButton.tsx';
import { TargetsSheet } from '../workout/TargetsSheet.tsx';

interface EntrySheetProps {
  entries: readonly PlannedExercise[];
  entry: PlannedExercise;
  onChange: (entries: PlannedExercise[]) => void;
  onClose: () => void;
}

export function EntrySheet({ entries, entry, onChange, onClose }: EntrySheetProps): ReactNode {
  const { clock } = useServices();
  const context = useLoadContext();
  const { catalog, member } = context;
  const { code } = entry;
  const exercise = catalog.getExercise(code);
  const index = entries.indexOf(entry);
  const nextEntry = entries[index + 1];
  const restriction = findExerciseRestriction(member.limits, exercise);

  function changeTargets(targets: ExerciseTargets, kg?: number): void {
    const at = clock.getCurrentTime().toISOString();
    const chosenLoad =
      kg === undefined
        ? entry.chosenLoad
        : buildChosenLoad(exercise, { kg, reps: targets.targetReps }, at, context);
    onChange(updateEntry(entries, code, { ...targets, chosenLoad }));
  }

  function closeWithEntries(changed: PlannedExercise[]): void {
    onChange(changed);
    onClose();
  }

  return (
    <TargetsSheet
      prescription={prescribeChosenExercise(entry, 'high', context)}
      isLoadEditable
      onChange={changeTargets}
      onClose={onClose}
    >
      <Row>
        <ExercisePickerButton
          label="Swap"
          icon="swap-horizontal"
          flex={1}
          sheetTitle={`Swap ${exercise.pluralName}`}
          exercises={sortAlternativesFirst(
            listEntryOptions(entries, context),
            exercise,
            member,
            catalog,
          )}
          onSelect={(replacement) =>
            closeWithEntries(swapEntry(entries, code, replacement, context))
          }
        />
        <Button
          label="Remove"
          icon="trash-outline"
          variant="outlined"
          size="medium"
          flex={1}
          onPress={() => closeWithEntries(removeEntry(entries, code))}
        />
      </Row>
      {nextEntry && (
        <ListCard>
          <SwitchRow
            title="Superset with the next"
            description={`Alternate with ${catalog.getExercise(nextEntry.code).pluralName}, and rest after each round.`}
            value={isSameSuperset(entry, nextEntry)}
            onChange={(isLinked) => onChange(setSupersetLink(entries, index, isLinked))}
          />
        </ListCard>
      )}
      {restriction !== null && !isExerciseExcluded(member.limits, exercise) && (
        <ListCard>
          <SwitchRow
            title="Keep it anyway"
            description={restriction}
            value={entry.acceptedRestriction === restriction}
            onChange={(isKept) =>
              onChange(
                updateEntry(entries, code, { acceptedRestriction: isKept ? restriction : null }),
              )
            }
          />
        </ListCard>
      )}
      {!entry.isChosen && <DislikeSwitch code={code} />}
    </TargetsSheet>
  );
}
