import { formatCount, sortByKey } from '@fettle/domain/common';
import {
  applyQueryAmount,
  computeServingNutrients,
  filterByFoodName,
  formatServingAmount,
  listItemServings,
  type SavedFood,
  type ServingChoices,
  sumNutrients,
} from '@fettle/domain/nutrition';
import { type ReactNode, useState } from 'react';
import { useRecords } from '../../hooks/useRecords.ts';
import { EmptyState, ListCard, SectionHeader } from '../ui/index.ts';
import { formatKcal } from './display.ts';
import { type FoodFormValues, prefillFoodForm } from './food-form.ts';
import { FoodRowWithAction } from './FoodRow.tsx';
import { OwnFoodSheet } from './OwnFoodSheet.tsx';
import { SavedMealSheet } from './SavedMealSheet.tsx';

/** Returns `null` for a saved meal, which is logged whole. */
function listOwnFoodServings({ items }: SavedFood, query: string): ServingChoices | null {
  const [item] = items;
  return item && items.length === 1 ? applyQueryAmount(listItemServings(item), query) : null;
}

function describeSavedFood({ items }: SavedFood, choices: ServingChoices | null): string {
  if (!choices)
    return `${formatCount(items.length, 'food')} · ${formatKcal(sumNutrients(items).kcal)}`;
  const { kcal } = computeServingNutrients(choices.serving, choices.quantity);
  return `${formatServingAmount(choices.serving, choices.quantity)} · ${formatKcal(kcal)}`;
}

function SavedFoodEditor({ food, onClose }: { food?: SavedFood; onClose: () => void }): ReactNode {
  if (food && food.items.length > 1) {
    return <SavedMealSheet items={food.items} editedMeal={food} onClose={onClose} />;
  }
  return <OwnFoodSheet editedFood={food} onClose={onClose} />;
}

interface SavedFoodsProps {
  query: string;
  onSelectFood: (values: FoodFormValues) => void;
  onSelectMeal: (meal: SavedFood) => void;
}

/** The member's own foods and saved meals that match `query`. */
export function SavedFoods({ query, onSelectFood, onSelectMeal }: SavedFoodsProps): ReactNode {
  const foods = filterByFoodName(useRecords('savedFoods'), query);
  const [editor, setEditor] = useState<{ food?: SavedFood } | null>(null);
  const createAction = { label: 'New food', icon: 'add', onPress: () => setEditor({}) } as const;

  function renderFood(food: SavedFood): ReactNode {
    const choices = listOwnFoodServings(food, query);
    return (
      <FoodRowWithAction
        key={food.id}
        title={food.name}
        description={describeSavedFood(food, choices)}
        onPress={() =>
          choices ? onSelectFood(prefillFoodForm(food.name, choices)) : onSelectMeal(food)
        }
        action={{
          icon: 'create-outline',
          label: `Edit ${food.name}`,
          onPress: () => setEditor({ food }),
        }}
      />
    );
  }

  return (
    <>
      {foods.length === 0 && query === '' && (
        <EmptyState
          icon="bookmark"
          title="Keep your regulars here"
          message="Add a food from its label, or save a whole meal from Past meals."
          action={createAction}
        />
      )}
      {foods.length > 0 && (
        <>
          <SectionHeader title="My foods" action={query === '' ? createAction : undefined} />
          <ListCard>{sortByKey(foods, (food) => food.name.toLowerCase()).map(renderFood)}</ListCard>
        </>
      )}
      {editor && <SavedFoodEditor food={editor.food} onClose={() => setEditor(null)} />}
    </>
  );
}
