import {
  describeMeasurements,
  describePercentile,
  EVIDENCE_GRADE_LABELS,
  formatResultValue,
  isRoughEstimate,
  type ScoredResult,
} from '@fettle/domain/assessment';
import { preventUnitBreaks } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/useProfile.ts';
import { colors, spacing } from '../../theme.ts';
import { Column, Pill, Row, Text } from '../ui/index.ts';
import { CameraVerifiedPill } from '../camera/CameraVerifiedPill.tsx';
import { ScoreRing } from './ScoreRing.tsx';

interface ScoreSummaryProps {
  result: ScoredResult;
  /** Omits the measurements, which can include a weight or a waist. */
  isOnShareCard?: boolean;
}

/** The score ring beside the raw value and the percentile sentence. */
export function ScoreSummary({ result, isOnShareCard }: ScoreSummaryProps): ReactNode {
  const { units } = useProfile();
  const { comparison, percentage, group } = describePercentile(result);
  const measurements = isOnShareCard ? null : describeMeasurements(result, units);
  return (
    <Row gap={spacing.lg}>
      <ScoreRing result={result} />
      <Column flex={1} gap={2}>
        <Text variant="headline">{formatResultValue(result, units)}</Text>
        {measurements !== null && (
          <Text variant="smallLabel">{preventUnitBreaks(measurements)}</Text>
        )}
        <Text color={colors.mutedText} style={styles.sentence}>
          {comparison} <Text variant="label">{percentage}</Text> of {group}
        </Text>
        <Row style={styles.pills}>
          {result.cameraVerified && <CameraVerifiedPill />}
          {result.isFromScan && <Pill label="From a body scan" icon="scan" color={colors.teal} />}
          {isRoughEstimate(result.testCode, result.age) && (
            <Pill label={EVIDENCE_GRADE_LABELS.C} color={colors.amber} />
          )}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  sentence: { maxWidth: 186 },
  pills: { marginTop: spacing.xs },
});
