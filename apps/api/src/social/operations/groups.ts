import { foldText } from '@fettle/domain/common';
import {
  type Group,
  type GroupRequest,
  type GroupView,
  MAX_GROUP_COUNT,
  MAX_GROUP_MEMBER_COUNT,
  toGroupView,
} from '@fettle/domain/social';
import { requireMembership, requireOwnership, requireProfile } from './access.ts';
import { generateUnusedCode } from './codes.ts';
import { createSocialError } from './errors.ts';
import { buildNotice } from './notices.ts';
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

/** A repeated request returns the stored group. Without `fields.id`, the name identifies it. */
export function createGroup(request: RequestScope, fields: GroupRequest): Promise<GroupView> {
  const { id = crypto.randomUUID(), name } = fields;
  return runWithLocks(request, [request.userId, id], async (scope) => {
    const { role } = await requireProfile(scope);
    if (role !== 'trainer') throw createSocialError('trainer_required');
    const ownGroups = (await listGroupViews(scope)).filter((group) => group.isOwner);
    const storedGroup = ownGroups.find((group) =>
      fields.id ? group.id === id : group.name === name,
    );
    if (storedGroup) return storedGroup;
    if (fields.id && ownGroups.some((group) => foldText(group.name) === foldText(name))) {
      throw createSocialError('group_name_taken');
    }
    if (await scope.store.findGroup(id)) throw createSocialError('group_id_taken');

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
    const removals = await scope.store.listRemovals(scope.userId);
    if (removals.some(({ groupId }) => groupId === group.id)) {
      throw createSocialError('removed_from_group');
    }
    await addMembership(scope, group.id);
    return getGroupView(scope, group.id);
  });
}

export function renewInviteCode(request: RequestScope, groupId: string): Promise<GroupView> {
  return runWithLocks(request, [groupId], async (scope) => {
    const group = await requireOwnership(scope, groupId);
    const inviteCode = await generateUnusedCode(scope.store.findGroupByInviteCode);
    await scope.store.saveGroup({ ...group, inviteCode });
    await scope.store.deleteRemovals(groupId);
    return getGroupView(scope, groupId);
  });
}

/** The caller must own `group` and hold its lock. */
export async function deleteGroupWithNotice(scope: RequestScope, group: Group): Promise<void> {
  await scope.store.broadcastNotice(group.id, buildNotice(scope, 'groupClosed', group.name));
  await scope.store.deleteGroup(group.id);
}

export function closeGroup(request: RequestScope, groupId: string): Promise<void> {
  return runWithLocks(request, [groupId], async (scope) =>
    deleteGroupWithNotice(scope, await requireOwnership(scope, groupId)),
  );
}

/** A member can remove themselves. The owner can remove any other member. */
export function removeMember(
  request: RequestScope,
  groupId: string,
  memberId: string,
): Promise<void> {
  return runWithLocks(request, [groupId], async (scope) => {
    const { store, userId, currentTime } = scope;
    const requireAccess = memberId === userId ? requireMembership : requireOwnership;
    const { ownerId, name } = await requireAccess(scope, groupId);
    if (memberId === ownerId) throw createSocialError('owner_cannot_leave');
    if (userId === ownerId && (await store.isMember(groupId, memberId))) {
      await store.insertRemoval({ groupId, userId: memberId, removedAt: currentTime });
      await store.insertNotice({ ...buildNotice(scope, 'memberRemoved', name), userId: memberId });
    }
    await store.deleteMembership(groupId, memberId);
  });
}
