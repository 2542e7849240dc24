import { formatSet } from '@fettle/domain/loads';
import {
  describePersonalRecord,
  type ExerciseLog,
  findPersonalRecord,
} from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { useProfile } from '../../../hooks/useProfile.ts';
import { colors, spacing } from '../../../theme.ts';
import { Card, Column, HexagonBadge, Row, Text } from '../../ui/index.ts';

export function RecordsCard({ exerciseLogs }: { exerciseLogs: readonly ExerciseLog[] }): ReactNode {
  const { units } = useProfile();
  const records = exerciseLogs.flatMap((log) => findPersonalRecord(log) ?? []);
  if (records.length === 0) return null;
  return (
    <Card tint={colors.amber}>
      <Row gap={spacing.md} align="flex-start">
        <HexagonBadge icon="trophy" color={colors.amber} />
        <Column flex={1} gap={2}>
          <Text variant="overline" color={colors.amber}>
            {records.length === 1 ? 'Personal record' : `${records.length} personal records`}
          </Text>
          <Column gap={spacing.sm}>
            {records.map((record) => (
              <Column key={record.exercise.code} gap={1}>
                <Text variant="label">
                  {record.exercise.name}, {formatSet(record.exercise, record.set, units)}
                </Text>
                <Text variant="caption">{describePersonalRecord(record, units)}</Text>
              </Column>
            ))}
          </Column>
        </Column>
      </Row>
    </Card>
  );
}
