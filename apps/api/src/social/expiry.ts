import { duels } from '@fettle/db';
import { OPEN_DUEL_STATUSES } from '@fettle/domain/social';
import { and, inArray, lte } from 'drizzle-orm';
import type { AppDependencies } from '../dependencies.ts';

/** Stores the status that `getDuelStatus` reports for each open duel past its `expiresAt`. */
export async function expireDuels({ database, clock }: AppDependencies): Promise<void> {
  const currentTime = clock.getCurrentTime().toISOString();
  await database
    .update(duels)
    .set({ status: 'expired' })
    .where(and(inArray(duels.status, OPEN_DUEL_STATUSES), lte(duels.expiresAt, currentTime)));
}
