import { formatSet, type TrainingSession } from '@fettle/domain/training-records';
import {
  describePersonalRecord,
  type ExerciseLog,
  findPersonalRecord,
} from '@fettle/domain/workout';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useTrainingHistory } from '../../../hooks/workout/useTrainingHistory.ts';
import { colors, spacing } from '../../../theme.ts';
import { Button, Card, Column, HexagonBadge, Row, Text } from '../../ui/index.ts';

const COLLAPSED_RECORD_COUNT = 3;

interface RecordsCardProps {
  session: TrainingSession;
  exerciseLogs: readonly ExerciseLog[];
}

export function RecordsCard({ session, exerciseLogs }: RecordsCardProps): ReactNode {
  const { units } = useProfile();
  const history = useTrainingHistory();
  const records = exerciseLogs.flatMap((log) => findPersonalRecord(log, session, history) ?? []);
  const [isExpanded, setIsExpanded] = useState(false);
  if (records.length === 0) return null;

  const visibleRecords = isExpanded ? records : records.slice(0, COLLAPSED_RECORD_COUNT);
  return (
    <Card tint={colors.amber}>
      <Row gap={spacing.md} align="flex-start">
        <HexagonBadge icon="trophy" color={colors.amber} />
        <Column flex={1} gap={2}>
          <Text variant="overline" color={colors.amber}>
            {records.length === 1 ? 'Personal record' : `${records.length} personal records`}
          </Text>
          <Column gap={spacing.sm}>
            {visibleRecords.map((record) => (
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
      {visibleRecords.length < records.length && (
        <Button
          label="Show all records"
          variant="text"
          size="small"
          style={styles.expandButton}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  expandButton: { marginVertical: -spacing.sm },
});
