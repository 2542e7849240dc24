import {
  type DiaryRow,
  type FoodLog,
  listDiaryRows,
  type MealPlan,
  sumNutrients,
} from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks/useClock.ts';
import { colors } from '../../theme.ts';
import { ListCard, ListRow, Pill, SectionHeader } from '../ui/index.ts';
import { describeMeal, formatKcal } from './display.ts';
import { LoggableMealRow, PlannedMealRow } from './PlannedMealRow.tsx';
import { ShortfallNotice } from './ShortfallNotice.tsx';

function FoodLogRow({ log, onPress }: { log: FoodLog; onPress: () => void }): ReactNode {
  const pill = log.offPlan ? (
    <Pill label="Off-plan" color={colors.amber} />
  ) : (
    <Pill label="Eaten" color={colors.green} />
  );
  return (
    <ListRow title={log.name} description={describeMeal(log)} trailing={pill} onPress={onPress} />
  );
}

interface DayMealsProps {
  plan: MealPlan;
  logs: readonly FoodLog[];
  onEditLog: (log: FoodLog) => void;
}

export function DayMeals({ plan, logs, onEditLog }: DayMealsProps): ReactNode {
  const today = useToday();
  const { date } = plan;
  const remainingKcal = plan.kcalTarget - sumNutrients(logs).kcal;

  function describeBalance(): string {
    if (date > today) return `${formatKcal(sumNutrients(plan.meals).kcal)} planned`;
    if (date < today && logs.length === 0) return 'Nothing logged';
    if (remainingKcal < 0) return `${formatKcal(-remainingKcal)} over`;
    return `${formatKcal(remainingKcal)} ${date === today ? 'left' : 'under'}`;
  }

  function renderRow({ meal, log }: DiaryRow): ReactNode {
    if (!meal) return <FoodLogRow key={log.id} log={log} onPress={() => onEditLog(log)} />;
    if (date > today) return <PlannedMealRow key={meal.code} meal={meal} date={date} />;
    return <LoggableMealRow key={meal.code} meal={meal} date={date} log={log} />;
  }

  return (
    <>
      <SectionHeader title="Meals" hint={describeBalance()} />
      {date >= today && <ShortfallNotice plan={plan} />}
      <ListCard>{listDiaryRows(plan, logs).map(renderRow)}</ListCard>
    </>
  );
}
