import type { Friend } from '@fettle/domain/social';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useFriends } from '../../../hooks/social/useFriends.ts';
import { colors } from '../../../theme.ts';
import { Avatar, EmptyState, ListRow, SectionHeader } from '../../ui/index.ts';
import { NameSearch, NoNameMatches } from '../common/NameSearch.tsx';
import { PagedList } from '../common/PagedList.tsx';

const ADD_FRIEND_ACTION = {
  label: 'Add by code',
  icon: 'add',
  onPress: () => router.navigate('/friends/add'),
} as const;

function NoFriends(): ReactNode {
  return (
    <EmptyState
      icon="person-add"
      color={colors.blue}
      title="No friends yet"
      message="Add a friend with their code. People in your groups appear here too."
    />
  );
}

interface FriendListProps {
  header: ReactNode;
  onSelect?: (friend: Friend) => void;
  /** Renders a control at the end of a row. Do not combine it with `onSelect`. */
  renderAction?: (friend: Friend) => ReactNode;
}

export function FriendList({ header, onSelect, renderAction }: FriendListProps): ReactNode {
  const [search, setSearch] = useState('');
  const friends = useFriends(search);
  const hasNoFriends = search === '' && friends.data?.items.length === 0;
  return (
    <PagedList
      query={friends}
      header={
        <>
          {header}
          <SectionHeader title="Friends" action={ADD_FRIEND_ACTION} />
          {!hasNoFriends && <NameSearch onSearch={setSearch} />}
        </>
      }
      renderRow={(friend) => (
        <ListRow
          title={friend.displayName}
          description={friend.isAddedByCode ? 'Added by code' : 'In a group with you'}
          leading={<Avatar name={friend.displayName} size={40} />}
          trailing={renderAction?.(friend)}
          onPress={onSelect && (() => onSelect(friend))}
        />
      )}
      emptyState={hasNoFriends ? <NoFriends /> : <NoNameMatches />}
    />
  );
}
