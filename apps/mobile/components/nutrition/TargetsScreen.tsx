import { computeTargetsOnDate } from '@fettle/domain/nutrition';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTargetContext } from '../../hooks/nutrition/useMealPlan.ts';
import { useToday } from '../../hooks/useClock.ts';
import { Button, DetailScreen, Text } from '../ui/index.ts';
import { EnergyBreakdown } from './EnergyBreakdown.tsx';
import { MacroBreakdown } from './MacroBreakdown.tsx';
import { NutrientsCard } from './NutrientsCard.tsx';
import { NutritionAdviceBanner } from './NutritionAdviceBanner.tsx';

export function TargetsScreen(): ReactNode {
  const calculation = computeTargetsOnDate(useToday(), useTargetContext());
  return (
    <DetailScreen title="Your targets">
      <NutritionAdviceBanner />
      <NutrientsCard label="Each day" nutrients={calculation.targets} />
      <EnergyBreakdown calculation={calculation} />
      <MacroBreakdown calculation={calculation} />
      <Text variant="caption">
        These are estimates from the Mifflin-St Jeor equation, not medical advice. Log your weight
        and meals, and a weekly check-in will adjust them to you.
      </Text>
      <Button
        label="Update my weight"
        variant="secondary"
        size="medium"
        onPress={() => router.navigate('/weight')}
      />
    </DetailScreen>
  );
}
