import { indexSessions, type TrainingHistory } from '@fettle/domain/loads';
import type { TrainingSession } from '@fettle/domain/workout';
import type { RecordStore } from '../../storage/record-store.ts';

/** Reads every stored month. */
export async function loadTrainingHistory(store: RecordStore): Promise<TrainingHistory> {
  const index = indexSessions(await store.loadRecords('trainingSessions'));
  return { index, setLogs: await store.loadRecords('setLogs') };
}

/** Applies `update` to the stored version of `session`, which can be newer than the rendered one. */
export async function updateSession(
  store: RecordStore,
  { id, date }: TrainingSession,
  update: (stored: TrainingSession) => TrainingSession,
): Promise<void> {
  const sessions = await store.loadRecords('trainingSessions', { from: date, to: date });
  const stored = sessions.find((session) => session.id === id);
  if (stored?.status === 'inProgress') await store.saveRecord('trainingSessions', update(stored));
}
