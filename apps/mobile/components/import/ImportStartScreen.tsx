import { sortByKey } from '@fettle/domain/common';
import type { WorkoutImport } from '@fettle/domain/workout-import';
import type { ReactNode } from 'react';
import { useRecords } from '../../hooks/useRecords.ts';
import { colors } from '../../theme.ts';
import {
  Button,
  DetailScreen,
  ListCard,
  Notice,
  NumberedSteps,
  PageTitle,
  SectionHeader,
} from '../ui/index.ts';
import { ImportRow } from './ImportRow.tsx';

const STEPS = [
  {
    title: 'Export your workouts',
    detail: 'Look for Export in the settings of Strong or Hevy, and save the file on this phone.',
  },
  { title: 'Choose the file', detail: 'It’s a CSV file, and is read on this phone.' },
  { title: 'Check the preview', detail: 'Nothing is added until you say so, and you can undo it.' },
];

interface ImportStartScreenProps {
  /** Why the last file was rejected. */
  error: string | undefined;
  onChooseFile: () => Promise<void>;
  onUndo: (record: WorkoutImport) => Promise<void>;
}

export function ImportStartScreen({
  error,
  onChooseFile,
  onUndo,
}: ImportStartScreenProps): ReactNode {
  const records = sortByKey(useRecords('workoutImports'), ({ updatedAt }) => updatedAt).reverse();
  return (
    <DetailScreen
      title="Import workouts"
      footer={<Button label="Choose a file" onPress={onChooseFile} />}
    >
      <PageTitle
        overline="From Strong or Hevy"
        title="Bring your history"
        description="Your records, charts and next loads start from what you’ve already lifted."
      />
      {error && <Notice tone="error" title="Nothing was imported" message={error} />}
      <NumberedSteps steps={STEPS} color={colors.orange} />
      {records.length > 0 && (
        <>
          <SectionHeader title="Your imports" />
          <ListCard>
            {records.map((record) => (
              <ImportRow key={record.id} record={record} onUndo={onUndo} />
            ))}
          </ListCard>
        </>
      )}
    </DetailScreen>
  );
}
