import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SnapshotQueryScreen } from '../../../../components/social/common/QueryScreen.tsx';
import { EnterChallengeScreen } from '../../../../components/social/challenges/EnterChallengeScreen.tsx';
import { useChallenge } from '../../../../hooks/social/useChallenges.ts';

export default function EnterChallengeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useChallenge(id);
  return (
    <SnapshotQueryScreen title="Challenge" query={query}>
      {(challenge) => <EnterChallengeScreen challenge={challenge} />}
    </SnapshotQueryScreen>
  );
}
