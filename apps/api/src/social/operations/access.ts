import type { Group } from '@fettle/domain/social';
import { createSocialError } from './errors.ts';
import type { RequestScope } from './scope.ts';
import type { SocialProfile } from './store.ts';

export async function requireProfile({ store, userId }: RequestScope): Promise<SocialProfile> {
  const profile = await store.findProfile(userId);
  if (!profile) throw createSocialError('profile_required');
  return profile;
}

export async function requireMembership(
  { store, userId }: RequestScope,
  groupId: string,
): Promise<Group> {
  const group = await store.findGroup(groupId);
  if (!group || !(await store.isMember(groupId, userId))) {
    throw createSocialError('group_not_found');
  }
  return group;
}

export async function requireOwnership(scope: RequestScope, groupId: string): Promise<Group> {
  const group = await requireMembership(scope, groupId);
  if (group.ownerId !== scope.userId) throw createSocialError('owner_required');
  return group;
}
