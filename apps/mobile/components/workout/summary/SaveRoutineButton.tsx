import type { TrainingSession } from '@fettle/domain/training-records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/index.ts';

export function SaveRoutineButton({ session }: { session: TrainingSession }): ReactNode {
  return (
    <Button
      label={session.routineId ? 'Save as a new routine' : 'Save as routine'}
      icon="bookmark-outline"
      variant="outlined"
      size="medium"
      onPress={() => router.navigate(`/routines/from/${session.id}`)}
    />
  );
}
