import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryScreen } from '../../../../components/social/common/QueryScreen.tsx';
import { GroupScreen } from '../../../../components/social/groups/GroupScreen.tsx';
import { useGroup } from '../../../../hooks/social/useGroups.ts';

export default function GroupRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGroup(id);
  return (
    <QueryScreen title="Group" query={query}>
      {(group) => <GroupScreen group={group} />}
    </QueryScreen>
  );
}
