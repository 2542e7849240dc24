import {
  type GroupRequest,
  type GroupView,
  MAX_GROUP_COUNT,
  MAX_GROUP_MEMBER_COUNT,
  toGroupView,
} from '@fettle/domain/social';
import { createSocialError } from '../errors.ts';
import { requireMembership, requireOwnership, requireProfile } from './access.ts';
import { generateUnusedCode } from './codes.ts';
import { type RequestScope, runWithLocks } from './scope.ts';

export async function listGroupViews({ store, userId }: RequestScope): Promise<GroupView[]> {
  const groups = await store.listGroups(userId);
  return groups.map((group) => toGroupView(group, userId));
}

export async function getGroupView(scope: RequestScope, groupId: string): Promise<GroupView> {
  const group = (await listGroupViews(scope)).find(({ id }) => id === groupId);
  if (!group) throw createSocialError('group_not_found');
  return group;
}

async function addMembership(
  { store, userId, currentTime }: RequestScope,
  groupId: string,
): Promise<void> {
  const groups = await store.listGroups(userId);
  if (groups.some(({ id }) => id === groupId)) return;
  if (groups.length >= MAX_GROUP_COUNT) throw createSocialError('group_limit');
  if ((await store.countMembers(groupId)) >= MAX_GROUP_MEMBER_COUNT) {
    throw createSocialError('group_full');
  }
  await store.insertMembership({ groupId, userId, joinedAt: currentTime });
}

/** Returns the caller's own group named `name` if there is one, so a retry creates no second. */
export function createGroup(request: RequestScope, { name }: GroupRequest): Promise<GroupView> {
  return runWithLocks(request, [request.userId], async (scope) => {
    const { role } = await requireProfile(scope);
    if (role !== 'trainer') throw createSocialError('trainer_required');
    const groups = await listGroupViews(scope);
    const storedGroup = groups.find((group) => group.isOwner && group.name === name);
    if (storedGroup) return storedGroup;

    const id = crypto.randomUUID();
    const inviteCode = await generateUnusedCode(scope.store.findGroupByInviteCode);
    await scope.store.saveGroup({ id, name, ownerId: scope.userId, inviteCode });
    await addMembership(scope, id);
    return getGroupView(scope, id);
  });
}

export async function joinGroup(request: RequestScope, inviteCode: string): Promise<GroupView> {
  const group = await request.store.findGroupByInviteCode(inviteCode);
  if (!group) throw createSocialError('invite_code_not_found');

  return runWithLocks(request, [request.userId, group.id], async (scope) => {
    await requireProfile(scope);
    // The group can be closed, or its code renewed, before the locks are acquired.
    const lockedGroup = await scope.store.findGroup(group.id);
    if (lockedGroup?.inviteCode !== inviteCode) throw createSocialError('invite_code_not_found');
    await addMembership(scope, group.id);
    return getGroupView(scope, group.id);
  });
}

export function renewInviteCode(request: RequestScope, groupId: string): Promise<GroupView> {
  return runWithLocks(request, [groupId], async (scope) => {
    const group = await requireOwnership(scope, groupId);
    const inviteCode = await generateUnusedCode(scope.store.findGroupByInviteCode);
    await scope.store.saveGroup({ ...group, inviteCode });
    return getGroupView(scope, groupId);
  });
}

export function closeGroup(request: RequestScope, groupId: string): Promise<void> {
  return runWithLocks(request, [groupId], async (scope) => {
    await requireOwnership(scope, groupId);
    await scope.store.deleteGroup(groupId);
  });
}

/** A member can remove themselves. The owner can remove any other member. */
export function removeMember(
  request: RequestScope,
  groupId: string,
  memberId: string,
): Promise<void> {
  return runWithLocks(request, [groupId], async (scope) => {
    const requireAccess = memberId === scope.userId ? requireMembership : requireOwnership;
    const { ownerId } = await requireAccess(scope, groupId);
    if (memberId === ownerId) throw createSocialError('owner_cannot_leave');
    await scope.store.deleteMembership(groupId, memberId);
  });
}
