import { sortByKey } from '@fettle/domain/common';
import { createDeletion } from '@fettle/domain/sync';
import {
  buildImportedWorkout,
  deriveUndeletedId,
  describeSkippedRow,
  type ExportedWorkout,
  type ExportFile,
  type GetIdentity,
  getWorkoutDate,
  identifyWorkouts,
  isNewWorkout,
  readExportFile,
  type RecordOptions,
  WorkoutExportError,
  type WorkoutImport,
} from '@fettle/domain/workout-import';
import { createSave, type Mutation, type RecordStore } from './record-store.ts';

const BATCH_MUTATION_COUNT = 200;
/** The share of `openExport` that reading the text takes. */
const READ_FRACTION = 0.8;

/** Receives a fraction from 0 to 1. The work continues when the promise resolves. */
export type ReportProgress = (fraction: number) => Promise<void>;

export interface OpenedExport {
  file: ExportFile;
  getIdentity: GetIdentity;
  /** The same for the same file, so that a resumed import continues its record. */
  importFields: Pick<WorkoutImport, 'id' | 'source' | 'firstDate' | 'lastDate'>;
}

async function runSteps<Result>(
  steps: Generator<number, Result>,
  reportProgress: ReportProgress,
): Promise<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    await reportProgress(step.value);
  }
}

/** Reads `text` and compares it with the stored workouts. It writes nothing. */
export async function openExport(
  store: RecordStore,
  text: string,
  reportProgress: ReportProgress,
): Promise<OpenedExport> {
  const file = await runSteps(readExportFile(text), (fraction) =>
    reportProgress(READ_FRACTION * fraction),
  );
  const first = file.workouts[0];
  const last = file.workouts.at(-1);
  if (!first || !last) {
    const [skippedRow] = file.skippedRows;
    const cause = skippedRow ? ` ${describeSkippedRow(skippedRow)}.` : '';
    throw new WorkoutExportError(`This file has no sets that Fettle can read.${cause}`);
  }

  const from = getWorkoutDate(first);
  const to = getWorkoutDate(last);
  const steps = identifyWorkouts(file.workouts, {
    sessions: await store.loadRecords('trainingSessions', { from, to }),
    deletedSessionIds: await store.loadDeletedIds('trainingSessions'),
    imports: store.getRecords('workoutImports'),
  });
  const getIdentity = await runSteps(steps, (fraction) =>
    reportProgress(READ_FRACTION + (1 - READ_FRACTION) * fraction),
  );
  const { source } = first;
  const deletedImportIds = await store.loadDeletedIds('workoutImports');
  const id = deriveUndeletedId(`${source} ${from} ${to}`, deletedImportIds);
  return { file, getIdentity, importFields: { id, source, firstDate: from, lastDate: to } };
}

/** Commits the mutations of each of `items` atomically, several items at a time. */
function commitItems<Item>(
  store: RecordStore,
  items: readonly Item[],
  listMutations: (item: Item) => Mutation[],
  reportProgress?: ReportProgress,
): Promise<void> {
  return store.runBulkWrite(async (commit) => {
    let batch: Mutation[] = [];
    for (const [index, item] of items.entries()) {
      const mutations = listMutations(item);
      if (batch.length + mutations.length > BATCH_MUTATION_COUNT) {
        await commit(batch);
        await reportProgress?.(index / items.length);
        batch = [];
      }
      batch.push(...mutations);
    }
    await commit(batch);
  });
}

/** Stores those of `workouts` that no earlier import has stored. */
export async function importWorkouts(
  store: RecordStore,
  { getIdentity, importFields }: OpenedExport,
  workouts: readonly ExportedWorkout[],
  options: RecordOptions,
  reportProgress: ReportProgress,
): Promise<void> {
  const newWorkouts = workouts.filter((workout) => isNewWorkout(getIdentity(workout)));
  if (newWorkouts.length === 0) return;

  const resumedWorkouts = workouts.filter(
    (workout) => getIdentity(workout).stored?.importId === importFields.id,
  );
  const newExercises = [...options.matches.values()].flatMap((match) => match.newExercise ?? []);
  const storedImport = store.getRecords('workoutImports').find(({ id }) => id === importFields.id);
  const storedDates = storedImport ? [storedImport.firstDate, storedImport.lastDate] : [];
  const dates = [...storedDates, ...newWorkouts.map(getWorkoutDate)].sort();
  const record = {
    ...importFields,
    firstDate: dates[0] ?? importFields.firstDate,
    lastDate: dates.at(-1) ?? importFields.lastDate,
    workoutCount: resumedWorkouts.length + newWorkouts.length,
    ownExerciseCodes: [
      ...new Set([...(storedImport?.ownExerciseCodes ?? []), ...newExercises.map(({ id }) => id)]),
    ],
  };

  function listWorkoutSaves(workout: ExportedWorkout): Mutation[] {
    const { session, setLogs } = buildImportedWorkout(workout, getIdentity(workout).id, options);
    const saves = [
      createSave('trainingSessions', session),
      ...setLogs.map((set) => createSave('setLogs', set)),
    ];
    if (workout !== newWorkouts.at(-1)) return saves;
    return [...saves, createSave('workoutImports', { ...record, isComplete: true })];
  }

  await store.saveRecord('workoutImports', { ...record, isComplete: false });
  await commitItems(store, newExercises, (exercise) => [createSave('ownExercises', exercise)]);
  await commitItems(store, newWorkouts, listWorkoutSaves, reportProgress);
}

/** Deletes the workouts of `record`, and archives the own exercises that only they used. */
export async function undoImport(
  store: RecordStore,
  record: WorkoutImport,
  reportProgress: ReportProgress,
): Promise<void> {
  const range = { from: record.firstDate, to: record.lastDate };
  const sessions = await store.loadRecords('trainingSessions', range);
  const importedSessions = sessions.filter(({ importId }) => importId === record.id);
  await store.saveRecord('workoutImports', { ...record, isComplete: false });
  await commitItems(
    store,
    sortByKey(importedSessions, ({ date }) => date),
    (session) => [createDeletion('trainingSessions', session)],
    reportProgress,
  );

  const ownWorkouts = [...store.getRecords('routines'), ...store.getRecords('workoutEdits')];
  const usedCodes = new Set([
    ...store.getTrainingHistory().keys(),
    ...ownWorkouts.flatMap(({ exercises }) => exercises.map(({ code }) => code)),
  ]);
  const unusedExercises = store
    .getRecords('ownExercises')
    .filter(({ id }) => record.ownExerciseCodes.includes(id) && !usedCodes.has(id));
  await commitItems(store, unusedExercises, (exercise) => [
    createSave('ownExercises', { ...exercise, isArchived: true }),
  ]);
  await store.deleteRecord('workoutImports', record);
}
