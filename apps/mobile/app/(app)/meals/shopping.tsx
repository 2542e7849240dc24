import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ShoppingListScreen } from '../../../components/nutrition/ShoppingListScreen.tsx';

export default function ShoppingListRoute(): ReactNode {
  const { week } = useLocalSearchParams<{ week?: string }>();
  return <ShoppingListScreen initialWeek={week === 'next' ? 'next' : 'current'} />;
}
