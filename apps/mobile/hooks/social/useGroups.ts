import type {
  GroupMember,
  GroupNotice,
  GroupView,
  ListPage,
  MemberProgress,
  SharedResult,
} from '@fettle/domain/social';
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
  return useSocialQuery(['group', groupId], (client) => client.getGroup(groupId), { seed });
}

export function useMembers(groupId: string, search: string): PagedQuery<ListPage<GroupMember>> {
  return usePagedQuery({
    key: ['members', groupId, search],
    fetchPage: (client, offset) => client.listMembers(groupId, search, offset),
    getItemId: (member) => member.userId,
    isTransient: search !== '',
  });
}

export function useGroupNotices(): SocialQuery<GroupNotice[]> {
  return useSocialQuery(['notices'], (client) => client.listNotices());
}

// Shared progress is transient. A cached copy would stay on the trainer's phone after unsharing.

export function useProgress(groupId: string, search: string): PagedQuery<ListPage<MemberProgress>> {
  return usePagedQuery({
    key: ['progress', groupId, search],
    fetchPage: (client, offset) => client.listProgress(groupId, search, offset),
    getItemId: (member) => member.userId,
    isTransient: true,
  });
}

export function useMemberProgress(groupId: string, userId: string): SocialQuery<MemberProgress> {
  return useSocialQuery(
    ['member-progress', groupId, userId],
    (client) => client.getMemberProgress(groupId, userId),
    { isTransient: true },
  );
}

export function useSharedResults(groupId: string): PagedQuery<ListPage<SharedResult>> {
  return usePagedQuery({
    key: ['shared-results', groupId],
    fetchPage: (client, offset) => client.listSharedResults(groupId, offset),
    getItemId: (result) => result.userId + result.resultId,
    isTransient: true,
  });
}
