import { computeNutritionTargets } from '@fettle/domain/nutrition';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAge, useProfile } from '../../hooks/useProfile.ts';
import { Button, DetailScreen, Text } from '../ui/index.ts';
import { EnergyBreakdown } from './EnergyBreakdown.tsx';
import { MacroBreakdown } from './MacroBreakdown.tsx';
import { NutrientsCard } from './NutrientsCard.tsx';
import { NutritionAdviceBanner } from './NutritionAdviceBanner.tsx';

export function TargetsScreen(): ReactNode {
  const calculation = computeNutritionTargets(useProfile(), useAge());
  return (
    <DetailScreen title="Your targets">
      <NutritionAdviceBanner />
      <NutrientsCard label="Each day" nutrients={calculation.targets} />
      <EnergyBreakdown calculation={calculation} />
      <MacroBreakdown calculation={calculation} />
      <Text variant="caption">
        These are estimates from the Mifflin-St Jeor equation, not medical advice. Keep your weight
        up to date and they will follow it.
      </Text>
      <Button
        label="Update my weight"
        variant="secondary"
        size="medium"
        onPress={() => router.navigate('/settings/body')}
      />
    </DetailScreen>
  );
}
