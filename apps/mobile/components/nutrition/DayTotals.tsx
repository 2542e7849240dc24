import { formatNumber } from '@fettle/domain/common';
import type { MealPlan, Nutrients } from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.ts';
import { Column, ProgressBar, ProgressRing, Row, Text } from '../ui/index.ts';
import { formatKcal, MACRO_STYLES } from './display.ts';

interface MacroBarProps {
  label: string;
  color: string;
  eatenGrams: number;
  targetGrams: number;
}

function MacroBar({ label, color, eatenGrams, targetGrams }: MacroBarProps): ReactNode {
  const eatenText = formatNumber(eatenGrams);
  const targetText = `${formatNumber(targetGrams)} g`;
  return (
    <Column accessible role="img" aria-label={`${label}: ${eatenText} of ${targetText}`} gap={5}>
      <Row justify="space-between" gap={0} style={styles.macroHeading}>
        <Text variant="smallLabel">{label}</Text>
        <Text variant="caption" align="right">
          <Text variant="smallLabel">{eatenText}</Text> / {targetText}
        </Text>
      </Row>
      <ProgressBar fraction={eatenGrams / targetGrams} color={color} height={8} />
    </Column>
  );
}

/** The calorie ring and the macronutrient bars. */
export function DayTotals({ plan, eaten }: { plan: MealPlan; eaten: Nutrients }): ReactNode {
  const eatenText = formatNumber(eaten.kcal);
  const targetText = `of ${formatKcal(plan.kcalTarget)}`;
  return (
    <Row gap={spacing.gutter} style={styles.totals}>
      <View accessible role="img" aria-label={`${eatenText} ${targetText} eaten`}>
        <ProgressRing fraction={eaten.kcal / plan.kcalTarget} size={132}>
          <Text variant="title" maxFontSizeMultiplier={1.1} style={styles.kcal}>
            {eatenText}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.1}>
            {targetText}
          </Text>
        </ProgressRing>
      </View>
      <Column flex={1} gap={spacing.md}>
        {MACRO_STYLES.map(({ field, ...style }) => (
          <MacroBar key={field} {...style} eatenGrams={eaten[field]} targetGrams={plan[field]} />
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  kcal: { fontSize: 30 },
  macroHeading: { flexWrap: 'wrap', columnGap: spacing.xs },
});
