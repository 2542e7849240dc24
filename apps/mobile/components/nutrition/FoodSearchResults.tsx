import { memo, type ReactNode } from 'react';
import { useFoodSearch } from '../../hooks/nutrition/useFoodSearch.ts';
import { EmptyState, ListCard, LoadingState, SectionHeader, Text } from '../ui/index.ts';
import type { FoodFormValues } from './food-form.ts';
import { ServingRow } from './FoodRow.tsx';

const MIN_QUERY_LENGTH = 2;

interface FoodSearchResultsProps {
  query: string;
  onSelect: (values: FoodFormValues) => void;
}

/** Memoized, so that a keystroke renders before the deferred `query` is searched. */
export const FoodSearchResults = memo(function Results({
  query,
  onSelect,
}: FoodSearchResultsProps): ReactNode {
  const foodSearch = useFoodSearch();
  if (query.length < MIN_QUERY_LENGTH) return null;
  if (!foodSearch) return <LoadingState label="Loading foods" />;

  const foods = foodSearch.searchFoods(query);
  if (foods.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="Not in our food list"
        message="Try a simpler name, or enter the numbers from the packet yourself."
      />
    );
  }
  return (
    <>
      <SectionHeader title="Foods" />
      <ListCard>
        {foods.map((food) => (
          <ServingRow
            key={food.name}
            name={food.name}
            choices={foodSearch.listFoodServings(food, query)}
            onSelect={onSelect}
          />
        ))}
      </ListCard>
      <Text variant="caption" align="center">
        Typical values from the USDA National Nutrient Database.
      </Text>
    </>
  );
});
