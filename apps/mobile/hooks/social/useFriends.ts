import type { Friend, FriendCodeResponse, ListPage, Person } from '@fettle/domain/social';
import {
  type PagedQuery,
  type SocialQuery,
  usePagedQuery,
  useSocialQuery,
} from './useSocialQuery.ts';

export function useFriends(search: string): PagedQuery<ListPage<Friend>> {
  return usePagedQuery({
    key: ['friends', search],
    fetchPage: (client, offset) => client.listFriends(search, offset),
    getItemId: (friend) => friend.userId,
    isTransient: search !== '',
  });
}

export function useFriendCode(): SocialQuery<FriendCodeResponse> {
  return useSocialQuery(['friend-code'], (client) => client.getFriendCode());
}

export function useBlockedPeople(): SocialQuery<Person[]> {
  return useSocialQuery(['blocked-people'], (client) => client.listBlockedPeople());
}
