import {
  EQUIPMENT_FILTER_LABELS,
  EXERCISE_CATEGORY_LABELS,
  type ExerciseFilter,
  filterExercises,
} from '@fettle/domain/exercise-search';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { useRecords } from '../../hooks/useRecords.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { buildOptions, Column, DetailScreen, type Option } from '../ui/index.ts';
import { ExerciseList } from './ExerciseList.tsx';
import { FilterBar } from './FilterBar.tsx';

type Category = ExerciseFilter['category'] | 'own';

const CATEGORY_OPTIONS: Option<Category>[] = [
  { value: null, label: 'All' },
  { value: 'own', label: 'Yours' },
  ...buildOptions(EXERCISE_CATEGORY_LABELS),
];
const EQUIPMENT_OPTIONS = [
  { value: null, label: 'Any equipment' },
  ...buildOptions(EQUIPMENT_FILTER_LABELS),
];

export function LibraryScreen(): ReactNode {
  const catalog = useCatalog();
  const profile = useProfile();
  const ownExercises = useRecords('ownExercises').map(({ id }) => catalog.getExercise(id));
  const [category, setCategory] = useState<Category>(null);
  const [equipment, setEquipment] = useState<ExerciseFilter['equipment']>(null);
  // Only "Yours" lists the archived exercises, which `catalog.exercises` omits.
  const exercises =
    category === 'own'
      ? filterExercises({ category: null, equipment }, profile.equipment, {
          ...catalog,
          exercises: ownExercises,
        })
      : filterExercises({ category, equipment }, profile.equipment, catalog);

  const filters = (
    <Column>
      <FilterBar
        label="Category"
        options={CATEGORY_OPTIONS.filter(({ value }) => value !== 'own' || ownExercises.length > 0)}
        value={category}
        onChange={setCategory}
      />
      <FilterBar
        label="Equipment"
        options={EQUIPMENT_OPTIONS}
        value={equipment}
        onChange={setEquipment}
      />
    </Column>
  );
  return (
    <DetailScreen title="Exercise library" isScrollable={false}>
      <ExerciseList
        exercises={exercises}
        filters={filters}
        onSelect={({ code }) => router.navigate(`/exercises/${code}`)}
      />
    </DetailScreen>
  );
}
