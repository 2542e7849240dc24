import { type LiftValues, listChangedLifts } from '@fettle/domain/loads';
import { createDeletion } from '@fettle/domain/sync';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { createSave, type Mutation } from '../../storage/record-store.ts';

/** Returns a function that replaces the calibration of each changed lift. */
export function useSaveCalibrations(): (lifts: readonly LiftValues[]) => Promise<void> {
  const { clock, generateId } = useServices();
  const { store } = useUserSession();

  function listMutations({ exerciseCode, weightKg, reps }: LiftValues): Mutation[] {
    const stored = store
      .getRecords('calibrations')
      .filter((record) => record.exerciseCode === exerciseCode);
    const deletions = stored.map((record) => createDeletion('calibrations', record));
    if (weightKg === null || reps === null) return deletions;
    const at = clock.getCurrentTime().toISOString();
    return [
      ...deletions,
      createSave('calibrations', { id: generateId(), exerciseCode, weightKg, reps, at }),
    ];
  }

  return (lifts) =>
    store.commitMutations(
      listChangedLifts(lifts, store.getRecords('calibrations')).flatMap(listMutations),
    );
}
