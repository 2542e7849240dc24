import {
  type AssessmentResult,
  computeWellnessEffect,
  describeWellnessDifference,
  formatWellnessAge,
  RESULT_COMPARISON_LABELS,
  type WellnessEffect,
  type WellnessEffectCause,
} from '@fettle/domain/assessment';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useAssessmentOverview } from '../../../hooks/assessment/useAssessmentOverview.ts';
import { useRecords } from '../../../hooks/useRecords.ts';
import { colors, spacing } from '../../../theme.ts';
import { Card, Icon, Pill, Row, Text } from '../../ui/index.ts';
import { Disclaimer } from '../Disclaimer.tsx';
import { openWellnessAge } from '../navigation.ts';
import { DIFFERENCE_COLORS, WellnessRequirement } from '../WellnessFigure.tsx';

const CAUSE_CAPTIONS: Partial<Record<WellnessEffectCause, string>> = {
  newDomain: 'Your estimate now includes this area.',
  differentTest:
    'Your last score in this area came from another test, so the two can’t be compared.',
};

function EffectPill({ before, after, cause }: WellnessEffect & { after: number }): ReactNode {
  if (before === null)
    return <Pill label="Your first estimate" icon="sparkles" color={colors.orange} />;
  if (cause === 'noise') return <Pill label={RESULT_COMPARISON_LABELS.unchanged} />;
  if (cause === 'differentTest') return <Pill label={RESULT_COMPARISON_LABELS.differentTest} />;

  const { direction, text } = describeWellnessDifference(after, before);
  if (cause !== 'realChange' || direction === 'same') return null;
  const icon = direction === 'younger' ? 'arrow-down' : 'arrow-up';
  return <Pill label={text} icon={icon} color={DIFFERENCE_COLORS[direction]} />;
}

function WellnessChange(effect: WellnessEffect & { after: number }): ReactNode {
  const afterText = formatWellnessAge(effect.after);
  const beforeText = formatWellnessAge(effect.before ?? effect.after);
  return (
    <Row justify="space-between" gap={spacing.xs} style={styles.wrapping}>
      <Row gap={6} style={styles.wrapping}>
        {effect.cause === 'realChange' && beforeText !== afterText && (
          <>
            <Text variant="headline" color={colors.mutedText}>
              {beforeText}
            </Text>
            <Icon name="arrow-forward" size={18} color={colors.mutedText} />
          </>
        )}
        <Text variant="headline">{afterText}</Text>
      </Row>
      <EffectPill {...effect} />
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
  const effect = useMemo(() => computeWellnessEffect(result, results), [result, results]);
  const { before, after, cause } = effect;
  const caption = CAUSE_CAPTIONS[cause];
  return (
    <Card gap={spacing.xs} onPress={openWellnessAge} style={styles.card}>
      <Text variant="overline">Wellness age</Text>
      {after === null ? <MissingEstimate /> : <WellnessChange {...effect} after={after} />}
      {before !== null && caption !== undefined && <Text variant="caption">{caption}</Text>}
      <Disclaimer />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  wrapping: { flexWrap: 'wrap', flexShrink: 1 },
});
