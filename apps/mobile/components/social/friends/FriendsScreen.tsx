import type { Friend } from '@fettle/domain/social';
import { type ReactNode, useState } from 'react';
import { useFriendCode } from '../../../hooks/social/useFriends.ts';
import { useSocialMutations } from '../../../hooks/social/useSocialMutations.ts';
import { Button, DetailScreen, Row } from '../../ui/index.ts';
import { CodeCard } from '../common/CodeCard.tsx';
import { QueryScreen } from '../common/QueryScreen.tsx';
import { RemovePersonButton } from '../common/RemovePersonButton.tsx';
import { DuelSetupScreen } from '../duels/DuelSetupScreen.tsx';
import { FriendList } from './FriendList.tsx';

export function FriendsScreen(): ReactNode {
  const { runMutation } = useSocialMutations();
  const friendCode = useFriendCode();
  const [opponent, setOpponent] = useState<Friend | null>(null);

  function renderCodeCard(code: string): ReactNode {
    return (
      <CodeCard
        label="Your friend code"
        code={code}
        invitation="Add me on Fettle for a duel. Open Social, then Friends, and enter this code"
        onRenew={() => runMutation((client) => client.renewFriendCode())}
      />
    );
  }

  function renderActions(friend: Friend): ReactNode {
    return (
      <Row gap={0}>
        {friend.isAddedByCode && (
          <RemovePersonButton
            person={friend}
            warning="You can’t start new duels with each other unless you share a group. To stop them adding you again, make a new code."
            onRemove={() => runMutation((client) => client.removeFriend(friend.userId))}
          />
        )}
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
          <FriendList header={renderCodeCard(code)} renderAction={renderActions} />
        </DetailScreen>
      )}
    </QueryScreen>
  );
}
