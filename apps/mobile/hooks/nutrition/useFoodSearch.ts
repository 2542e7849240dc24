import type * as FoodSearchModule from '@fettle/domain/food-search';
import { useEffect, useState } from 'react';
import { useToasts } from '../../providers/toast-context.ts';

type FoodSearch = typeof FoodSearchModule;

/** Loads the food table after the first render. Returns `undefined` until it has loaded. */
export function useFoodSearch(): FoodSearch | undefined {
  const { showError } = useToasts();
  const [foodSearch, setFoodSearch] = useState<FoodSearch>();
  useEffect(() => {
    import('@fettle/domain/food-search').then(setFoodSearch, showError);
  }, [showError]);
  return foodSearch;
}
