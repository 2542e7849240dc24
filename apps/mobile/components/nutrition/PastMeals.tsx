import { addCalendarDays, type LocalDate } from '@fettle/domain/common';
import {
  listLoggedMeals,
  type LoggedMeal,
  MEAL_SLOT_LABELS,
  sumNutrients,
} from '@fettle/domain/nutrition';
import { type ReactNode, useState } from 'react';
import { useDatedRecords } from '../../hooks/useRecords.ts';
import { EmptyState, ListCard, LoadingState } from '../ui/index.ts';
import { DayField } from './DateStepper.tsx';
import { describeMeal } from './display.ts';
import { FoodRowWithAction } from './FoodRow.tsx';
import type { MealToLog } from './LogMealSheet.tsx';
import { SavedMealSheet } from './SavedMealSheet.tsx';

interface PastMealsProps {
  /** The day that is being logged. The list starts at the day before it. */
  targetDate: LocalDate;
  onSelect: (meal: MealToLog) => void;
}

/** The meals logged on any day, to copy or to save. */
export function PastMeals({ targetDate, onSelect }: PastMealsProps): ReactNode {
  const [date, setDate] = useState(addCalendarDays(targetDate, -1));
  const [mealToSave, setMealToSave] = useState<LoggedMeal | null>(null);
  const logs = useDatedRecords('foodLogs', { from: date, to: date });

  function renderMeal(meal: LoggedMeal): ReactNode {
    const { slot, items } = meal;
    const slotName = MEAL_SLOT_LABELS[slot].toLowerCase();
    return (
      <FoodRowWithAction
        key={slot}
        title={describeMeal({ slot, ...sumNutrients(items) })}
        description={items.map((item) => item.name).join(' · ')}
        onPress={() => onSelect({ ...meal, title: `Copy ${slotName}` })}
        action={{
          icon: 'bookmark-outline',
          label: `Save ${slotName} as a meal`,
          onPress: () => setMealToSave(meal),
        }}
      />
    );
  }

  return (
    <>
      <DayField label="Copy from" date={date} onChange={setDate} />
      {!logs && <LoadingState />}
      {logs?.length === 0 && (
        <EmptyState
          icon="calendar"
          title="Nothing logged that day"
          message="Choose another day to copy a meal from."
        />
      )}
      {logs && logs.length > 0 && <ListCard>{listLoggedMeals(logs).map(renderMeal)}</ListCard>}
      {mealToSave && (
        <SavedMealSheet items={mealToSave.items} onClose={() => setMealToSave(null)} />
      )}
    </>
  );
}
