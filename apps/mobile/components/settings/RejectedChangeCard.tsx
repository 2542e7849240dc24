import { getFitnessTest } from '@fettle/domain/assessment';
import { formatDate } from '@fettle/domain/common';
import type { ExerciseCatalog } from '@fettle/domain/exercises';
import { type Change, COLLECTIONS, getRecordDate } from '@fettle/domain/sync';
import { type ReactNode, useState } from 'react';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import type { RejectedChange } from '../../storage/rejected-changes.ts';
import { spacing } from '../../theme.ts';
import { Button, Card, Column, ConfirmDialog, Row, Text } from '../ui/index.ts';

function describeChange(change: Change): string {
  if (change.type === 'profile') return 'Profile change';
  const { label } = COLLECTIONS[change.collection];
  if (change.type === 'delete') return `${label}, deleted`;
  const date = getRecordDate(change.collection, change.record);
  return date ? `${label}, ${formatDate(date, 'd MMMM')}` : label;
}

/** Returns the name of the food, workout, exercise or test that `change` saves, if any. */
function findRecordName(change: Change, catalog: ExerciseCatalog): string | undefined {
  if (change.type !== 'upsert') return undefined;
  const { record } = change;
  if ('exerciseCode' in record) return catalog.findExercise(record.exerciseCode)?.name;
  if ('testCode' in record) return getFitnessTest(record.testCode).name;
  return 'name' in record ? record.name : undefined;
}

export function RejectedChangeCard({ rejected }: { rejected: RejectedChange }): ReactNode {
  const { syncStore } = useUserSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const recordName = findRecordName(rejected.change, useCatalog());
  return (
    <Card>
      <Column gap={spacing.xs}>
        <Text variant="heading">{describeChange(rejected.change)}</Text>
        {recordName !== undefined && <Text>{recordName}</Text>}
        <Text variant="caption" selectable>
          Technical reason · {rejected.reason}
        </Text>
      </Column>
      <Row>
        <Button
          label="Discard"
          variant="outlined"
          size="small"
          flex={1}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          label="Try again"
          variant="secondary"
          size="small"
          flex={1}
          onPress={() => syncStore.retryRejectedChanges([rejected])}
        />
      </Row>
      {isConfirming && (
        <ConfirmDialog
          title="Discard this change?"
          message="This phone goes back to what is saved in your account."
          confirmLabel="Discard change"
          isDestructive
          onConfirm={() => syncStore.discardRejectedChange(rejected)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
