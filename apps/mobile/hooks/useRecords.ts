import type { LocalDate } from '@fettle/domain/common';
import type { DatedCollection, RecordOf, UndatedCollection } from '@fettle/domain/sync';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useUserSession } from '../providers/auth-context.ts';
import { type DateRange, PRELOADED_MONTH_COUNT } from '../storage/partition-cache.ts';
import { filterByDate, type RecordStore } from '../storage/record-store.ts';

const NO_RECORDS: readonly never[] = [];

/** Returns all records of an undated collection. These are always in memory. */
export function useRecords<Name extends UndatedCollection>(
  collection: Name,
): readonly RecordOf<Name>[] {
  const { store } = useUserSession();
  return useSyncExternalStore(store.subscribe, () => store.getRecords(collection));
}

/** Creates a getter whose result keeps its identity until a partition in `range` changes. */
function createRangeSelector<Name extends DatedCollection>(
  store: RecordStore,
  collection: Name,
  range: DateRange,
): () => readonly RecordOf<Name>[] | undefined {
  let cachedPartitions: unknown[] = [];
  let cachedRecords: readonly RecordOf<Name>[] = NO_RECORDS;
  return () => {
    const partitions = store
      .listMonths(collection, range)
      .map((month) => store.getPartition(collection, month));
    if (partitions.includes(undefined)) return undefined;
    if (partitions.some((partition, index) => partition !== cachedPartitions[index])) {
      cachedPartitions = partitions;
      cachedRecords = filterByDate(
        collection,
        partitions.flatMap((partition) => partition ?? []),
        range,
      );
    }
    return cachedRecords;
  };
}

/** Returns a function that passes its argument to the nearest error boundary. */
export function useErrorBoundary(): (error: Error) => void {
  const [error, setError] = useState<Error>();
  if (error) throw error;
  return setError;
}

/** Returns the records in `range`, or `undefined` while their months are read from storage. */
export function useDatedRecords<Name extends DatedCollection>(
  collection: Name,
  { from, to }: DateRange = {},
): readonly RecordOf<Name>[] | undefined {
  const { store } = useUserSession();
  const throwError = useErrorBoundary();
  const selectRecords = useMemo(
    () => createRangeSelector(store, collection, { from, to }),
    [store, collection, from, to],
  );
  const records = useSyncExternalStore(store.subscribe, selectRecords);

  const isLoaded = records !== undefined;
  useEffect(() => {
    if (!isLoaded) store.loadRecords(collection, { from, to }).catch(throwError);
  }, [isLoaded, store, collection, from, to, throwError]);
  return records;
}

interface LatestRecords<Item> {
  records: readonly Item[];
  /** True while `hasEnough(records)` is false and older months remain. */
  isLoading: boolean;
  hasOlderRecords: boolean;
}

/** Returns the first day of the newest `monthCount` months, or `undefined` if those are all. */
function getRangeStart(months: readonly string[], monthCount: number): LocalDate | undefined {
  return months.length > monthCount ? `${months.at(-monthCount)}-01` : undefined;
}

/** Returns the newest months of `collection`, and reads older ones until `hasEnough` is true. */
export function useLatestRecords<Name extends DatedCollection>(
  collection: Name,
  hasEnough: (records: readonly RecordOf<Name>[]) => boolean,
): LatestRecords<RecordOf<Name>> {
  const { store } = useUserSession();
  const throwError = useErrorBoundary();
  const [from, setFrom] = useState(() =>
    getRangeStart(store.listMonths(collection), PRELOADED_MONTH_COUNT),
  );
  const records = useDatedRecords(collection, { from }) ?? NO_RECORDS;
  const hasOlderRecords = from !== undefined;
  const isLoading = hasOlderRecords && !hasEnough(records);

  useEffect(() => {
    if (!isLoading) return;
    const monthCount = store.listMonths(collection, { from }).length;
    const nextFrom = getRangeStart(store.listMonths(collection), monthCount * 4);
    store.loadRecords(collection, { from: nextFrom }).then(() => setFrom(nextFrom), throwError);
  }, [isLoading, store, collection, from, throwError]);
  return { records, isLoading, hasOlderRecords };
}
