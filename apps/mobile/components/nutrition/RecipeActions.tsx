import type { LocalDate } from '@fettle/domain/common';
import {
  createEatenEntry,
  type FoodLog,
  type MealPlanContext,
  type PlannedMeal,
} from '@fettle/domain/nutrition';
import { type ReactNode, useState } from 'react';
import { useFoodLogActions } from '../../hooks/nutrition/useFoodLogActions.ts';
import { Button, Row } from '../ui/index.ts';
import { EditFoodSheet } from './FoodEntrySheet.tsx';
import { SwapMealSheet } from './SwapMealSheet.tsx';

interface RecipeActionsProps {
  date: LocalDate;
  meal: PlannedMeal;
  context: MealPlanContext;
  hasLeftovers: boolean;
}

/** A past meal cannot be swapped, and a future one cannot be eaten. */
export function UneatenMealActions(props: RecipeActionsProps): ReactNode {
  const { date, meal, context } = props;
  const { addEntries } = useFoodLogActions(date);
  const [isSwapOpen, setIsSwapOpen] = useState(false);
  return (
    <Row>
      {date >= context.today && (
        <Button
          label="Swap"
          icon="swap-horizontal"
          variant="secondary"
          flex={2}
          onPress={() => setIsSwapOpen(true)}
        />
      )}
      {date <= context.today && (
        <Button
          label="Mark as eaten"
          flex={3}
          onPress={() => addEntries([createEatenEntry(meal, date)])}
        />
      )}
      {isSwapOpen && <SwapMealSheet {...props} onClose={() => setIsSwapOpen(false)} />}
    </Row>
  );
}

export function EatenMealActions({ log }: { log: FoodLog }): ReactNode {
  const [isEditOpen, setIsEditOpen] = useState(false);
  return (
    <>
      <Button
        label="Edit what you ate"
        icon="create-outline"
        variant="secondary"
        onPress={() => setIsEditOpen(true)}
      />
      {isEditOpen && <EditFoodSheet log={log} onClose={() => setIsEditOpen(false)} />}
    </>
  );
}
