import type { SetLog, TrainingSession } from '@fettle/domain/training-records';
import type { RecordStore } from '../../storage/record-store.ts';

/** Applies `update` to the stored version of `session`, which can be newer than the rendered one. */
export async function updateSession(
  store: RecordStore,
  { id, date }: TrainingSession,
  update: (stored: TrainingSession, setLogs: readonly SetLog[]) => TrainingSession,
): Promise<void> {
  const setLogs = await store.loadRecords('setLogs', { from: date, to: date });
  const sessions = await store.loadRecords('trainingSessions', { from: date, to: date });
  const stored = sessions.find((session) => session.id === id);
  if (stored?.status !== 'inProgress') return;
  await store.saveRecord('trainingSessions', update(stored, setLogs));
}
