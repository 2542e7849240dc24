import { getWeekStart } from '@fettle/domain/common';
import type { SetLog, TrainingSession } from '@fettle/domain/training-records';
import { updateDayCheckIns, type WorkoutChange } from '@fettle/domain/workout';
import { createSave, type Mutation, type RecordStore } from '../../storage/record-store.ts';

export type SessionUpdate = (
  stored: TrainingSession,
  setLogs: readonly SetLog[],
) => TrainingSession;

async function listPlanSaves(
  store: RecordStore,
  stored: TrainingSession,
  { date, adjustments }: TrainingSession,
): Promise<Mutation[]> {
  if (stored.adjustments.join() === adjustments.join()) return [];
  const plans = await store.loadRecords('plans', { from: getWeekStart(date), to: date });
  return plans.map((plan) =>
    createSave('plans', updateDayCheckIns(plan, date, stored.adjustments, adjustments)),
  );
}

/**
 * Applies `update` to the stored version of `session`, which can be newer than the rendered one.
 * Changed check-ins also apply to the rest of its day.
 */
export async function updateSession(
  store: RecordStore,
  { id, date }: TrainingSession,
  update: SessionUpdate,
): Promise<void> {
  const setLogs = await store.loadRecords('setLogs', { from: date, to: date });
  const sessions = await store.loadRecords('trainingSessions', { from: date, to: date });
  const stored = sessions.find((session) => session.id === id);
  if (stored?.status !== 'inProgress') return;
  const updated = update(stored, setLogs);
  const planSaves = await listPlanSaves(store, stored, updated);
  await store.commitMutations([createSave('trainingSessions', updated), ...planSaves]);
}

export async function saveSetChange(store: RecordStore, change: WorkoutChange): Promise<void> {
  const savedSet = change.addedSet ?? change.editedSet;
  // An omitted field would keep its stored value.
  if (savedSet)
    await store.saveRecord('setLogs', { assistanceKg: null, distanceM: null, ...savedSet });
  if (change.deletedSet) await store.deleteRecord('setLogs', change.deletedSet);
}
