import { challengeEntries, challenges, groupMembers, groups } from '@fettle/db';
import { and, desc, eq, getTableColumns, gt } from 'drizzle-orm';
import type { ChallengeStore } from '../operations/store.ts';
import type { Executor } from './fragments.ts';
import { selectRanking } from './rankings.ts';

const challengeViewColumns = {
  ...getTableColumns(challenges),
  groupName: groups.name,
  groupOwnerId: groups.ownerId,
};

export function createChallengeStore(executor: Executor): ChallengeStore {
  return {
    async findChallenge(challengeId) {
      const [challenge] = await executor
        .select(challengeViewColumns)
        .from(challenges)
        .innerJoin(groups, eq(groups.id, challenges.groupId))
        .where(eq(challenges.id, challengeId));
      return challenge;
    },

    listGroupChallenges: (groupId, { offset, limit }) =>
      executor
        .select(challengeViewColumns)
        .from(challenges)
        .innerJoin(groups, eq(groups.id, challenges.groupId))
        .where(eq(challenges.groupId, groupId))
        .orderBy(desc(challenges.endAt), challenges.id)
        .offset(offset)
        .limit(limit),

    listChallengesEndingAfter: (userId, time) =>
      executor
        .select(challengeViewColumns)
        .from(challenges)
        .innerJoin(groups, eq(groups.id, challenges.groupId))
        .innerJoin(groupMembers, eq(groupMembers.groupId, groups.id))
        .where(and(eq(groupMembers.userId, userId), gt(challenges.endAt, time)))
        .orderBy(challenges.endAt, challenges.id),

    async insertChallenge(challenge) {
      await executor.insert(challenges).values(challenge);
    },

    async deleteChallenge(challengeId) {
      await executor.delete(challenges).where(eq(challenges.id, challengeId));
    },

    listEntries: (userId, challengeId) =>
      executor.query.challengeEntries.findMany({
        where: and(
          eq(challengeEntries.userId, userId),
          challengeId === undefined ? undefined : eq(challengeEntries.challengeId, challengeId),
        ),
        orderBy: desc(challengeEntries.submittedAt),
      }),

    async saveEntry(entry) {
      const target = [challengeEntries.challengeId, challengeEntries.userId, challengeEntries.id];
      await executor
        .insert(challengeEntries)
        .values(entry)
        .onConflictDoUpdate({ target, set: entry });
    },

    async deleteEntry({ challengeId, userId, id }) {
      await executor
        .delete(challengeEntries)
        .where(
          and(
            eq(challengeEntries.challengeId, challengeId),
            eq(challengeEntries.userId, userId),
            eq(challengeEntries.id, id),
          ),
        );
    },

    getRanking: (query) => selectRanking(executor, query),
  };
}
