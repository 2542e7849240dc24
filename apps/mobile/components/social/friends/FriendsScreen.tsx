import type { Friend } from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { useFriendCode } from '../../../hooks/social/useFriends.ts';
import { useSocialMutations } from '../../../hooks/social/useSocialMutations.ts';
import { DetailScreen } from '../../ui/index.ts';
import { CodeCard } from '../common/CodeCard.tsx';
import { QueryScreen } from '../common/QueryStates.tsx';
import { RemovePersonButton } from '../common/RemovePersonButton.tsx';
import { FriendList } from './FriendList.tsx';

export function FriendsScreen(): ReactNode {
  const { runMutation } = useSocialMutations();
  const friendCode = useFriendCode();

  function renderCodeCard(code: string): ReactNode {
    return (
      <CodeCard
        label="Your friend code"
        code={code}
        invitation="Add me on Fettle for a duel. Open Social, then Friends, and enter"
        onRenew={() => runMutation((client) => client.renewFriendCode())}
      />
    );
  }

  function renderRemoveButton(friend: Friend): ReactNode {
    if (!friend.isAddedByCode) return null;
    return (
      <RemovePersonButton
        person={friend}
        warning="You can’t start new duels with each other unless you share a group. To stop them adding you again, make a new code."
        onRemove={() => runMutation((client) => client.removeFriend(friend.userId))}
      />
    );
  }

  return (
    <QueryScreen title="Friends" query={friendCode}>
      {({ code }) => (
        <DetailScreen title="Friends" isScrollable={false}>
          <FriendList header={renderCodeCard(code)} renderAction={renderRemoveButton} />
        </DetailScreen>
      )}
    </QueryScreen>
  );
}
