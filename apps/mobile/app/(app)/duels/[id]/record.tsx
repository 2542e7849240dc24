import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SnapshotQueryScreen } from '../../../../components/social/common/QueryScreen.tsx';
import { RecordDuelScreen } from '../../../../components/social/duels/RecordDuelScreen.tsx';
import { useDuel } from '../../../../hooks/social/useDuels.ts';

export default function RecordDuelRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDuel(id);
  return (
    <SnapshotQueryScreen title="Duel" query={query}>
      {(duel) => <RecordDuelScreen duel={duel} />}
    </SnapshotQueryScreen>
  );
}
