import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AddFoodScreen } from '../../../components/nutrition/AddFoodScreen.tsx';

export default function AddFoodRoute(): ReactNode {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <AddFoodScreen dateParameter={date} />;
}
