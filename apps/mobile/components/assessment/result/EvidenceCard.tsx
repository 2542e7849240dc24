import {
  EVIDENCE_GRADE_LABELS,
  type EvidenceGrade,
  findNormSource,
  type ScoredResult,
} from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { colors, spacing } from '../../../theme.ts';
import { Card, Column, Divider, IconCaption, Pill, Row, Text } from '../../ui/index.ts';

const GRADE_COLORS: Record<EvidenceGrade, string> = {
  A: colors.green,
  B: colors.blue,
  C: colors.amber,
};

/** The source of the norms, its population and its main limit. */
export function EvidenceCard({ result }: { result: ScoredResult }): ReactNode {
  const source = findNormSource(result.testCode, result.age);
  if (!source) return null;
  const { evidenceGrade } = source;
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="overline">How far to trust it</Text>
        <Pill label={EVIDENCE_GRADE_LABELS[evidenceGrade]} color={GRADE_COLORS[evidenceGrade]} />
      </Row>
      <Text>{source.caveat}</Text>
      <Divider />
      <Column gap={spacing.sm}>
        <Text variant="smallLabel">Source: {source.name}</Text>
        <IconCaption icon="people-outline" text={source.population} />
        <IconCaption icon="document-text-outline" text={source.citation} />
      </Column>
    </Card>
  );
}
