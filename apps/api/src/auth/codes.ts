import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LIFETIME_MIN } from '@fettle/domain/auth';
import type { Context } from 'hono';
import type { AppDependencies, Mail } from '../dependencies.ts';
import { createInvalidCodeError, RequestError } from '../http/errors.ts';
import { deliverMail, waitForDelivery } from '../mail-delivery.ts';
import { createCodeLimits } from './code-limits.ts';
import { type CodePurpose, type CodeRequest, createCodeStore } from './code-store.ts';

const MAIL_SUBJECTS: Record<CodePurpose, string> = {
  signIn: 'Your Fettle sign-in code',
  deletion: 'Your code to delete your Fettle account',
};

interface MailedCodes {
  sendCode: (context: Context, email: string) => Promise<void>;
  /** Throws unless `code` is valid, and leaves it valid. */
  checkCode: (context: Context, email: string, code: string) => Promise<void>;
  /** Invalidates every code of `email`. Throws if a concurrent request has already done so. */
  consumeCodes: (email: string) => Promise<void>;
}

function buildCodeMail(purpose: CodePurpose, email: string, code: string): Mail {
  const subject = MAIL_SUBJECTS[purpose];
  const text =
    `${subject} is ${code}.\n\n` +
    `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MIN} minutes. ` +
    'If you didn’t ask for it, you can ignore this email.\n';
  return { to: email, subject, text };
}

/**
 * Sends and checks one-time codes that are valid for `purpose` only. Better Auth's email plugin
 * keeps one code and one attempt count for an email address, so any client could cancel the code.
 */
export function createMailedCodes(
  dependencies: AppDependencies,
  purpose: CodePurpose,
): MailedCodes {
  const { getClientAddress } = dependencies;
  const limits = createCodeLimits(dependencies);
  const store = createCodeStore(dependencies, purpose);

  async function deliverCode(request: CodeRequest): Promise<void> {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    try {
      await deliverMail(dependencies, buildCodeMail(purpose, request.email, code));
    } catch (error) {
      await limits.refundRequest(request);
      throw error;
    }
    // Saved last, so that a refunded request never yields a code that can be guessed.
    await store.saveCode(request, code);
  }

  return {
    async sendCode(context, email) {
      const request = { email, clientAddress: getClientAddress(context) };
      await limits.countRequest(request);
      await waitForDelivery(deliverCode(request));
    },

    async checkCode(context, email, code) {
      const request = { email, clientAddress: getClientAddress(context) };
      await limits.countAttempt(request);
      switch (await store.checkCode(request, code)) {
        case 'valid':
          return;
        case 'wrong':
          throw createInvalidCodeError();
        case 'expired':
          throw new RequestError(400, 'expired_code', 'That code has expired. Ask for a new one.');
        case 'exhausted':
          throw new RequestError(400, 'expired_code', 'Too many wrong tries. Ask for a new code.');
      }
    },

    async consumeCodes(email) {
      if (!(await store.deleteCodes(email))) throw createInvalidCodeError();
    },
  };
}
