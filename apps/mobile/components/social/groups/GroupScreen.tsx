import { formatTestName } from '@fettle/domain/assessment';
import { formatCount } from '@fettle/domain/common';
import type { GroupView } from '@fettle/domain/social';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useGroupChallenges } from '../../../hooks/social/useChallenges.ts';
import { useSocialMutations } from '../../../hooks/social/useSocialMutations.ts';
import { colors } from '../../../theme.ts';
import {
  DetailScreen,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  PageTitle,
  SectionHeader,
} from '../../ui/index.ts';
import { ChallengeRow } from '../challenges/ChallengeRow.tsx';
import { CodeCard } from '../common/CodeCard.tsx';
import { PagedList } from '../common/PagedList.tsx';
import { ReportButton } from '../common/ReportButton.tsx';
import { GroupExitButton } from './GroupExitButton.tsx';
import { GroupIcon } from './GroupIcon.tsx';

function GroupHeader({ group }: { group: GroupView }): ReactNode {
  const { runMutation } = useSocialMutations();
  const { id, name, isOwner, inviteCode } = group;
  const newChallengeAction = {
    label: 'New challenge',
    icon: 'add',
    onPress: () => router.navigate(`/challenges/new?groupId=${id}`),
  } as const;
  return (
    <>
      <PageTitle
        title={name}
        description={isOwner ? 'You run this group' : `Run by ${group.ownerName}`}
        trailing={<GroupIcon name={name} size={56} />}
      />
      {inviteCode !== null && (
        <CodeCard
          label="Invite code"
          code={inviteCode}
          invitation={`Join ${name} on Fettle. Open Social, tap “Join with code” and enter this code`}
          onRenew={() =>
            runMutation((client, cache) => client.renewInviteCode(id).then(cache.saveGroup))
          }
        />
      )}
      <ListCard>
        <ListRow
          title="Members"
          description={formatCount(group.memberCount, 'person', 'people')}
          leading={<IconTile name="people" color={colors.blue} />}
          onPress={() => router.navigate(`/groups/${id}/members`)}
        />
        <ListRow
          title="Shared progress"
          description={isOwner ? 'Results members chose to share' : 'What your trainer can see'}
          leading={<IconTile name="trending-up" color={colors.green} />}
          onPress={() => router.navigate(`/groups/${id}/progress`)}
        />
      </ListCard>
      <SectionHeader title="Challenges" action={isOwner ? newChallengeAction : undefined} />
    </>
  );
}

export function GroupScreen({ group }: { group: GroupView }): ReactNode {
  const challenges = useGroupChallenges(group.id);
  const emptyMessage = group.isOwner
    ? 'Start one to give your members something to aim for.'
    : `When ${group.ownerName} starts one, you’ll find it here.`;
  return (
    <DetailScreen
      title="Group"
      headerAction={!group.isOwner && <ReportButton subjectType="group" subjectId={group.id} />}
      isScrollable={false}
    >
      <PagedList
        query={challenges}
        header={<GroupHeader group={group} />}
        renderRow={(challenge) => (
          <ChallengeRow
            challenge={challenge}
            context={formatTestName(challenge.testCode, challenge.variant)}
          />
        )}
        emptyState={
          <EmptyState
            icon="trophy"
            color={colors.amber}
            title="No challenges yet"
            message={emptyMessage}
          />
        }
        footer={<GroupExitButton group={group} />}
      />
    </DetailScreen>
  );
}
