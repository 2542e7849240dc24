import type { Person } from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { useBlockedPeople } from '../../../hooks/social/useFriends.ts';
import { useSocialMutations } from '../../../hooks/social/useSocialMutations.ts';
import { colors } from '../../../theme.ts';
import {
  Avatar,
  Button,
  DetailScreen,
  EmptyState,
  ListCard,
  ListRow,
  Text,
} from '../../ui/index.ts';
import { QueryFallback, StaleNotice } from '../common/QueryStates.tsx';

function BlockedPeopleList({ people }: { people: Person[] }): ReactNode {
  const { runMutation } = useSocialMutations();
  if (people.length === 0) {
    return (
      <EmptyState
        icon="ban"
        title="Nobody is blocked"
        message="To block someone, tap the three dots beside their name."
      />
    );
  }
  return (
    <>
      <Text color={colors.mutedText}>
        They can’t add or challenge you, and their names are hidden in your rankings and duels.
      </Text>
      <ListCard>
        {people.map(({ userId, displayName }) => (
          <ListRow
            key={userId}
            title={displayName}
            leading={<Avatar name={displayName} size={40} />}
            trailing={
              <Button
                label="Unblock"
                aria-label={`Unblock ${displayName}`}
                variant="secondary"
                size="small"
                onPress={() => runMutation((client) => client.setBlocking(userId, false))}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}

export function BlockedPeopleScreen(): ReactNode {
  const query = useBlockedPeople();
  return (
    <DetailScreen title="Blocked people">
      <StaleNotice query={query} />
      {query.data ? <BlockedPeopleList people={query.data} /> : <QueryFallback query={query} />}
    </DetailScreen>
  );
}
