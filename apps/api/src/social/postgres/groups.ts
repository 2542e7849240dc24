import { groupMembers, groupRemovals, groups, profiles } from '@fettle/db';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { GroupStore } from '../operations/store.ts';
import { buildNameFilter, type Executor, NAME_ORDER, personColumns } from './fragments.ts';

const ownMemberships = alias(groupMembers, 'own_memberships');

function matchMembership(groupId: string, userId: string): SQL | undefined {
  return and(eq(groupMembers.groupId, groupId), eq(groupMembers.userId, userId));
}

export function createGroupStore(executor: Executor): GroupStore {
  return {
    findGroup: (groupId) => executor.query.groups.findFirst({ where: eq(groups.id, groupId) }),

    findGroupByInviteCode: (inviteCode) =>
      executor.query.groups.findFirst({ where: eq(groups.inviteCode, inviteCode) }),

    listGroups: (userId) =>
      executor
        .select({
          ...getTableColumns(groups),
          ownerName: profiles.displayName,
          memberCount: executor.$count(groupMembers, eq(groupMembers.groupId, groups.id)),
        })
        .from(groups)
        .innerJoin(ownMemberships, eq(ownMemberships.groupId, groups.id))
        .innerJoin(profiles, eq(profiles.userId, groups.ownerId))
        .where(eq(ownMemberships.userId, userId))
        .orderBy(groups.name, groups.id),

    async saveGroup(group) {
      await executor
        .insert(groups)
        .values(group)
        .onConflictDoUpdate({ target: groups.id, set: group });
    },

    async deleteGroup(groupId) {
      await executor.delete(groups).where(eq(groups.id, groupId));
    },

    isMember: async (groupId, userId) =>
      (await executor.$count(groupMembers, matchMembership(groupId, userId))) > 0,

    countMembers: (groupId) => executor.$count(groupMembers, eq(groupMembers.groupId, groupId)),

    listMembers: (groupId, search, { offset, limit }) =>
      executor
        .select({ ...personColumns, joinedAt: groupMembers.joinedAt })
        .from(groupMembers)
        .innerJoin(profiles, eq(profiles.userId, groupMembers.userId))
        .where(and(eq(groupMembers.groupId, groupId), buildNameFilter(search)))
        .orderBy(...NAME_ORDER)
        .offset(offset)
        .limit(limit),

    async insertMembership(membership) {
      await executor.insert(groupMembers).values(membership);
    },

    async deleteMembership(groupId, userId) {
      await executor.delete(groupMembers).where(matchMembership(groupId, userId));
    },

    listRemovals: (userId) =>
      executor.select().from(groupRemovals).where(eq(groupRemovals.userId, userId)),

    async insertRemoval(removal) {
      await executor.insert(groupRemovals).values(removal);
    },

    async deleteRemovals(groupId) {
      await executor.delete(groupRemovals).where(eq(groupRemovals.groupId, groupId));
    },
  };
}
