import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryScreen } from '../../../../components/social/common/QueryScreen.tsx';
import { MembersScreen } from '../../../../components/social/groups/MembersScreen.tsx';
import { useGroup } from '../../../../hooks/social/useGroups.ts';

export default function MembersRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGroup(id);
  return (
    <QueryScreen title="Members" query={query}>
      {(group) => <MembersScreen group={group} />}
    </QueryScreen>
  );
}
