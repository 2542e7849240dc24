import { duels } from '@fettle/db';
import { GRACE_PERIOD_HOURS } from '@fettle/domain/social';
import { subHours } from 'date-fns';
import { and, eq, lte, or } from 'drizzle-orm';
import type { AppDependencies } from '../dependencies.ts';

/** Stores `expired` for each duel that can no longer receive an answer or a result. */
export async function expireDuels({ database, clock }: AppDependencies): Promise<void> {
  const currentTime = clock.getCurrentTime().toISOString();
  const graceCutoffTime = subHours(currentTime, GRACE_PERIOD_HOURS).toISOString();
  await database
    .update(duels)
    .set({ status: 'expired' })
    .where(
      or(
        and(eq(duels.status, 'pending'), lte(duels.expiresAt, currentTime)),
        and(eq(duels.status, 'accepted'), lte(duels.expiresAt, graceCutoffTime)),
      ),
    );
}
