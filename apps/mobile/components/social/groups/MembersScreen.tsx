import { formatCount, formatDate, toLocalDate } from '@fettle/domain/common';
import type { GroupMember, GroupView } from '@fettle/domain/social';
import { type ReactNode, useState } from 'react';
import { useMembers } from '../../../hooks/social/useGroups.ts';
import { useSocialMutations } from '../../../hooks/social/useSocialMutations.ts';
import { useUserSession } from '../../../providers/auth-context.ts';
import { colors } from '../../../theme.ts';
import { Avatar, DetailScreen, ListRow, PageTitle, Pill, Row } from '../../ui/index.ts';
import { NameSearch, NoNameMatches } from '../common/NameSearch.tsx';
import { OwnAvatar } from '../common/OwnAvatar.tsx';
import { PagedList } from '../common/PagedList.tsx';
import { PersonButton } from '../people/PersonButton.tsx';
import type { PersonAction } from '../people/PersonSheet.tsx';

function MemberRow({ group, member }: { group: GroupView; member: GroupMember }): ReactNode {
  const { runMutation } = useSocialMutations();
  const isOwnRow = member.userId === useUserSession().account.id;
  const removal: PersonAction = {
    title: 'Remove from group',
    description: 'They can’t rejoin with the current code',
    icon: 'person-remove',
    dialog: {
      title: `Remove ${member.displayName}?`,
      message:
        'We’ll tell them, and their entries and shared results leave the group too. To let them back in, make a new invite code.',
      confirmLabel: 'Remove',
    },
    onConfirm: () => runMutation((client) => client.removeMember(group.id, member.userId)),
  };
  return (
    <ListRow
      title={isOwnRow ? 'You' : member.displayName}
      description={`Joined ${formatDate(toLocalDate(member.joinedAt), 'd MMM yyyy')}`}
      leading={isOwnRow ? <OwnAvatar size={40} /> : <Avatar name={member.displayName} size={40} />}
      trailing={
        <Row gap={0}>
          {member.userId === group.ownerId && <Pill label="Trainer" color={colors.orange} />}
          {!isOwnRow && <PersonButton person={member} actions={group.isOwner ? [removal] : []} />}
        </Row>
      }
    />
  );
}

export function MembersScreen({ group }: { group: GroupView }): ReactNode {
  const [search, setSearch] = useState('');
  const members = useMembers(group.id, search);
  const header = (
    <>
      <PageTitle overline={group.name} title={formatCount(group.memberCount, 'member')} />
      <NameSearch onSearch={setSearch} />
    </>
  );
  return (
    <DetailScreen title="Members" isScrollable={false}>
      <PagedList
        query={members}
        header={header}
        renderRow={(member) => <MemberRow group={group} member={member} />}
        emptyState={<NoNameMatches />}
      />
    </DetailScreen>
  );
}
