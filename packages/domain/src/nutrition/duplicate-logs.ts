import { groupByKey, sortByKey } from '../common/index.ts';
import type { FoodLog } from './schema.ts';

/** Converts `randomId`, a version 4 UUID, to version 7, in which string order is time order. */
export function buildFoodLogId(time: Date, randomId: string): string {
  const timeDigits = time.getTime().toString(16).padStart(12, '0');
  return `${timeDigits.slice(0, 8)}-${timeDigits.slice(8)}-7${randomId.slice(15)}`;
}

/**
 * Returns the earlier logs of each planned meal that several phones marked as eaten. It orders by
 * `id`, because an unsynced edit of `updatedAt` could make two phones keep different logs.
 */
export function listDuplicateMealLogs(logs: readonly FoodLog[]): FoodLog[] {
  const mealLogs = logs.filter((log) => log.mealCode !== null);
  const groups = groupByKey(mealLogs, ({ date, mealCode, name }) => `${date} ${mealCode} ${name}`);
  return [...groups.values()]
    .filter((group) => group.length > 1)
    .flatMap((group) => sortByKey(group, (log) => log.id).slice(0, -1));
}
