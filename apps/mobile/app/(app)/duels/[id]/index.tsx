import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryScreen } from '../../../../components/social/common/QueryScreen.tsx';
import { DuelScreen } from '../../../../components/social/duels/DuelScreen.tsx';
import { useDuel } from '../../../../hooks/social/useDuels.ts';

export default function DuelRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDuel(id);
  return (
    <QueryScreen title="Duel" query={query}>
      {(duel) => <DuelScreen duel={duel} query={query} />}
    </QueryScreen>
  );
}
