import { formatCount } from '@fettle/domain/common';
import type { ChallengeView, GroupView } from '@fettle/domain/social';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, ListCard, ListRow, SectionHeader } from '../../ui/index.ts';
import { GroupIcon } from './GroupIcon.tsx';

const JOIN_ACTION = {
  label: 'Join with code',
  icon: 'add',
  onPress: () => router.navigate('/groups/join'),
} as const;

function describeGroup(group: GroupView, challenges: ChallengeView[]): string {
  const challengeCount = challenges.filter(({ groupId }) => groupId === group.id).length;
  const members = formatCount(group.memberCount, 'member');
  return challengeCount === 0
    ? members
    : `${members} · ${formatCount(challengeCount, 'challenge')}`;
}

interface GroupsSectionProps {
  groups: GroupView[];
  challenges: ChallengeView[];
}

export function GroupsSection({ groups, challenges }: GroupsSectionProps): ReactNode {
  if (groups.length === 0) {
    return (
      <EmptyState
        icon="people"
        title="No groups yet"
        message="Got a code from your gym or trainer? Join to enter their challenges and see where you rank."
        action={JOIN_ACTION}
      />
    );
  }
  return (
    <>
      <SectionHeader title="Groups" action={JOIN_ACTION} />
      <ListCard>
        {groups.map((group) => (
          <ListRow
            key={group.id}
            title={group.name}
            description={describeGroup(group, challenges)}
            leading={<GroupIcon name={group.name} />}
            onPress={() => router.navigate(`/groups/${group.id}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
