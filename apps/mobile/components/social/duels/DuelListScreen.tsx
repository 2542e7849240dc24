import type { ReactNode } from 'react';
import { useDuels } from '../../../hooks/social/useDuels.ts';
import { colors } from '../../../theme.ts';
import { DetailScreen, EmptyState, IconButton, PageTitle } from '../../ui/index.ts';
import { PagedList } from '../common/PagedList.tsx';
import { DuelRow } from './DuelRow.tsx';
import { NEW_DUEL_ACTION } from './DuelsSection.tsx';

export function DuelListScreen(): ReactNode {
  const duels = useDuels();
  const emptyState = (
    <EmptyState
      icon="flash"
      color={colors.amber}
      title="No duels yet"
      message="Challenge a friend to a test that the camera counts."
      action={NEW_DUEL_ACTION}
    />
  );
  return (
    <DetailScreen
      title="Duels"
      headerAction={<IconButton {...NEW_DUEL_ACTION} />}
      isScrollable={false}
    >
      <PagedList
        query={duels}
        header={
          <PageTitle title="All duels" description="Open duels first, then the most recent." />
        }
        renderRow={(duel) => <DuelRow duel={duel} />}
        emptyState={emptyState}
      />
    </DetailScreen>
  );
}
