import type { SetLog } from '@fettle/domain/training-records';
import { type ExerciseLog, hasUnratedSets, listUnratedSets } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { useUserSession } from '../../../providers/auth-context.ts';
import { useToasts } from '../../../providers/toast-context.ts';
import { createSave } from '../../../storage/record-store.ts';
import { Text } from '../../ui/index.ts';
import { EffortPicker } from '../sets/EffortPicker.tsx';
import { SetCard } from '../sets/SetCard.tsx';

/** Asks for one rating for each exercise that has unrated sets, one exercise at a time. */
export function RatingPrompt({
  exerciseLogs,
}: {
  exerciseLogs: readonly ExerciseLog[];
}): ReactNode {
  const { store } = useUserSession();
  const { showToast } = useToasts();
  const unratedLogs = exerciseLogs.filter(hasUnratedSets);
  const [currentLog] = unratedLogs;
  if (!currentLog) return null;
  const { exercise } = currentLog;
  const unratedSets = listUnratedSets(currentLog);

  function saveRating(rpe: SetLog['rpe']): Promise<void> {
    return store.commitMutations(unratedSets.map((set) => createSave('setLogs', { ...set, rpe })));
  }

  async function rateExercise(rpe: SetLog['rpe']): Promise<void> {
    await saveRating(rpe);
    showToast({
      message: `${exercise.name}: effort ${rpe}.`,
      action: { label: 'Undo', onPress: () => saveRating(null) },
    });
  }

  return (
    <SetCard title={exercise.name} hint={`${unratedLogs.length} to rate`}>
      <Text>How hard was it? A rating lets Fettle adjust your next workout sooner.</Text>
      <EffortPicker measure={exercise.measure} value={null} onChange={rateExercise} />
    </SetCard>
  );
}
