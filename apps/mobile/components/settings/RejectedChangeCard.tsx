import { formatDate } from '@fettle/domain/common';
import { type Change, type CollectionName, getRecordDate } from '@fettle/domain/sync';
import { type ReactNode, useState } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import type { RejectedChange } from '../../storage/replica.ts';
import { Button, Card, Column, ConfirmDialog, Row, Text } from '../ui/index.ts';

const RECORD_LABELS: Record<CollectionName, string> = {
  assessmentResults: 'Test result',
  bodyScans: 'Body scan',
  calibrations: 'Strength calibration',
  exerciseSettings: 'Exercise setting',
  plans: 'Training plan',
  trainingSessions: 'Workout',
  setLogs: 'Logged set',
  nutritionPlans: 'Meal plan',
  foodLogs: 'Food entry',
};

function describeChange(change: Change): string {
  if (change.type === 'profile') return 'Profile change';
  const label = RECORD_LABELS[change.collection];
  if (change.type === 'delete') return `${label}, deleted`;
  const date = getRecordDate(change.record);
  return date ? `${label}, ${formatDate(date, 'd MMMM')}` : label;
}

export function RejectedChangeCard({ rejected }: { rejected: RejectedChange }): ReactNode {
  const { syncStore } = useUserSession();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card>
      <Column gap={2}>
        <Text variant="label">{describeChange(rejected.change)}</Text>
        <Text variant="caption">
          It is on this phone only. The server refused it ({rejected.reason}).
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
          onPress={() => syncStore.retryRejectedChange(rejected)}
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
