import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecipeScreen } from '../../../../components/nutrition/RecipeScreen.tsx';

export default function RecipeRoute(): ReactNode {
  const { date, code } = useLocalSearchParams<{ date: string; code: string }>();
  return <RecipeScreen date={date} mealCode={code} />;
}
