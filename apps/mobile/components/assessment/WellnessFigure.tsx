import {
  describeWellnessComparison,
  MIN_WELLNESS_DOMAIN_COUNT,
  splitWellnessAge,
  type WellnessDifference,
  type WellnessProgress,
} from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAssessmentOverview } from '../../hooks/assessment/useAssessmentOverview.ts';
import { useAge } from '../../hooks/useProfile.ts';
import { colors, spacing, textStyles } from '../../theme.ts';
import { Column, ProgressBar, Text } from '../ui/index.ts';

export const DIFFERENCE_COLORS: Record<WellnessDifference['direction'], string> = {
  younger: colors.green,
  older: colors.amber,
  same: colors.mutedText,
};

interface WellnessFigureProps {
  wellnessAge: number;
  /** Replaces the comparison with the member's age. */
  progress?: WellnessProgress;
  /** Centres the figure and words it in the first person. */
  isOnShareCard?: boolean;
}

/** The wellness age and its difference from the user's age. */
export function WellnessFigure({
  wellnessAge,
  progress,
  isOnShareCard,
}: WellnessFigureProps): ReactNode {
  const align = isOnShareCard ? 'center' : 'left';
  const { figure, suffix } = splitWellnessAge(wellnessAge);
  const age = useAge();
  const { direction, text, detail } =
    progress ?? describeWellnessComparison(wellnessAge, age, isOnShareCard ? 'my age' : 'your age');
  return (
    <Column>
      <Text variant="display" align={align}>
        {figure}
        {suffix !== '' && (
          <Text variant="label" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </Text>
      <Text variant="label" color={DIFFERENCE_COLORS[direction]} align={align}>
        {text}
      </Text>
      <Text color={colors.mutedText} align={align}>
        {detail}
      </Text>
    </Column>
  );
}

/** Replaces the wellness age while too few domains have a score. */
export function WellnessRequirement({ scoredCount }: { scoredCount: number }): ReactNode {
  const { scorableCount } = useAssessmentOverview();
  return (
    <Column gap={spacing.sm}>
      <Text variant="heading">Complete {MIN_WELLNESS_DOMAIN_COUNT} areas to see your estimate</Text>
      <ProgressBar fraction={scoredCount / MIN_WELLNESS_DOMAIN_COUNT} />
      <Text variant="caption">
        {scoredCount} of {MIN_WELLNESS_DOMAIN_COUNT} scored
        {scorableCount < MIN_WELLNESS_DOMAIN_COUNT &&
          `. Your health answers allow ${scorableCount} for now.`}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // On a phone, the line height of nested text can apply to the whole line and clip the figure.
  suffix: { lineHeight: textStyles.display.lineHeight },
});
