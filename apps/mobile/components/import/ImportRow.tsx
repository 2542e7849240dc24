import { formatCount } from '@fettle/domain/common';
import {
  formatImportPeriod,
  IMPORT_SOURCE_LABELS,
  type WorkoutImport,
} from '@fettle/domain/workout-import';
import { type ReactNode, useState } from 'react';
import { Button, ConfirmDialog, ListRow } from '../ui/index.ts';

interface ImportRowProps {
  record: WorkoutImport;
  onUndo: (record: WorkoutImport) => Promise<void>;
}

export function ImportRow({ record, onUndo }: ImportRowProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const title = `${formatCount(record.workoutCount, 'workout')} from ${IMPORT_SOURCE_LABELS[record.source]}`;
  return (
    <>
      <ListRow
        title={title}
        description={
          record.isComplete
            ? formatImportPeriod(record)
            : 'Only some are here. Choose the same file to finish.'
        }
        trailing={
          <Button
            label="Undo"
            aria-label={`Undo the import of ${title}`}
            variant="secondary"
            size="small"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title="Undo this import?"
          message={`This removes ${title}, with any changes you’ve made to them. You can import the file again.`}
          confirmLabel="Undo import"
          isDestructive
          onConfirm={() => onUndo(record)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
