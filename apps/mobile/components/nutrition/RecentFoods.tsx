import { addCalendarDays } from '@fettle/domain/common';
import { applyQueryAmount, listItemServings, listRecentFoods } from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks/useClock.ts';
import { useDatedRecords } from '../../hooks/useRecords.ts';
import { EmptyState, ListCard, SectionHeader } from '../ui/index.ts';
import type { FoodFormValues } from './food-form.ts';
import { ServingRow } from './FoodRow.tsx';

const RECENT_DAY_COUNT = 30;

interface RecentFoodsProps {
  query: string;
  onSelect: (values: FoodFormValues) => void;
}

export function RecentFoods({ query, onSelect }: RecentFoodsProps): ReactNode {
  const logs = useDatedRecords('foodLogs', {
    from: addCalendarDays(useToday(), -RECENT_DAY_COUNT),
  });
  const foods = listRecentFoods(logs ?? [], query);

  if (foods.length === 0 && query === '') {
    return (
      <EmptyState
        icon="search"
        title="What did you eat?"
        message="Search thousands of foods, even offline. Try “banana”, “2&nbsp;eggs” or “150&nbsp;g rice”."
      />
    );
  }
  if (foods.length === 0) return null;
  return (
    <>
      {query !== '' && <SectionHeader title="Recent" />}
      <ListCard>
        {foods.map((log) => (
          <ServingRow
            key={log.id}
            name={log.name}
            choices={applyQueryAmount(listItemServings(log), query)}
            onSelect={onSelect}
          />
        ))}
      </ListCard>
    </>
  );
}
