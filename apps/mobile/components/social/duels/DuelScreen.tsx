import { formatTimestamp } from '@fettle/domain/common';
import {
  canCancelDuel,
  describeDuel,
  type DuelView,
  formatTimeLeft,
  getDuelStep,
  isDuelActionRequired,
} from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { useTestExclusion } from '../../../hooks/social/useCompetitionTest.ts';
import { useCurrentInstant } from '../../../hooks/social/useCurrentInstant.ts';
import { useSocialCache } from '../../../hooks/social/useSocialCache.ts';
import type { SocialQuery } from '../../../hooks/social/useSocialQuery.ts';
import { useToday } from '../../../hooks/useClock.ts';
import { useProfile } from '../../../hooks/useProfile.ts';
import { colors } from '../../../theme.ts';
import { Card, DetailScreen, IconTile, ListCard, ListRow, PageTitle } from '../../ui/index.ts';
import { StaleNotice } from '../common/QueryStates.tsx';
import { QueuedResultNotices } from '../common/QueuedResultNotices.tsx';
import { TestSummaryRow } from '../common/TestSummaryRow.tsx';
import { PersonButton } from '../people/PersonButton.tsx';
import { CancelDuelButton } from './CancelDuelButton.tsx';
import { ClosedDuelActions } from './ClosedDuelActions.tsx';
import { DuelScoreboard } from './DuelScoreboard.tsx';
import { OpenDuelActions } from './OpenDuelActions.tsx';

function renderActions(duel: DuelView): ReactNode {
  if (isDuelActionRequired(duel)) return <OpenDuelActions duel={duel} />;
  if (getDuelStep(duel) === 'closed' && duel.rival)
    return <ClosedDuelActions duel={duel} rival={duel.rival} />;
  return null;
}

interface DuelScreenProps {
  duel: DuelView;
  /** The source of `duel`. */
  query: SocialQuery<DuelView>;
}

export function DuelScreen({ duel, query }: DuelScreenProps): ReactNode {
  const { headline, detail } = describeDuel(duel, useProfile().units);
  const timeLeft = formatTimeLeft(duel.expiresAt, useCurrentInstant());
  const deadline = formatTimestamp(duel.expiresAt, useToday());
  const isOpen = getDuelStep(duel) !== 'closed';
  const { refreshQueries } = useSocialCache();
  // For a test that the member is not offered, `OpenDuelActions` has the cancel button.
  const isCancelInFooter = useTestExclusion(duel) !== null && isDuelActionRequired(duel);
  return (
    <DetailScreen
      title="Duel"
      headerAction={duel.rival && <PersonButton person={duel.rival} />}
      footer={renderActions(duel)}
      onRefresh={refreshQueries}
    >
      <StaleNotice query={query} />
      <QueuedResultNotices targetId={duel.id} />
      <PageTitle title={headline} description={detail} />
      <Card>
        <DuelScoreboard duel={duel} ownName="You" />
      </Card>
      <ListCard>
        <TestSummaryRow test={duel} />
        {isOpen && (
          <ListRow
            title={timeLeft}
            description={`Record by ${deadline}`}
            leading={<IconTile name="hourglass" color={colors.amber} size={44} />}
          />
        )}
        <ListRow
          title="Counted by camera"
          description="No video is saved or sent"
          leading={<IconTile name="shield-checkmark" color={colors.green} size={44} />}
        />
      </ListCard>
      {canCancelDuel(duel) && !isCancelInFooter && <CancelDuelButton duel={duel} />}
    </DetailScreen>
  );
}
