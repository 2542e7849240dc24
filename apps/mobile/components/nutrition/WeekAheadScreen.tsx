import { formatNumber, listWeekDates, type LocalDate } from '@fettle/domain/common';
import { sumNutrients } from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { useMealPlan } from '../../hooks/nutrition/useMealPlan.ts';
import { useToday } from '../../hooks/useClock.ts';
import { DetailScreen, ListCard, LoadingState, SectionHeader } from '../ui/index.ts';
import { formatDiaryDate, formatKcal } from './display.ts';
import { NutritionAdviceBanner } from './NutritionAdviceBanner.tsx';
import { PlannedMealRow } from './PlannedMealRow.tsx';
import { ShortfallNotice } from './ShortfallNotice.tsx';

function PlannedDay({ date, today }: { date: LocalDate; today: LocalDate }): ReactNode {
  const plan = useMealPlan(date);
  if (!plan) return <LoadingState />;
  const { kcal, proteinG } = sumNutrients(plan.meals);
  return (
    <>
      <SectionHeader
        title={formatDiaryDate(date, today)}
        hint={`${formatKcal(kcal)} · ${formatNumber(proteinG)} g protein`}
      />
      <ShortfallNotice plan={plan} />
      <ListCard>
        {plan.meals.map((meal) => (
          <PlannedMealRow key={meal.code} meal={meal} date={date} />
        ))}
      </ListCard>
    </>
  );
}

export function WeekAheadScreen(): ReactNode {
  const today = useToday();
  return (
    <DetailScreen title="Week ahead">
      <NutritionAdviceBanner />
      {listWeekDates(today).map((date) => (
        <PlannedDay key={date} date={date} today={today} />
      ))}
    </DetailScreen>
  );
}
