import {
  type CodeVerification,
  type Credentials,
  isAdult,
  SIGN_IN_CODE_LIFETIME_MIN,
  UNDERAGE_MESSAGE,
} from '@fettle/domain/auth';
import { toLocalDate } from '@fettle/domain/common';
import { isAPIError } from 'better-auth/api';
import type { AppDependencies } from '../dependencies.ts';
import { RequestError } from '../http/errors.ts';
import type { Auth } from './better-auth.ts';
import { readCredentials } from './credentials.ts';

function getAuthErrorCode(error: unknown): string | undefined {
  return isAPIError(error) ? error.body?.code : undefined;
}

function throwCodeError(error: unknown): never {
  switch (getAuthErrorCode(error)) {
    case 'INVALID_OTP':
      throw new RequestError(400, 'invalid_code', 'That code isn’t right. Check the latest email.');
    case 'OTP_EXPIRED':
      throw new RequestError(400, 'expired_code', 'That code has expired. Ask for a new one.');
    case 'TOO_MANY_ATTEMPTS':
      throw new RequestError(400, 'expired_code', 'Too many wrong tries. Ask for a new code.');
    default:
      throw error;
  }
}

export async function sendSignInCode(
  { mailer, logger }: AppDependencies,
  auth: Auth,
  email: string,
): Promise<void> {
  const code = await auth.api.createVerificationOTP({ body: { email, type: 'sign-in' } });
  try {
    await mailer.sendMail({
      to: email,
      subject: 'Your Fettle sign-in code',
      text:
        `Your Fettle sign-in code is ${code}.\n\n` +
        `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MIN} minutes. ` +
        'If you didn’t ask for it, you can ignore this email.\n',
    });
  } catch (error) {
    logger.error({ error }, 'mail delivery failed');
    throw new RequestError(502, 'mail_failed', 'We couldn’t send the email. Try again.');
  }
}

/** Verifies `code` without consuming it, then reports whether `email` has an account. */
async function checkCode(
  auth: Auth,
  email: string,
  code: string,
): Promise<{ hasAccount: boolean }> {
  try {
    await auth.api.checkVerificationOTP({ body: { email, otp: code, type: 'sign-in' } });
    return { hasAccount: true };
  } catch (error) {
    if (getAuthErrorCode(error) === 'USER_NOT_FOUND') return { hasAccount: false };
    return throwCodeError(error);
  }
}

/** Consumes `code` and signs in. Creates the account if `email` has none. */
export async function signInWithCode(
  { clock }: AppDependencies,
  auth: Auth,
  { email, code, birthDate }: CodeVerification,
): Promise<Credentials> {
  const { hasAccount } = await checkCode(auth, email, code);
  if (!hasAccount) {
    if (birthDate === undefined) {
      throw new RequestError(422, 'birth_date_required', 'Enter your date of birth.');
    }
    if (!isAdult(birthDate, toLocalDate(clock.getCurrentTime()))) {
      throw new RequestError(403, 'underage', UNDERAGE_MESSAGE);
    }
  }
  const { headers } = await auth.api
    .signInEmailOTP({ body: { email, otp: code, birthDate }, returnHeaders: true })
    .catch(throwCodeError);
  return readCredentials(auth, headers);
}
