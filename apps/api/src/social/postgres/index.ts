import { profiles, users } from '@fettle/db';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { SocialStore } from '../operations/store.ts';
import { createBlockStore } from './blocks.ts';
import { createChallengeStore } from './challenges.ts';
import { createDuelStore } from './duels.ts';
import { type Executor, personColumns } from './fragments.ts';
import { createFriendStore } from './friends.ts';
import { createGroupStore } from './groups.ts';
import { acquireLocks } from './locks.ts';
import { createNoticeStore } from './notices.ts';
import { createResultShareStore } from './result-shares.ts';

export function createPostgresSocialStore(executor: Executor): SocialStore {
  return {
    ...createGroupStore(executor),
    ...createNoticeStore(executor),
    ...createChallengeStore(executor),
    ...createResultShareStore(executor),
    ...createFriendStore(executor),
    ...createBlockStore(executor),
    ...createDuelStore(executor),

    async findProfile(userId) {
      const [profile] = await executor
        .select({ ...personColumns, role: profiles.role })
        .from(profiles)
        .innerJoin(users, eq(users.id, profiles.userId))
        .where(and(eq(profiles.userId, userId), isNull(users.deletedRequestedAt)));
      return profile;
    },

    async listActiveUserIds(userIds) {
      const rows = await executor
        .select({ id: users.id })
        .from(users)
        .where(and(inArray(users.id, userIds), isNull(users.deletedRequestedAt)));
      return rows.map(({ id }) => id);
    },

    runTransaction: (lockIds, operation) =>
      executor.transaction(async (transaction) => {
        await acquireLocks(transaction, lockIds);
        return operation(createPostgresSocialStore(transaction));
      }),
  };
}
