import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { MissingWorkoutScreen } from '../../../components/routines/MissingWorkoutScreen.tsx';
import { RoutineEditor } from '../../../components/routines/RoutineEditor.tsx';
import { useRecords } from '../../../hooks/useRecords.ts';

export default function RoutineRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const routine = useRecords('routines').find((item) => item.id === id);
  // If another phone deletes the routine meanwhile, the editor stays and saves a new one.
  const [wasFound] = useState(routine !== undefined);
  return routine || wasFound ? <RoutineEditor routine={routine} /> : <MissingWorkoutScreen />;
}
