import { findMostUrgentDuel, getChallengePhase } from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { useCurrentInstant } from '../../hooks/social/useCurrentInstant.ts';
import { type SocialOverview, useSocialOverview } from '../../hooks/social/useSocialOverview.ts';
import { useIsOnline } from '../../hooks/useIsOnline.ts';
import { useProfile } from '../../hooks/useProfile.ts';
import { TabScreen } from '../shell/TabScreen.tsx';
import { ListCard, SectionHeader } from '../ui/index.ts';
import { ChallengeCard } from './challenges/ChallengeCard.tsx';
import { ChallengeRow } from './challenges/ChallengeRow.tsx';
import { QueryFallback, StaleNotice } from './common/QueryStates.tsx';
import { QueuedResultNotices } from './common/QueuedResultNotices.tsx';
import { DuelCard } from './duels/DuelCard.tsx';
import { DuelsSection } from './duels/DuelsSection.tsx';
import { GroupNotices } from './groups/GroupNotices.tsx';
import { GroupsSection } from './groups/GroupsSection.tsx';
import { TrainerCard } from './groups/TrainerCard.tsx';

function OverviewSections({ groups, challenges, duels }: SocialOverview): ReactNode {
  const { role } = useProfile();
  const currentTime = useCurrentInstant();
  const featuredDuel = findMostUrgentDuel(duels);
  const featuredChallenge = challenges.find(
    (challenge) => getChallengePhase(challenge, currentTime) === 'live',
  );
  const otherChallenges = challenges.filter((challenge) => challenge !== featuredChallenge);
  return (
    <>
      {featuredDuel && <DuelCard key={featuredDuel.id} duel={featuredDuel} />}
      {role === 'trainer' && <TrainerCard hasOwnGroup={groups.some(({ isOwner }) => isOwner)} />}
      {featuredChallenge && <ChallengeCard challenge={featuredChallenge} />}
      <GroupsSection groups={groups} challenges={challenges} />
      {otherChallenges.length > 0 && (
        <>
          <SectionHeader title={featuredChallenge ? 'More challenges' : 'Challenges'} />
          <ListCard>
            {otherChallenges.map((challenge) => (
              <ChallengeRow
                key={challenge.id}
                challenge={challenge}
                context={challenge.groupName}
              />
            ))}
          </ListCard>
        </>
      )}
      <DuelsSection duels={duels} featuredDuel={featuredDuel} />
    </>
  );
}

export function SocialScreen(): ReactNode {
  const overview = useSocialOverview();
  const isOnline = useIsOnline();
  return (
    <TabScreen overline="Friends and groups" title="Social" onRefresh={overview.refetch}>
      {/* `TabScreen` displays the offline notice. */}
      {isOnline && <StaleNotice query={overview} />}
      <QueuedResultNotices />
      <GroupNotices />
      {overview.data ? <OverviewSections {...overview.data} /> : <QueryFallback query={overview} />}
    </TabScreen>
  );
}
