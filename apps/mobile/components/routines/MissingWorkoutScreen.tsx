import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DetailScreen, EmptyState } from '../ui/index.ts';

export function MissingWorkoutScreen(): ReactNode {
  return (
    <DetailScreen title="Workout">
      <EmptyState
        icon="barbell"
        title="We can’t find that workout"
        message="It may have been deleted, or your plan has changed."
        action={{ label: 'See your plan', onPress: () => router.replace('/plan') }}
      />
    </DetailScreen>
  );
}
