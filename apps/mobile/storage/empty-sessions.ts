import { getMonth } from '@fettle/domain/common';
import { collectPerformedIds, isEmptySession } from '@fettle/domain/past-workouts';
import type { SetLog, TrainingSession } from '@fettle/domain/training-records';
import type { RecordStore } from './record-store.ts';

const performedIdsByPartition = new WeakMap<readonly SetLog[], Set<string>>();

/** True for a finished `session` without sets. False while its month is not in memory. */
export function isKnownEmptySession(store: RecordStore, session: TrainingSession): boolean {
  const partition = store.getPartition('setLogs', getMonth(session.date));
  if (!partition) return false;
  const performedIds = performedIdsByPartition.get(partition) ?? collectPerformedIds(partition);
  performedIdsByPartition.set(partition, performedIds);
  return isEmptySession(session, performedIds);
}
