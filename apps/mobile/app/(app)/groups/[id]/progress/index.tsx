import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryScreen } from '../../../../../components/social/common/QueryScreen.tsx';
import { SharedProgressScreen } from '../../../../../components/social/progress/SharedProgressScreen.tsx';
import { useGroup } from '../../../../../hooks/social/useGroups.ts';

export default function SharedProgressRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGroup(id);
  return (
    <QueryScreen title="Shared progress" query={query}>
      {(group) => <SharedProgressScreen group={group} />}
    </QueryScreen>
  );
}
