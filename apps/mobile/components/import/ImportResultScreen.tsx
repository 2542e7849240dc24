import {
  type ExportedWorkout,
  getWorkoutDate,
  listRepeatedWorkouts,
  type WorkoutImport,
} from '@fettle/domain/workout-import';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecords } from '../../hooks/useRecords.ts';
import type { OpenedExport } from '../../storage/workout-import.ts';
import { Button, DetailScreen, ListCard, PageTitle, SectionHeader, Text } from '../ui/index.ts';
import { ImportRow } from './ImportRow.tsx';
import { RoutineOffer } from './RoutineOffer.tsx';

interface ImportResultScreenProps {
  opened: OpenedExport;
  workouts: readonly ExportedWorkout[];
  onUndo: (record: WorkoutImport) => Promise<void>;
}

export function ImportResultScreen({
  opened,
  workouts,
  onUndo,
}: ImportResultScreenProps): ReactNode {
  const record = useRecords('workoutImports').find(({ id }) => id === opened.importFields.id);
  const keptWorkouts = workouts.filter((workout) => !opened.getIdentity(workout).isDeleted);
  const offers = listRepeatedWorkouts(keptWorkouts).map((workout) => ({
    sessionId: opened.getIdentity(workout).id,
    date: getWorkoutDate(workout),
  }));
  return (
    <DetailScreen
      title="Import workouts"
      footer={<Button label="See your history" onPress={() => router.dismissTo('/history')} />}
    >
      <PageTitle
        overline="Imported"
        title="Your history is here"
        description="Your next loads follow what you last lifted, and are lighter after a long break."
      />
      {record && (
        <ListCard>
          <ImportRow record={record} onUndo={onUndo} />
        </ListCard>
      )}
      {offers.length > 0 && (
        <>
          <SectionHeader title="Workouts you repeat" />
          <Text variant="caption">Save one as a routine, and start it from Your plan.</Text>
          <ListCard>
            {offers.map((offer) => (
              <RoutineOffer key={offer.sessionId} {...offer} />
            ))}
          </ListCard>
        </>
      )}
    </DetailScreen>
  );
}
