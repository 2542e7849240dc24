import type { LocalDate } from '@fettle/domain/common';
import { buildFoodLogId, type FoodEntry, type FoodLog } from '@fettle/domain/nutrition';
import { createDeletion } from '@fettle/domain/sync';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { createSave, type Mutation } from '../../storage/record-store.ts';
import { listPlanSaves } from './nutrition-store.ts';
import { useMealPlanContext } from './useMealPlan.ts';

interface FoodLogActions {
  addEntries: (entries: FoodEntry[]) => Promise<void>;
  replaceLog: (log: FoodLog, entry: FoodEntry) => Promise<void>;
  /** Deletes `log` and offers to undo. */
  deleteLog: (log: FoodLog) => Promise<void>;
}

/** Returns the actions for entries on `date`. */
export function useFoodLogActions(date: LocalDate): FoodLogActions {
  const { store } = useUserSession();
  const { clock, generateId } = useServices();
  const { showToast, hideToast } = useToasts();
  const context = useMealPlanContext(date);

  function createNewLogSave(entry: FoodEntry): Mutation {
    const id = buildFoodLogId(clock.getCurrentTime(), generateId());
    return createSave('foodLogs', { ...entry, id });
  }

  async function commitWithPlan(mutations: Mutation[]): Promise<void> {
    await store.commitMutations([...mutations, ...(context ? listPlanSaves(date, context) : [])]);
    // An Undo that is still displayed could log the same meal twice.
    hideToast();
  }

  async function addEntries(entries: FoodEntry[]): Promise<void> {
    await commitWithPlan(entries.map(createNewLogSave));
  }

  async function replaceLog(log: FoodLog, entry: FoodEntry): Promise<void> {
    if (log.date === entry.date) {
      await commitWithPlan([createSave('foodLogs', { ...entry, id: log.id })]);
      return;
    }
    // A record's date is immutable, so a move to another day is a deletion and a new record.
    await commitWithPlan([createNewLogSave(entry), createDeletion('foodLogs', log)]);
  }

  async function deleteLog(log: FoodLog): Promise<void> {
    await store.deleteRecord('foodLogs', log);
    showToast({
      message: 'Removed from your log.',
      action: { label: 'Undo', onPress: () => addEntries([log]) },
    });
  }

  return { addEntries, replaceLog, deleteLog };
}
