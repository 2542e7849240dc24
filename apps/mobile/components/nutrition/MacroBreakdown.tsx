import { formatNumber, getMassUnit } from '@fettle/domain/common';
import type { ProteinTarget, TargetCalculation } from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { ListCard, ListRow, SectionHeader, Text } from '../ui/index.ts';
import { MACRO_STYLES } from './display.ts';

const PROTEIN_BASIS_DESCRIPTIONS: Record<ProteinTarget['basis'], string> = {
  bodyWeight: 'of your weight',
  cappedWeight: 'of your weight, counted up to a BMI of 30',
  glp1: 'of your weight, kept between 80 and 120 g on GLP-1 medication',
};

/** The rule behind each macronutrient target. */
export function MacroBreakdown({ calculation }: { calculation: TargetCalculation }): ReactNode {
  const { protein, targets } = calculation;
  const massUnit = getMassUnit(useProfile().units);
  const proteinRate = formatNumber(protein.gramsPerKg * massUnit.metricFactor, 2);
  const macroDescriptions = {
    proteinG: `${proteinRate} g per ${massUnit.symbol} ${PROTEIN_BASIS_DESCRIPTIONS[protein.basis]}`,
    carbsG: 'What is left after protein and fat',
    fatG: '30% of your calories',
  };

  return (
    <>
      <SectionHeader title="Macros" />
      <ListCard>
        {MACRO_STYLES.map(({ field, label, color }) => (
          <ListRow
            key={field}
            title={label}
            description={macroDescriptions[field]}
            trailing={
              <Text variant="heading" color={color}>
                {formatNumber(targets[field])} g
              </Text>
            }
          />
        ))}
      </ListCard>
    </>
  );
}
