import {
  EQUIPMENT_FILTER_LABELS,
  EXERCISE_CATEGORY_LABELS,
  type ExerciseFilter,
  filterExercises,
} from '@fettle/domain/exercise-search';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { buildOptions, Column, DetailScreen } from '../ui/index.ts';
import { ExerciseList } from './ExerciseList.tsx';
import { FilterBar } from './FilterBar.tsx';

const CATEGORY_OPTIONS = [{ value: null, label: 'All' }, ...buildOptions(EXERCISE_CATEGORY_LABELS)];
const EQUIPMENT_OPTIONS = [
  { value: null, label: 'Any equipment' },
  ...buildOptions(EQUIPMENT_FILTER_LABELS),
];

export function LibraryScreen(): ReactNode {
  const catalog = useCatalog();
  const profile = useProfile();
  const [filter, setFilter] = useState<ExerciseFilter>({ category: null, equipment: null });

  const filters = (
    <Column>
      <FilterBar
        label="Category"
        options={CATEGORY_OPTIONS}
        value={filter.category}
        onChange={(category) => setFilter({ ...filter, category })}
      />
      <FilterBar
        label="Equipment"
        options={EQUIPMENT_OPTIONS}
        value={filter.equipment}
        onChange={(equipment) => setFilter({ ...filter, equipment })}
      />
    </Column>
  );
  return (
    <DetailScreen title="Exercise library" isScrollable={false}>
      <ExerciseList
        exercises={filterExercises(filter, profile.equipment, catalog)}
        filters={filters}
        onSelect={({ code }) => router.navigate(`/exercises/${code}`)}
      />
    </DetailScreen>
  );
}
