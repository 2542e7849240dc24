import { localDateSchema } from '@fettle/domain/common';
import { MAX_FOOD_NAME_LENGTH, type SavedFood, suggestMealSlot } from '@fettle/domain/nutrition';
import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { Keyboard } from 'react-native';
import { useToday } from '../../hooks/useClock.ts';
import { useServices } from '../../providers/services-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import {
  buildOptions,
  Button,
  DetailScreen,
  navigateBack,
  SegmentedControl,
  TextInput,
} from '../ui/index.ts';
import { formatDiaryDate } from './display.ts';
import { EMPTY_FOOD_FORM, type FoodFormValues } from './food-form.ts';
import { FoodEntrySheet } from './FoodEntrySheet.tsx';
import { FoodSearchResults } from './FoodSearchResults.tsx';
import { LogMealSheet, type MealToLog } from './LogMealSheet.tsx';
import { PastMeals } from './PastMeals.tsx';
import { RecentFoods } from './RecentFoods.tsx';
import { SavedFoods } from './SavedFoods.tsx';

const SOURCE_LABELS = { recent: 'Recent', saved: 'My foods', past: 'Past meals' };
const SOURCE_OPTIONS = buildOptions(SOURCE_LABELS);

type FoodSource = keyof typeof SOURCE_LABELS;

/** `dateParameter` applies if it is a past date. Otherwise the entry is for today. */
export function AddFoodScreen({ dateParameter }: { dateParameter?: string }): ReactNode {
  const { clock } = useServices();
  const { showToast } = useToasts();
  const today = useToday();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const [formValues, setFormValues] = useState<FoodFormValues | null>(null);
  const [mealToLog, setMealToLog] = useState<MealToLog | null>(null);
  const [source, setSource] = useState<FoodSource>('recent');
  const isSearching = deferredQuery !== '';
  const date = localDateSchema.safeParse(dateParameter).data ?? today;
  const pastDate = date < today ? date : null;

  const openForm = useCallback(
    (values: FoodFormValues) => {
      Keyboard.dismiss();
      const slot = suggestMealSlot(clock.getCurrentTime().getHours());
      setFormValues({ ...values, slot, date: pastDate });
    },
    [clock, pastDate],
  );

  function openSavedMeal({ name, items }: SavedFood): void {
    Keyboard.dismiss();
    setMealToLog({ title: name, items, slot: suggestMealSlot(clock.getCurrentTime().getHours()) });
  }

  function selectSource(nextSource: FoodSource): void {
    Keyboard.dismiss();
    setSource(nextSource);
  }

  function handleSaved(): void {
    setMealToLog(null);
    setFormValues(null);
    showToast({ message: 'Added to your log.' });
    navigateBack();
  }

  const footer = (
    <Button
      label="Enter it yourself"
      icon="create-outline"
      variant="secondary"
      size="medium"
      onPress={() => openForm({ ...EMPTY_FOOD_FORM, name: query.trim() })}
    />
  );
  return (
    <DetailScreen title="Add food" footer={footer}>
      <TextInput
        label="Search foods"
        isLabelHidden
        icon="search"
        placeholder="Search foods"
        hint={pastDate ? `Adding to: ${formatDiaryDate(pastDate, today)}` : undefined}
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_FOOD_NAME_LENGTH}
        autoFocus
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
      />
      {!isSearching && (
        <SegmentedControl
          label="Choose from"
          options={SOURCE_OPTIONS}
          value={source}
          onChange={selectSource}
        />
      )}
      {(isSearching || source === 'saved') && (
        <SavedFoods query={deferredQuery} onSelectFood={openForm} onSelectMeal={openSavedMeal} />
      )}
      {(isSearching || source === 'recent') && (
        <RecentFoods query={deferredQuery} onSelect={openForm} />
      )}
      {!isSearching && source === 'past' && (
        <PastMeals targetDate={pastDate ?? today} onSelect={setMealToLog} />
      )}
      <FoodSearchResults query={deferredQuery} onSelect={openForm} />
      {formValues && (
        <FoodEntrySheet
          initialValues={formValues}
          onSaved={handleSaved}
          onClose={() => setFormValues(null)}
        />
      )}
      {mealToLog && (
        <LogMealSheet
          meal={mealToLog}
          initialDate={pastDate ?? today}
          onSaved={handleSaved}
          onClose={() => setMealToLog(null)}
        />
      )}
    </DetailScreen>
  );
}
