import { mailedCodes } from '@fettle/db';
import { SIGN_IN_CODE_LIFETIME_MIN } from '@fettle/domain/auth';
import { addMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { AppDependencies } from '../dependencies.ts';
import { computeHmac } from '../hashes.ts';

/**
 * A code allows this many wrong attempts from the client that requested it, and this many from all
 * other clients together. So a phone can change networks, and no other client can cancel it.
 */
const MAX_FAILURE_COUNT = 5;

export type CodePurpose = 'signIn' | 'deletion';
export type CodeStatus = 'valid' | 'wrong' | 'expired' | 'exhausted';
type CodeRow = typeof mailedCodes.$inferSelect;

export interface CodeRequest {
  email: string;
  clientAddress: string;
}

interface CodeStore {
  /** The earlier codes of the email address stay valid. */
  saveCode: (request: CodeRequest, code: string) => Promise<void>;
  /** Does not consume `code`. A wrong one counts against each code that it was compared with. */
  checkCode: (request: CodeRequest, code: string) => Promise<CodeStatus>;
  /** Resolves to `false` if `email` had no codes, because a concurrent request deleted them. */
  deleteCodes: (email: string) => Promise<boolean>;
}

function getFailureColumn(
  row: CodeRow,
  clientHash: string,
): 'requesterFailureCount' | 'otherFailureCount' {
  return row.requesterHash === clientHash ? 'requesterFailureCount' : 'otherFailureCount';
}

export function createCodeStore(
  { database, clock, authSecret }: AppDependencies,
  purpose: CodePurpose,
): CodeStore {
  function computeHash(...values: string[]): string {
    return computeHmac(authSecret, JSON.stringify([purpose, ...values]));
  }

  return {
    async saveCode({ email, clientAddress }, code) {
      await database.insert(mailedCodes).values({
        recipientHash: computeHash(email),
        requesterHash: computeHash(email, clientAddress),
        codeHash: computeHash(email, code),
        expiresAt: addMinutes(clock.getCurrentTime(), SIGN_IN_CODE_LIFETIME_MIN),
      });
    },

    checkCode({ email, clientAddress }, code) {
      const clientHash = computeHash(email, clientAddress);
      const codeHash = computeHash(email, code);
      return database.transaction(async (transaction) => {
        // The row locks make concurrent attempts count one after another.
        const rows = await transaction
          .select()
          .from(mailedCodes)
          .where(eq(mailedCodes.recipientHash, computeHash(email)))
          .orderBy(mailedCodes.id)
          .for('update');
        if (rows.length === 0) return 'wrong';

        const unexpiredRows = rows.filter((row) => row.expiresAt > clock.getCurrentTime());
        if (unexpiredRows.length === 0) return 'expired';

        // An exhausted code is not compared, so that the status cannot confirm a guess.
        const usableRows = unexpiredRows.filter(
          (row) => row[getFailureColumn(row, clientHash)] < MAX_FAILURE_COUNT,
        );
        if (usableRows.length === 0) return 'exhausted';
        if (usableRows.some((row) => row.codeHash === codeHash)) return 'valid';

        for (const row of usableRows) {
          const column = getFailureColumn(row, clientHash);
          await transaction
            .update(mailedCodes)
            .set({ [column]: row[column] + 1 })
            .where(eq(mailedCodes.id, row.id));
        }
        return 'wrong';
      });
    },

    async deleteCodes(email) {
      const { rowCount } = await database
        .delete(mailedCodes)
        .where(eq(mailedCodes.recipientHash, computeHash(email)));
      return rowCount !== 0;
    },
  };
}
