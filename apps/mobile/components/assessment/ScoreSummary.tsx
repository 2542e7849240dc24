import {
  describePercentile,
  EVIDENCE_GRADE_LABELS,
  formatTestValue,
  isRoughEstimate,
  type ScoredResult,
} from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/useProfile.ts';
import { colors, spacing } from '../../theme.ts';
import { Column, Pill, Row, Text } from '../ui/index.ts';
import { CameraVerifiedPill } from '../camera/CameraVerifiedPill.tsx';
import { ScoreRing } from './ScoreRing.tsx';

/** The score ring beside the raw value and the percentile sentence. */
export function ScoreSummary({ result }: { result: ScoredResult }): ReactNode {
  const { units } = useProfile();
  const { comparison, percentage, group } = describePercentile(result);
  return (
    <Row gap={spacing.lg}>
      <ScoreRing result={result} />
      <Column flex={1} gap={2}>
        <Text variant="headline">{formatTestValue(result.testCode, result.rawValue, units)}</Text>
        <Text color={colors.mutedText} style={styles.sentence}>
          {comparison} <Text variant="label">{percentage}</Text> of {group}
        </Text>
        <Row style={styles.pills}>
          {result.cameraVerified && <CameraVerifiedPill />}
          {isRoughEstimate(result.testCode, result.age) && (
            <Pill label={EVIDENCE_GRADE_LABELS.C} color={colors.amber} />
          )}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  sentence: { maxWidth: 170 },
  pills: { marginTop: spacing.xs },
});
