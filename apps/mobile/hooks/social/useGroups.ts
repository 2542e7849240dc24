import type { GroupMember, GroupView, ListPage, SharedResult } from '@fettle/domain/social';
import {
  type PagedQuery,
  type SocialQuery,
  usePagedQuery,
  useSocialQuery,
} from './useSocialQuery.ts';

export function useGroups(): SocialQuery<GroupView[]> {
  return useSocialQuery(['groups'], (client) => client.listGroups());
}

export function useGroup(groupId: string): SocialQuery<GroupView> {
  const { data, dataUpdatedAt } = useGroups();
  const seed = { data: data?.find(({ id }) => id === groupId), dataUpdatedAt };
  return useSocialQuery(['group', groupId], (client) => client.getGroup(groupId), seed);
}

export function useMembers(groupId: string, search: string): PagedQuery<ListPage<GroupMember>> {
  return usePagedQuery({
    key: ['members', groupId, search],
    fetchPage: (client, offset) => client.listMembers(groupId, search, offset),
    getItemId: (member) => member.userId,
    isTransient: search !== '',
  });
}

export function useSharedResults(groupId: string): PagedQuery<ListPage<SharedResult>> {
  return usePagedQuery({
    key: ['shared-results', groupId],
    fetchPage: (client, offset) => client.listSharedResults(groupId, offset),
    getItemId: (result) => result.userId + result.resultId,
    // A cached copy would keep a result on the trainer's phone after it is unshared.
    isTransient: true,
  });
}
