import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryScreen } from '../../../../../components/social/common/QueryScreen.tsx';
import { MemberProgressScreen } from '../../../../../components/social/progress/MemberProgressScreen.tsx';
import { useMemberProgress } from '../../../../../hooks/social/useGroups.ts';

export default function MemberProgressRoute(): ReactNode {
  const { id, userId } = useLocalSearchParams<{ id: string; userId: string }>();
  const query = useMemberProgress(id, userId);
  return (
    <QueryScreen title="Shared progress" query={query}>
      {(member) => <MemberProgressScreen member={member} />}
    </QueryScreen>
  );
}
