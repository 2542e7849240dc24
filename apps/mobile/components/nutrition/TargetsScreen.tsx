import { formatCount, formatNumber, formatQuantity, getMassUnit } from '@fettle/domain/common';
import {
  calculateNutritionTargets,
  type EnergyAdjustment,
  type ProteinTarget,
} from '@fettle/domain/nutrition';
import { GOAL_PATH_LABELS } from '@fettle/domain/profile';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAge, useProfile } from '../../hooks/useProfile.ts';
import { colors } from '../../theme.ts';
import {
  Button,
  DetailScreen,
  type IconName,
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
  Text,
} from '../ui/index.ts';
import { formatKcal, MACRO_STYLES } from './display.ts';
import { NutrientsCard } from './NutrientsCard.tsx';
import { NutritionAdviceBanner } from './NutritionAdviceBanner.tsx';

const ADJUSTMENT_DESCRIPTIONS: Record<EnergyAdjustment['reason'], string> = {
  maintenance: 'Enough to keep your weight steady',
  deficit: 'A 20% cut, up to 500 kcal',
  surplus: '10% extra to build with',
  pregnancy: 'No weight loss in pregnancy, and extra from the second trimester',
  glp1: 'No cut, as GLP-1 medication already lowers your appetite',
  lowWeight: 'No cut, as your weight is already low for your height',
};

const PROTEIN_BASIS_DESCRIPTIONS: Record<ProteinTarget['basis'], string> = {
  bodyWeight: 'of your weight',
  cappedWeight: 'of your weight, counted up to a BMI of 30',
  glp1: 'of your weight, kept between 80 and 120 g on GLP-1 medication',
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

function formatSigned(kcal: number): string {
  return `${kcal < 0 ? '−' : '+'}${formatNumber(Math.abs(kcal))}`;
}

export function TargetsScreen(): ReactNode {
  const profile = useProfile();
  const age = useAge();
  const { restingKcal, activityKcal, adjustment, floorKcal, protein, targets } =
    calculateNutritionTargets(profile, age);
  const massUnit = getMassUnit(profile.units);
  const proteinRate = formatNumber(protein.gramsPerKg * massUnit.metricFactor, 2);
  const macroDescriptions = {
    proteinG: `${proteinRate} g per ${massUnit.symbol} ${PROTEIN_BASIS_DESCRIPTIONS[protein.basis]}`,
    carbsG: 'What is left after protein and fat',
    fatG: '30% of your calories',
  };

  return (
    <DetailScreen title="Your targets">
      <NutritionAdviceBanner />
      <NutrientsCard label="Each day" nutrients={targets} />
      <SectionHeader title="Calories" hint="kcal a day" />
      <ListCard>
        <EnergyRow
          icon="bed"
          color={colors.violet}
          title="At rest"
          description={`From your age, sex, height and weight of ${formatQuantity(profile.weightKg, massUnit)}`}
          value={formatNumber(restingKcal)}
        />
        <EnergyRow
          icon="walk"
          color={colors.lime}
          title="Activity"
          description={`Daily life and ${formatCount(profile.trainingWeekdays.length, 'workout')} a week`}
          value={formatSigned(activityKcal)}
        />
        <EnergyRow
          icon="flag"
          color={colors.orange}
          title={
            adjustment.reason === 'pregnancy' ? 'Pregnancy' : GOAL_PATH_LABELS[profile.goalPath]
          }
          description={ADJUSTMENT_DESCRIPTIONS[adjustment.reason]}
          value={formatSigned(adjustment.kcal)}
        />
        {floorKcal > 0 && (
          <EnergyRow
            icon="shield-checkmark"
            color={colors.green}
            title="Safe minimum"
            description={`We never plan less than ${formatKcal(targets.kcal)} for you`}
            value={formatSigned(floorKcal)}
          />
        )}
      </ListCard>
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
      <Text variant="caption">
        These are estimates from the Mifflin-St Jeor equation, not medical advice. Keep your weight
        up to date and they will follow it.
      </Text>
      <Button
        label="Update my weight"
        variant="secondary"
        size="medium"
        onPress={() => router.push('/settings/body')}
      />
    </DetailScreen>
  );
}
