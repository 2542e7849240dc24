import {
  type AssessmentResult,
  computeWellnessEffect,
  describeWellnessDifference,
  formatWellnessAge,
} from '@fettle/domain/assessment';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useAssessmentOverview } from '../../../hooks/assessment/useAssessmentOverview.ts';
import { useRecords } from '../../../hooks/useRecords.ts';
import { colors, spacing } from '../../../theme.ts';
import { Card, Icon, IconCaption, Pill, Row, Text } from '../../ui/index.ts';
import { Disclaimer } from '../Disclaimer.tsx';
import { openWellnessAge } from '../navigation.ts';
import { DIFFERENCE_COLORS, WellnessRequirement } from '../WellnessFigure.tsx';

interface WellnessChangeProps {
  before: number | null;
  after: number;
}

function ChangePill({ before, after }: WellnessChangeProps): ReactNode {
  if (before === null)
    return <Pill label="Your first estimate" icon="sparkles" color={colors.orange} />;
  const { direction, text } = describeWellnessDifference(after, before);
  if (direction === 'same') return <Pill label="No change" />;
  const icon = direction === 'younger' ? 'arrow-down' : 'arrow-up';
  return <Pill label={text} icon={icon} color={DIFFERENCE_COLORS[direction]} />;
}

function WellnessChange({ before, after }: WellnessChangeProps): ReactNode {
  const afterText = formatWellnessAge(after);
  const beforeText = formatWellnessAge(before ?? after);
  return (
    <Row justify="space-between" gap={spacing.xs} style={styles.wrapping}>
      <Row gap={6} style={styles.wrapping}>
        {beforeText !== afterText && (
          <>
            <Text variant="headline" color={colors.mutedText}>
              {beforeText}
            </Text>
            <Icon name="arrow-forward" size={18} color={colors.mutedText} />
          </>
        )}
        <Text variant="headline">{afterText}</Text>
      </Row>
      <ChangePill before={before} after={after} />
    </Row>
  );
}

function MissingEstimate(): ReactNode {
  const { wellnessAge, domainScores } = useAssessmentOverview();
  if (wellnessAge === null) return <WellnessRequirement scoredCount={domainScores.length} />;
  return <Text>You had no estimate yet. Today it’s {formatWellnessAge(wellnessAge)}.</Text>;
}

export function WellnessEffectCard({ result }: { result: AssessmentResult }): ReactNode {
  const results = useRecords('assessmentResults');
  const { before, after, isNewDomain } = useMemo(
    () => computeWellnessEffect(result, results),
    [result, results],
  );
  return (
    <Card gap={spacing.xs} onPress={openWellnessAge} style={styles.card}>
      <Text variant="overline">Wellness age</Text>
      {after === null ? <MissingEstimate /> : <WellnessChange before={before} after={after} />}
      {before !== null && isNewDomain && (
        <IconCaption icon="add-circle-outline" text="Your estimate now includes this area." />
      )}
      <Disclaimer />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  wrapping: { flexWrap: 'wrap', flexShrink: 1 },
});
