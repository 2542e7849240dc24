import { type AssessmentResult, formatTestName } from '@fettle/domain/assessment';
import { formatRelativeDate } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useClock.ts';
import { Row, Text } from '../ui/index.ts';

/** The test's name and the day of `result`. */
export function ResultHeading({ result }: { result: AssessmentResult }): ReactNode {
  const today = useToday();
  return (
    <Row justify="space-between" align="flex-start">
      <Text variant="smallLabel">{formatTestName(result.testCode, result.variant)}</Text>
      <Text variant="caption" style={styles.date}>
        {formatRelativeDate(result.takenOn, today)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  date: { flexShrink: 0 },
});
