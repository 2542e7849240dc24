import {
  listMealAlternatives,
  MEAL_SLOT_LABELS,
  type MealPlan,
  type MealPlanContext,
  type PlannedMeal,
  type Recipe,
  resolveMealPlan,
} from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { createMealPlanSave } from '../../hooks/nutrition/useMealPlan.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { colors } from '../../theme.ts';
import { EmptyState, ListCard, Sheet, Text } from '../ui/index.ts';
import { FoodRow } from './FoodRow.tsx';

interface SwapMealSheetProps {
  plan: MealPlan;
  meal: PlannedMeal;
  context: MealPlanContext;
  onClose: () => void;
}

export function SwapMealSheet({ plan, meal, context, onClose }: SwapMealSheetProps): ReactNode {
  const { store } = useUserSession();
  const alternatives = listMealAlternatives(plan, meal, context.profile);

  async function swapMeal(recipe: Recipe): Promise<void> {
    const swap = { code: meal.code, recipeCode: recipe.code };
    const swappedPlan = resolveMealPlan(plan.date, context, swap);
    await store.commitMutations([createMealPlanSave(swappedPlan, { isAutomatic: false })]);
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
