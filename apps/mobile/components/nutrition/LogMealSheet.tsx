import type { LocalDate } from '@fettle/domain/common';
import { buildFoodEntry, type LoggedMeal, sumNutrients } from '@fettle/domain/nutrition';
import { type ReactNode, useState } from 'react';
import { useFoodLogActions } from '../../hooks/nutrition/useFoodLogActions.ts';
import { Button, FieldFrame, SegmentedControl, Sheet } from '../ui/index.ts';
import { DayField } from './DateStepper.tsx';
import { SLOT_OPTIONS } from './display.ts';
import { MealItems } from './MealItems.tsx';
import { NutrientsCard } from './NutrientsCard.tsx';

export interface MealToLog extends LoggedMeal {
  title: string;
}

interface LogMealSheetProps {
  meal: MealToLog;
  initialDate: LocalDate;
  onSaved: () => void;
  onClose: () => void;
}

/** Logs each food of a saved or copied meal as an entry of its own. */
export function LogMealSheet({
  meal,
  initialDate,
  onSaved,
  onClose,
}: LogMealSheetProps): ReactNode {
  const [slot, setSlot] = useState(meal.slot);
  const [date, setDate] = useState(initialDate);
  const { addEntries } = useFoodLogActions(date);

  async function logMeal(): Promise<void> {
    await addEntries(meal.items.map((item) => buildFoodEntry({ ...item, date, slot })));
    onSaved();
  }

  return (
    <Sheet
      title={meal.title}
      onClose={onClose}
      footer={<Button label="Add to log" onPress={logMeal} />}
    >
      <NutrientsCard label="In all" nutrients={sumNutrients(meal.items)} />
      <MealItems items={meal.items} />
      <FieldFrame label="Meal">
        <SegmentedControl label="Meal" options={SLOT_OPTIONS} value={slot} onChange={setSlot} />
      </FieldFrame>
      <DayField date={date} onChange={setDate} />
    </Sheet>
  );
}
