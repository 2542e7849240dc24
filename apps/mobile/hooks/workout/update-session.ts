import type { TrainingSession } from '@fettle/domain/workout';
import type { RecordStore } from '../../storage/record-store.ts';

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
