import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryScreen } from '../../../../components/social/common/QueryScreen.tsx';
import { ChallengeScreen } from '../../../../components/social/challenges/ChallengeScreen.tsx';
import { useChallenge } from '../../../../hooks/social/useChallenges.ts';

export default function ChallengeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useChallenge(id);
  return (
    <QueryScreen title="Challenge" query={query}>
      {(challenge) => <ChallengeScreen challenge={challenge} />}
    </QueryScreen>
  );
}
