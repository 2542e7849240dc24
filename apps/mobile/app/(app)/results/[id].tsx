import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NotFoundScreen } from '../../../components/assessment/NotFoundScreen.tsx';
import { ResultScreen } from '../../../components/assessment/result/ResultScreen.tsx';
import { ResultSharing } from '../../../components/social/ResultSharing.tsx';
import { ShareConfirmation } from '../../../components/social/ShareConfirmation.tsx';
import { useRecords } from '../../../hooks/useRecords.ts';

export default function ResultRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useRecords('assessmentResults').find((candidate) => candidate.id === id);
  return (
    <>
      {result ? (
        <ResultScreen result={result} sharing={<ResultSharing result={result} />} />
      ) : (
        <NotFoundScreen
          screenTitle="Your result"
          title="This result isn’t here"
          message="It has been deleted, or hasn’t synced to this phone yet."
        />
      )}
      <ShareConfirmation key={id} resultId={id} />
    </>
  );
}
