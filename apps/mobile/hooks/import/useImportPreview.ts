import type { UnitSystem } from '@fettle/domain/common';
import {
  type ChosenCodes,
  convertExportFile,
  type ExerciseMatch,
  type ExportedWorkout,
  findDumbbellExample,
  findUnitExample,
  isNewWorkout,
  matchExercises,
  type WeightExample,
  type WorkoutExport,
} from '@fettle/domain/workout-import';
import { useMemo, useState } from 'react';
import type { OpenedExport } from '../../storage/workout-import.ts';
import { useProfile } from '../useProfile.ts';
import { useCatalog } from '../workout/useCatalog.ts';

export interface Question<Answer> {
  /** `undefined` if the file needs no answer. */
  example: WeightExample | undefined;
  /** There is no default, because a wrong answer doubles or halves every load. */
  answer: Answer | null;
  setAnswer: (answer: Answer) => void;
}

export interface ImportPreview extends WorkoutExport {
  /** Those of `workouts` that no earlier import has stored. */
  newWorkouts: ExportedWorkout[];
  /** The number of `workouts` that the member deleted after an earlier import. */
  deletedCount: number;
  matches: ExerciseMatch[];
  chooseMatch: (match: ExerciseMatch, code: string | null) => void;
  unitQuestion: Question<UnitSystem>;
  dumbbellQuestion: Question<'each' | 'pair'>;
}

export function useImportPreview({ file, getIdentity }: OpenedExport): ImportPreview {
  const { units } = useProfile();
  const catalog = useCatalog();
  const [unitAnswer, setUnitAnswer] = useState<UnitSystem | null>(null);
  const [dumbbellAnswer, setDumbbellAnswer] = useState<'each' | 'pair' | null>(null);
  const [chosenCodes, setChosenCodes] = useState<ChosenCodes>(new Map());

  const unitSystem = unitAnswer ?? units;
  const unitExample = useMemo(() => findUnitExample(file), [file]);
  const converted = useMemo(() => {
    const { workouts, skippedRows } = convertExportFile(file, unitSystem);
    const newWorkouts = workouts.filter((workout) => isNewWorkout(getIdentity(workout)));
    const deletedCount = workouts.filter((workout) => getIdentity(workout).isDeleted).length;
    return { workouts, skippedRows, newWorkouts, deletedCount };
  }, [file, unitSystem, getIdentity]);
  const matches = useMemo(
    () => matchExercises(converted.newWorkouts, catalog, chosenCodes),
    [converted, catalog, chosenCodes],
  );
  return {
    ...converted,
    matches,
    chooseMatch: ({ key }, code) => setChosenCodes(new Map(chosenCodes).set(key, code)),
    unitQuestion: { example: unitExample, answer: unitAnswer, setAnswer: setUnitAnswer },
    dumbbellQuestion: {
      example: findDumbbellExample(matches),
      answer: dumbbellAnswer,
      setAnswer: setDumbbellAnswer,
    },
  };
}
