import { localDateSchema } from '@fettle/domain/common';
import { MAX_FOOD_NAME_LENGTH, suggestMealSlot } from '@fettle/domain/nutrition';
import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { Keyboard } from 'react-native';
import { useToday } from '../../hooks/useClock.ts';
import { useServices } from '../../providers/services-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { Button, DetailScreen, navigateBack, TextInput } from '../ui/index.ts';
import { formatDiaryDate } from './display.ts';
import { EMPTY_FOOD_FORM, type FoodFormValues } from './food-form.ts';
import { FoodEntrySheet } from './FoodEntrySheet.tsx';
import { FoodSearchResults } from './FoodSearchResults.tsx';
import { RecentFoods } from './RecentFoods.tsx';

/** `dateParameter` applies if it is a past date. Otherwise the entry is for today. */
export function AddFoodScreen({ dateParameter }: { dateParameter?: string }): ReactNode {
  const { clock } = useServices();
  const { showToast } = useToasts();
  const today = useToday();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const [formValues, setFormValues] = useState<FoodFormValues | null>(null);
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

  function handleSaved(): void {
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
      <RecentFoods query={deferredQuery} onSelect={openForm} />
      <FoodSearchResults query={deferredQuery} onSelect={openForm} />
      {formValues && (
        <FoodEntrySheet
          initialValues={formValues}
          onSaved={handleSaved}
          onClose={() => setFormValues(null)}
        />
      )}
    </DetailScreen>
  );
}
