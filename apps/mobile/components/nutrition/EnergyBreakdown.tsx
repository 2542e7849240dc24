import { formatBodyWeight } from '@fettle/domain/body-weight';
import { formatCount, formatNumber, formatSignedNumber } from '@fettle/domain/common';
import {
  type EnergyAdjustment,
  getNutritionGoalLabel,
  type TargetCalculation,
} from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { useTargetContext } from '../../hooks/nutrition/useMealPlan.ts';
import { colors } from '../../theme.ts';
import { type IconName, IconTile, ListCard, ListRow, SectionHeader, Text } from '../ui/index.ts';
import { formatKcal } from './display.ts';

const ADJUSTMENT_DESCRIPTIONS: Record<EnergyAdjustment['reason'], string> = {
  maintenance: 'Enough to keep your weight steady',
  deficit: 'A 20% cut, up to 500 kcal',
  surplus: '10% extra to build with',
  pregnancy: 'No weight loss in pregnancy, and extra from the second trimester',
  lowWeight: 'No cut, as your weight is already low for your height',
};

interface EnergyRowProps {
  icon: IconName;
  color: string;
  title: string;
  description: string;
  value: string;
}

function EnergyRow({ icon, color, value, ...rowProps }: EnergyRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile name={icon} color={color} />}
      trailing={<Text variant="heading">{value}</Text>}
    />
  );
}

/** The terms that add up to the calorie target. */
export function EnergyBreakdown({ calculation }: { calculation: TargetCalculation }): ReactNode {
  const { restingKcal, activityKcal, adjustment, correctionKcal, floorKcal, targets } = calculation;
  const { profile } = useTargetContext();
  return (
    <>
      <SectionHeader title="Calories" hint="kcal a day" />
      <ListCard>
        <EnergyRow
          icon="bed"
          color={colors.violet}
          title="At rest"
          description={`From your age, sex, height and weight of ${formatBodyWeight(profile.weightKg, profile)}`}
          value={formatNumber(restingKcal)}
        />
        <EnergyRow
          icon="walk"
          color={colors.lime}
          title="Activity"
          description={`Daily life and ${formatCount(profile.trainingWeekdays.length, 'workout')} a week`}
          value={formatSignedNumber(activityKcal)}
        />
        <EnergyRow
          icon="flag"
          color={colors.orange}
          title={getNutritionGoalLabel(profile)}
          description={ADJUSTMENT_DESCRIPTIONS[adjustment.reason]}
          value={formatSignedNumber(adjustment.kcal)}
        />
        {correctionKcal !== 0 && (
          <EnergyRow
            icon="scale"
            color={colors.teal}
            title="Weekly check-ins"
            description="The changes you accepted, from your weight trend"
            value={formatSignedNumber(correctionKcal)}
          />
        )}
        {floorKcal > 0 && (
          <EnergyRow
            icon="shield-checkmark"
            color={colors.green}
            title="Safe minimum"
            description={`We never plan less than ${formatKcal(targets.kcal)} for you`}
            value={formatSignedNumber(floorKcal)}
          />
        )}
      </ListCard>
    </>
  );
}
