import { formatCount, formatNumber, sumValues } from '@fettle/domain/common';
import {
  type ExportedWorkout,
  formatImportPeriod,
  IMPORT_SOURCE_LABELS,
  type RecordOptions,
} from '@fettle/domain/workout-import';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type ImportPreview, useImportPreview } from '../../hooks/import/useImportPreview.ts';
import type { OpenedExport } from '../../storage/workout-import.ts';
import { spacing } from '../../theme.ts';
import { Button, Card, DetailScreen, MetricTile, Notice, PageTitle } from '../ui/index.ts';
import { ImportDetails } from './ImportDetails.tsx';
import { ImportQuestions } from './ImportQuestions.tsx';

function ImportCounts({
  preview: { newWorkouts, matches },
}: {
  preview: ImportPreview;
}): ReactNode {
  return (
    <Card gap={spacing.sm} style={styles.counts}>
      <MetricTile label="Workouts" value={formatNumber(newWorkouts.length)} />
      <MetricTile
        label="Sets"
        value={formatNumber(sumValues(matches, ({ sets }) => sets.length))}
      />
      <MetricTile label="Exercises" value={formatNumber(matches.length)} />
    </Card>
  );
}

interface ImportPreviewScreenProps {
  opened: OpenedExport;
  onImport: (workouts: readonly ExportedWorkout[], options: RecordOptions) => Promise<void>;
  onBack: () => void;
}

export function ImportPreviewScreen({
  opened,
  onImport,
  onBack,
}: ImportPreviewScreenProps): ReactNode {
  const preview = useImportPreview(opened);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { workouts, newWorkouts, deletedCount, matches, unitQuestion, dumbbellQuestion } = preview;
  const { importFields } = opened;
  const storedCount = workouts.length - newWorkouts.length - deletedCount;
  const hasNewWorkouts = newWorkouts.length > 0;

  async function submitImport(): Promise<void> {
    setIsSubmitted(true);
    if ([unitQuestion, dumbbellQuestion].some(({ example, answer }) => example && !answer)) return;
    await onImport(workouts, {
      importId: importFields.id,
      matches: new Map(matches.map((match) => [match.key, match])),
      isPairWeight: dumbbellQuestion.answer === 'pair',
    });
  }

  return (
    <DetailScreen
      title="Import workouts"
      onBack={onBack}
      footer={
        hasNewWorkouts ? (
          <Button
            label={`Import ${formatCount(newWorkouts.length, 'workout')}`}
            onPress={submitImport}
          />
        ) : (
          <Button label="Try another file" variant="secondary" onPress={onBack} />
        )
      }
    >
      <PageTitle
        overline={`From ${IMPORT_SOURCE_LABELS[importFields.source]} · ${formatImportPeriod(importFields)}`}
        title={hasNewWorkouts ? 'Ready to import' : 'Nothing to add'}
      />
      {hasNewWorkouts && <ImportCounts preview={preview} />}
      {hasNewWorkouts && <ImportQuestions preview={preview} isSubmitted={isSubmitted} />}
      {storedCount > 0 && (
        <Notice
          message={`Your history already has ${formatCount(storedCount, 'workout')} from this file.`}
        />
      )}
      {deletedCount > 0 && (
        <Notice
          message={`We’re leaving out ${formatCount(deletedCount, 'workout')} that you deleted. To start afresh, undo the earlier import first.`}
        />
      )}
      <ImportDetails preview={preview} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
});
