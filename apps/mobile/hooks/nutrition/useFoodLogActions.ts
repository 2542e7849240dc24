import type { LocalDate } from '@fettle/domain/common';
import {
  findStoredMealPlan,
  type FoodEntry,
  type FoodLog,
  resolveMealPlan,
} from '@fettle/domain/nutrition';
import { createDeletion } from '@fettle/domain/sync';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { createSave } from '../../storage/record-store.ts';
import { createMealPlanSave, useMealPlanContext } from './useMealPlan.ts';

interface FoodLogActions {
  /** Stores `entry`, in place of `editedLog` if that is given. */
  saveEntry: (entry: FoodEntry, editedLog?: FoodLog) => Promise<void>;
  /** Deletes `log` and offers to undo. */
  deleteLog: (log: FoodLog) => Promise<void>;
}

/** Returns the actions for entries on `date`. */
export function useFoodLogActions(date: LocalDate): FoodLogActions {
  const { store } = useUserSession();
  const { generateId } = useServices();
  const { showToast, hideToast } = useToasts();
  const context = useMealPlanContext(date);

  async function saveEntry(entry: FoodEntry, editedLog?: FoodLog): Promise<void> {
    // A record's date is immutable, so a move to another day is a deletion and a new record.
    const id = editedLog?.date === entry.date ? editedLog.id : generateId();
    const mutations = [createSave('foodLogs', { ...entry, id })];
    if (editedLog && editedLog.id !== id) mutations.push(createDeletion('foodLogs', editedLog));
    if (context && !findStoredMealPlan(date, context)) {
      mutations.push(createMealPlanSave(resolveMealPlan(date, context), { isAutomatic: true }));
    }
    await store.commitMutations(mutations);
    // An Undo that is still displayed could log the same meal twice.
    hideToast();
  }

  async function deleteLog(log: FoodLog): Promise<void> {
    await store.deleteRecord('foodLogs', log);
    showToast({
      message: 'Removed from your log.',
      action: {
        label: 'Undo',
        onPress: () => store.saveRecord('foodLogs', { ...log, id: generateId() }),
      },
    });
  }

  return { saveEntry, deleteLog };
}
