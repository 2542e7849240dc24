import type { LocalDate } from '@fettle/domain/common';
import {
  listMealAlternatives,
  MEAL_SLOT_LABELS,
  type MealPlanContext,
  type PlannedMeal,
  type Recipe,
} from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { listSwapSaves } from '../../hooks/nutrition/nutrition-store.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { colors } from '../../theme.ts';
import { EmptyState, ListCard, Sheet, Text } from '../ui/index.ts';
import { FoodRow } from './FoodRow.tsx';

interface SwapMealSheetProps {
  date: LocalDate;
  meal: PlannedMeal;
  context: MealPlanContext;
  /** True for a dinner that is also the next day's lunch. */
  hasLeftovers: boolean;
  onClose: () => void;
}

export function SwapMealSheet({
  date,
  meal,
  context,
  hasLeftovers,
  onClose,
}: SwapMealSheetProps): ReactNode {
  const { store } = useUserSession();
  const alternatives = listMealAlternatives(date, meal.code, context);

  async function swapMeal(recipe: Recipe): Promise<void> {
    const swap = { code: meal.code, recipeCode: recipe.code };
    await store.commitMutations(listSwapSaves(date, swap, context));
    onClose();
  }

  return (
    <Sheet title={`Swap ${MEAL_SLOT_LABELS[meal.slot].toLowerCase()}`} onClose={onClose}>
      {alternatives.length === 0 ? (
        <EmptyState
          icon="leaf"
          title="No other recipe fits"
          message="Nothing else suits your diet and allergies. You can log your own food instead."
        />
      ) : (
        <>
          <Text color={colors.mutedText}>
            These all suit your diet and allergies. Portions adjust to keep your day on target.
            {hasLeftovers && ' The next day’s lunch changes too.'}
          </Text>
          <ListCard>
            {alternatives.map(({ recipe, portion }) => (
              <FoodRow
                key={recipe.code}
                name={recipe.name}
                detail={`${recipe.durationMin} min`}
                nutrients={portion}
                onPress={() => swapMeal(recipe)}
              />
            ))}
          </ListCard>
        </>
      )}
    </Sheet>
  );
}
