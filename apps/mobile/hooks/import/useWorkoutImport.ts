import {
  type ExportedWorkout,
  type RecordOptions,
  validateExportSize,
  WorkoutExportError,
  type WorkoutImport,
} from '@fettle/domain/workout-import';
import { useState } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import type { PickedFile } from '../../providers/services/file-picker.ts';
import { useToasts } from '../../providers/toast-context.ts';
import {
  importWorkouts,
  type OpenedExport,
  openExport,
  type ReportProgress,
  undoImport,
} from '../../storage/workout-import.ts';

type ImportStep =
  | { type: 'start'; error?: string }
  | { type: 'running'; label: string; fraction: number }
  | { type: 'preview'; opened: OpenedExport }
  | { type: 'result'; opened: OpenedExport; workouts: readonly ExportedWorkout[] };

interface WorkoutImportFlow {
  step: ImportStep;
  chooseFile: () => Promise<void>;
  runImport: (
    opened: OpenedExport,
    workouts: readonly ExportedWorkout[],
    options: RecordOptions,
  ) => Promise<void>;
  runUndo: (record: WorkoutImport) => Promise<void>;
  showStart: () => void;
}

async function readFileText(file: PickedFile): Promise<string> {
  validateExportSize(file.byteCount);
  try {
    return await file.readText();
  } catch (cause) {
    throw new WorkoutExportError(
      'This file can’t be read as text. Choose the CSV file that Strong or Hevy exported.',
      { cause },
    );
  }
}

export function useWorkoutImport(): WorkoutImportFlow {
  const { filePicker } = useServices();
  const { store } = useUserSession();
  const { showToast, showError } = useToasts();
  const [step, setStep] = useState<ImportStep>({ type: 'start' });

  /** Shows the progress of `task`, then the step that it returns. */
  async function runTask(
    label: string,
    task: (reportProgress: ReportProgress) => Promise<ImportStep>,
  ): Promise<void> {
    function reportProgress(fraction: number): Promise<void> {
      setStep({ type: 'running', label, fraction });
      // Unlike a resolved promise, a timer lets the screen render and handle touches.
      return new Promise((resolve) => setTimeout(resolve, 0));
    }

    await reportProgress(0);
    try {
      setStep(await task(reportProgress));
    } catch (error) {
      const isFileError = error instanceof WorkoutExportError;
      setStep({ type: 'start', error: isFileError ? error.message : undefined });
      if (!isFileError) showError(error);
    }
  }

  return {
    step,
    async chooseFile() {
      const file = await filePicker.pickFile();
      if (!file) return;
      await runTask('Reading your file', async (reportProgress) => {
        const opened = await openExport(store, await readFileText(file), reportProgress);
        return { type: 'preview', opened };
      });
    },
    runImport: (opened, workouts, options) =>
      runTask('Importing your workouts', async (reportProgress) => {
        await importWorkouts(store, opened, workouts, options, reportProgress);
        return { type: 'result', opened, workouts };
      }),
    runUndo: (record) =>
      runTask('Removing the workouts', async (reportProgress) => {
        await undoImport(store, record, reportProgress);
        showToast({ message: 'Import undone.' });
        return { type: 'start' };
      }),
    showStart: () => setStep({ type: 'start' }),
  };
}
