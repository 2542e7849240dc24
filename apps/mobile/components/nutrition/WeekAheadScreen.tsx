import { formatNumber } from '@fettle/domain/common';
import { isLeftoverMeal, type MealPlan, sumNutrients } from '@fettle/domain/nutrition';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useCookablePlans } from '../../hooks/nutrition/useMealPlan.ts';
import { useToday } from '../../hooks/useClock.ts';
import { Button, DetailScreen, ListCard, LoadingState, SectionHeader } from '../ui/index.ts';
import { formatDiaryDate, formatKcal } from './display.ts';
import { NutritionAdviceBanner } from './NutritionAdviceBanner.tsx';
import { PlannedMealRow } from './PlannedMealRow.tsx';
import { ShortfallNotice } from './ShortfallNotice.tsx';
import { getPlanWeekStart, type PlanWeek, WeekSelector } from './WeekSelector.tsx';

function PlannedDay({ plan, weekPlans }: { plan: MealPlan; weekPlans: MealPlan[] }): ReactNode {
  const today = useToday();
  const { kcal, proteinG } = sumNutrients(plan.meals);
  return (
    <>
      <SectionHeader
        title={formatDiaryDate(plan.date, today)}
        hint={`${formatKcal(kcal)} · ${formatNumber(proteinG)} g protein`}
      />
      <ShortfallNotice plan={plan} />
      <ListCard>
        {plan.meals.map((meal) => (
          <PlannedMealRow
            key={meal.code}
            meal={meal}
            date={plan.date}
            isLeftover={isLeftoverMeal(weekPlans, plan.date, meal.code)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function WeekAheadScreen(): ReactNode {
  const today = useToday();
  const [week, setWeek] = useState<PlanWeek>('current');
  const weekPlans = useCookablePlans(getPlanWeekStart(week, today));
  const footer = (
    <Button
      label="Shopping list"
      icon="cart-outline"
      onPress={() => router.navigate(`/meals/shopping?week=${week}`)}
    />
  );
  return (
    <DetailScreen title="Week ahead" footer={footer}>
      <WeekSelector value={week} onChange={setWeek} />
      <NutritionAdviceBanner />
      {!weekPlans && <LoadingState />}
      {weekPlans
        ?.filter((plan) => plan.date >= today)
        .map((plan) => (
          <PlannedDay key={plan.date} plan={plan} weekPlans={weekPlans} />
        ))}
    </DetailScreen>
  );
}
