import { formatTimestamp } from '@fettle/domain/common';
import {
  describeDuel,
  type DuelView,
  formatTimeLeft,
  getDuelStep,
  isDuelActionRequired,
} from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { useCurrentInstant } from '../../../hooks/social/useCurrentInstant.ts';
import { type SocialQuery, useSocialRefresh } from '../../../hooks/social/useSocialQuery.ts';
import { useToday } from '../../../hooks/useClock.ts';
import { useProfile } from '../../../hooks/useProfile.ts';
import { colors } from '../../../theme.ts';
import { Card, DetailScreen, IconTile, ListCard, ListRow, PageTitle } from '../../ui/index.ts';
import { StaleNotice } from '../common/QueryStates.tsx';
import { QueuedResultNotices } from '../common/QueuedResultNotices.tsx';
import { TestSummaryRow } from '../common/TestSummaryRow.tsx';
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
  const refreshQueries = useSocialRefresh();
  return (
    <DetailScreen title="Duel" footer={renderActions(duel)} onRefresh={refreshQueries}>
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
            description={`Results must arrive by ${deadline}`}
            leading={<IconTile name="hourglass" color={colors.amber} size={44} />}
          />
        )}
        <ListRow
          title="Counted by camera"
          description="No video is saved or sent"
          leading={<IconTile name="shield-checkmark" color={colors.green} size={44} />}
        />
      </ListCard>
    </DetailScreen>
  );
}
