import type { ReactNode } from 'react';
import { useWorkoutImport } from '../../hooks/import/useWorkoutImport.ts';
import { ImportPreviewScreen } from './ImportPreviewScreen.tsx';
import { ImportProgressScreen } from './ImportProgressScreen.tsx';
import { ImportResultScreen } from './ImportResultScreen.tsx';
import { ImportStartScreen } from './ImportStartScreen.tsx';

export function ImportScreen(): ReactNode {
  const { step, chooseFile, runImport, runUndo, showStart } = useWorkoutImport();
  switch (step.type) {
    case 'start':
      return <ImportStartScreen error={step.error} onChooseFile={chooseFile} onUndo={runUndo} />;
    case 'running':
      return <ImportProgressScreen label={step.label} fraction={step.fraction} />;
    case 'preview':
      return (
        <ImportPreviewScreen
          opened={step.opened}
          onImport={(workouts, options) => runImport(step.opened, workouts, options)}
          onBack={showStart}
        />
      );
    case 'result':
      return <ImportResultScreen opened={step.opened} workouts={step.workouts} onUndo={runUndo} />;
  }
}
