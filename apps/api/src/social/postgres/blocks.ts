import { blockedUsers, profiles } from '@fettle/db';
import { and, eq, type SQL } from 'drizzle-orm';
import type { BlockStore } from '../operations/store.ts';
import { type Executor, NAME_ORDER, personColumns } from './fragments.ts';

function matchBlock(userId: string, blockedId: string): SQL | undefined {
  return and(eq(blockedUsers.userId, userId), eq(blockedUsers.blockedId, blockedId));
}

export function createBlockStore(executor: Executor): BlockStore {
  return {
    listBlockedPeople: (userId) =>
      executor
        .select(personColumns)
        .from(blockedUsers)
        .innerJoin(profiles, eq(profiles.userId, blockedUsers.blockedId))
        .where(eq(blockedUsers.userId, userId))
        .orderBy(...NAME_ORDER),

    hasBlock: async (userId, blockedId) =>
      (await executor.$count(blockedUsers, matchBlock(userId, blockedId))) > 0,

    async insertBlock(userId, blockedId) {
      await executor.insert(blockedUsers).values({ userId, blockedId });
    },

    async deleteBlock(userId, blockedId) {
      await executor.delete(blockedUsers).where(matchBlock(userId, blockedId));
    },
  };
}
