import { authSessions, deletedSessions, mailedCodes, users, verifications } from '@fettle/db';
import { ERASURE_DELAY_DAYS } from '@fettle/domain/auth';
import { subDays } from 'date-fns';
import { and, eq, isNull, lte } from 'drizzle-orm';
import { hashSessionToken } from '../hashes.ts';
import type { AppDependencies } from '../dependencies.ts';
import { removeUserFromSocial } from '../social/account-removal.ts';

/** Marks the account of `email` as deleted and removes it from shared data. Idempotent. */
export async function requestAccountDeletion(
  { database, clock }: AppDependencies,
  email: string,
): Promise<void> {
  const currentTime = clock.getCurrentTime();
  await database.transaction(async (transaction) => {
    const [user] = await transaction
      .update(users)
      .set({ deletedRequestedAt: currentTime })
      .where(and(eq(users.email, email), isNull(users.deletedRequestedAt)))
      .returning({ id: users.id });
    if (user) await removeUserFromSocial(transaction, user.id, currentTime.toISOString());
  });
}

async function eraseAccount({ database }: AppDependencies, userId: string): Promise<void> {
  await database.transaction(async (transaction) => {
    const sessions = await transaction
      .delete(authSessions)
      .where(eq(authSessions.userId, userId))
      .returning();
    for (const { token, expiresAt } of sessions) {
      await transaction
        .insert(deletedSessions)
        .values({ tokenHash: hashSessionToken(token), expiresAt });
    }
    // Foreign keys cascade this deletion to every other table.
    await transaction.delete(users).where(eq(users.id, userId));
  });
}

/** The daily job: erases accounts deleted `ERASURE_DELAY_DAYS` ago, and expired sign-in data. */
export async function eraseDeletedAccounts(dependencies: AppDependencies): Promise<void> {
  const { database, clock } = dependencies;
  const currentTime = clock.getCurrentTime();
  const dueUsers = await database
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletedRequestedAt, subDays(currentTime, ERASURE_DELAY_DAYS)));
  for (const { id } of dueUsers) await eraseAccount(dependencies, id);

  // These tables have no foreign key to a user.
  await database.delete(verifications).where(lte(verifications.expiresAt, currentTime));
  await database.delete(mailedCodes).where(lte(mailedCodes.expiresAt, currentTime));
  await database.delete(deletedSessions).where(lte(deletedSessions.expiresAt, currentTime));
}
