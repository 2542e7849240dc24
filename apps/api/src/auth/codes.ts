import { SIGN_IN_CODE_LIFETIME_MIN } from '@fettle/domain/auth';
import { isAPIError } from 'better-auth/api';
import type { Context } from 'hono';
import type { AppDependencies } from '../dependencies.ts';
import { createInvalidCodeError, RequestError } from '../http/errors.ts';
import { createRateLimiter, type RateLimiter } from '../http/rate-limit.ts';
import type { Auth } from './better-auth.ts';

const RATE_LIMIT_WINDOW_SECONDS = 15 * 60;

/** Each purpose has its own Better Auth code type, so a code is valid for one purpose only. */
const CODE_PURPOSES = {
  signIn: { type: 'sign-in', subject: 'Your Fettle sign-in code' },
  deletion: { type: 'email-verification', subject: 'Your code to delete your Fettle account' },
} as const;

interface MailedCodes {
  sendCode: (context: Context, email: string) => Promise<void>;
  /** Verifies `code` without consuming it, then reports whether `email` has an account. */
  checkCode: (context: Context, email: string, code: string) => Promise<{ hasAccount: boolean }>;
}

function getAuthErrorCode(error: unknown): string | undefined {
  return isAPIError(error) ? error.body?.code : undefined;
}

export function throwCodeError(error: unknown): never {
  switch (getAuthErrorCode(error)) {
    case 'INVALID_OTP':
      throw createInvalidCodeError();
    case 'OTP_EXPIRED':
      throw new RequestError(400, 'expired_code', 'That code has expired. Ask for a new one.');
    case 'TOO_MANY_ATTEMPTS':
      throw new RequestError(400, 'expired_code', 'Too many wrong tries. Ask for a new code.');
    default:
      throw error;
  }
}

/** Sends and checks one-time codes, with rate limits by email address and by client address. */
export function createMailedCodes(
  dependencies: AppDependencies,
  auth: Auth,
  purpose: keyof typeof CODE_PURPOSES,
): MailedCodes {
  const { mailer, logger, getClientAddress } = dependencies;
  const { type, subject } = CODE_PURPOSES[purpose];

  function createLimiter(name: string, maxRequestCount: number): RateLimiter {
    const windowSeconds = RATE_LIMIT_WINDOW_SECONDS;
    return createRateLimiter(dependencies, { name, maxRequestCount, windowSeconds });
  }
  // The address limits are higher because the members of a gym share one address.
  const limitRequestsByEmail = createLimiter('code-request-email', 5);
  const limitRequestsByAddress = createLimiter('code-request-address', 60);
  const limitAttemptsByEmail = createLimiter('code-attempt-email', 15);
  const limitAttemptsByAddress = createLimiter('code-attempt-address', 180);

  return {
    async sendCode(context, email) {
      await limitRequestsByAddress(getClientAddress(context));
      await limitRequestsByEmail(email);
      const code = await auth.api.createVerificationOTP({ body: { email, type } });
      const text =
        `${subject} is ${code}.\n\n` +
        `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MIN} minutes. ` +
        'If you didn’t ask for it, you can ignore this email.\n';
      try {
        await mailer.sendMail({ to: email, subject, text });
      } catch (error) {
        logger.error({ error }, 'mail delivery failed');
        throw new RequestError(502, 'mail_failed', 'We couldn’t send the email. Try again.');
      }
    },

    async checkCode(context, email, code) {
      await limitAttemptsByAddress(getClientAddress(context));
      await limitAttemptsByEmail(email);
      try {
        await auth.api.checkVerificationOTP({ body: { email, otp: code, type } });
        return { hasAccount: true };
      } catch (error) {
        if (getAuthErrorCode(error) === 'USER_NOT_FOUND') return { hasAccount: false };
        return throwCodeError(error);
      }
    },
  };
}
