import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ExerciseScreen } from '../../../components/exercise-details/ExerciseScreen.tsx';

export default function ExerciseRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <ExerciseScreen exerciseCode={code} />;
}
