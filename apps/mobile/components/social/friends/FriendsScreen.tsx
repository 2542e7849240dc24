import { formatCount } from '@fettle/domain/common';
import type { Friend } from '@fettle/domain/social';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useBlockedPeople, useFriendCode } from '../../../hooks/social/useFriends.ts';
import { useSocialMutations } from '../../../hooks/social/useSocialMutations.ts';
import { colors } from '../../../theme.ts';
import { Button, DetailScreen, IconTile, ListCard, ListRow, Row } from '../../ui/index.ts';
import { CodeCard } from '../common/CodeCard.tsx';
import { QueryScreen } from '../common/QueryScreen.tsx';
import { DuelSetupScreen } from '../duels/DuelSetupScreen.tsx';
import { FriendList } from '../people/FriendList.tsx';
import { PersonButton } from '../people/PersonButton.tsx';
import type { PersonAction } from '../people/PersonSheet.tsx';

function BlockedPeopleLink(): ReactNode {
  const blockedCount = useBlockedPeople().data?.length ?? 0;
  if (blockedCount === 0) return null;
  return (
    <ListCard>
      <ListRow
        title="Blocked people"
        description={formatCount(blockedCount, 'person', 'people')}
        leading={<IconTile name="ban" color={colors.mutedText} />}
        onPress={() => router.navigate('/friends/blocked')}
      />
    </ListCard>
  );
}

export function FriendsScreen(): ReactNode {
  const { runMutation } = useSocialMutations();
  const friendCode = useFriendCode();
  const [opponent, setOpponent] = useState<Friend | null>(null);

  function renderHeader(code: string): ReactNode {
    return (
      <>
        <CodeCard
          label="Your friend code"
          code={code}
          invitation="Add me on Fettle for a duel. Open Social, then Friends, and enter this code"
          onRenew={() => runMutation((client) => client.renewFriendCode())}
        />
        <BlockedPeopleLink />
      </>
    );
  }

  function renderActions(friend: Friend): ReactNode {
    const removal: PersonAction = {
      title: 'Remove friend',
      description: 'They can add you again with your code',
      icon: 'person-remove',
      dialog: {
        title: `Remove ${friend.displayName}?`,
        message: 'You can’t start new duels with each other unless you share a group.',
        confirmLabel: 'Remove',
      },
      onConfirm: () => runMutation((client) => client.removeFriend(friend.userId)),
    };
    return (
      <Row gap={0}>
        <PersonButton person={friend} actions={friend.isAddedByCode ? [removal] : []} />
        <Button
          label="Duel"
          aria-label={`Duel ${friend.displayName}`}
          variant="secondary"
          size="small"
          onPress={() => setOpponent(friend)}
        />
      </Row>
    );
  }

  if (opponent) return <DuelSetupScreen opponent={opponent} onBack={() => setOpponent(null)} />;
  return (
    <QueryScreen title="Friends" query={friendCode}>
      {({ code }) => (
        <DetailScreen title="Friends" isScrollable={false}>
          <FriendList header={renderHeader(code)} renderAction={renderActions} />
        </DetailScreen>
      )}
    </QueryScreen>
  );
}
