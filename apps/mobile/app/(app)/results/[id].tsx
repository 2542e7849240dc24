import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ResultScreen } from '../../../components/assessment/result/ResultScreen.tsx';
import { NotFoundScreen } from '../../../components/assessment/NotFoundScreen.tsx';
import { useRecords } from '../../../hooks/useRecords.ts';

export default function ResultRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useRecords('assessmentResults').find((candidate) => candidate.id === id);
  if (result) return <ResultScreen result={result} />;
  return (
    <NotFoundScreen
      screenTitle="Your result"
      title="This result isn’t here"
      message="It has been deleted, or hasn’t synced to this phone yet."
    />
  );
}
