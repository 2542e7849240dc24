import type { SavedFood } from '@fettle/domain/nutrition';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { useToasts } from '../../providers/toast-context.ts';

interface SavedFoodActions {
  /** Stores `content`, as a replacement of `editedFood` if that is given. */
  saveFood: (content: Pick<SavedFood, 'name' | 'items'>, editedFood?: SavedFood) => Promise<void>;
  /** Deletes `food` and offers to undo. */
  deleteFood: (food: SavedFood) => Promise<void>;
}

export function useSavedFoodActions(): SavedFoodActions {
  const { store } = useUserSession();
  const { generateId } = useServices();
  const { showToast } = useToasts();
  return {
    async saveFood(content, editedFood) {
      await store.saveRecord('savedFoods', { ...content, id: editedFood?.id ?? generateId() });
      showToast({ message: 'Saved in My foods.' });
    },
    async deleteFood(food) {
      await store.deleteRecord('savedFoods', food);
      showToast({
        message: 'Removed from My foods.',
        action: {
          label: 'Undo',
          onPress: () => store.saveRecord('savedFoods', { ...food, id: generateId() }),
        },
      });
    },
  };
}
