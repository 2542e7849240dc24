import { duels, profiles } from '@fettle/db';
import { OPEN_DUEL_STATUSES } from '@fettle/domain/social';
import { desc, eq, getTableColumns, gt, inArray, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { DuelStore } from '../operations/store.ts';
import type { Executor } from './fragments.ts';

const challengers = alias(profiles, 'challengers');
const opponents = alias(profiles, 'opponents');

const duelColumns = {
  ...getTableColumns(duels),
  challengerName: challengers.displayName,
  opponentName: opponents.displayName,
};

export function createDuelStore(executor: Executor): DuelStore {
  return {
    async findDuel(duelId) {
      const [duel] = await executor
        .select(duelColumns)
        .from(duels)
        .leftJoin(challengers, eq(challengers.userId, duels.challengerId))
        .leftJoin(opponents, eq(opponents.userId, duels.opponentId))
        .where(eq(duels.id, duelId));
      return duel;
    },

    listDuels(userId, currentTime, { offset, limit }) {
      const hasOpenStatus = inArray(duels.status, OPEN_DUEL_STATUSES);
      const isOpen = sql`(${hasOpenStatus} and ${gt(duels.expiresAt, currentTime)})`;
      return executor
        .select(duelColumns)
        .from(duels)
        .leftJoin(challengers, eq(challengers.userId, duels.challengerId))
        .leftJoin(opponents, eq(opponents.userId, duels.opponentId))
        .where(or(eq(duels.challengerId, userId), eq(duels.opponentId, userId)))
        .orderBy(desc(isOpen), desc(duels.createdAt), duels.id)
        .offset(offset)
        .limit(limit);
    },

    async saveDuel(duel) {
      const { status, challengerResult, opponentResult, cancelledBy } = duel;
      await executor.insert(duels).values(duel).onConflictDoUpdate({
        target: duels.id,
        set: { status, challengerResult, opponentResult, cancelledBy },
      });
    },
  };
}
