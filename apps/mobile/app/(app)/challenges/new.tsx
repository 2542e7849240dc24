import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewChallengeScreen } from '../../../components/social/challenges/NewChallengeScreen.tsx';
import { QueryScreen } from '../../../components/social/common/QueryScreen.tsx';
import { useGroups } from '../../../hooks/social/useGroups.ts';

export default function NewChallengeRoute(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId?: string }>();
  const query = useGroups();
  return (
    <QueryScreen title="New challenge" query={query}>
      {(groups) => <NewChallengeScreen groups={groups} preferredGroupId={groupId} />}
    </QueryScreen>
  );
}
