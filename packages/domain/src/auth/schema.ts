import { z } from 'zod';
import {
  type LocalDate,
  localDateSchema,
  normalizeDigits,
  removeInvisibleCharacters,
} from '../common/index.ts';

export const SIGN_IN_CODE_LIFETIME_MIN = 10;
export const UTC_OFFSET_MIN_RANGE = { min: -12 * 60, max: 14 * 60 };

export const emailSchema = z
  .string()
  .overwrite((text) => removeInvisibleCharacters(text).normalize('NFKC'))
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters')
  .pipe(z.email('Enter an email address like you@example.com'));

export const signInCodeSchema = z
  .string()
  .overwrite((text) => normalizeDigits(removeInvisibleCharacters(text)).replace(/[\s.-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6 digits from the email');

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  /** Required when `email` has no account. */
  birthDate: localDateSchema.optional(),
  /** The minutes by which the phone's time zone is ahead of UTC. */
  utcOffsetMin: z.int().min(UTC_OFFSET_MIN_RANGE.min).max(UTC_OFFSET_MIN_RANGE.max).optional(),
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

/** The fields of a user that sync cannot change. */
export interface Account {
  id: string;
  email: string;
  birthDate: LocalDate;
}

export interface Credentials {
  token: string;
  account: Account;
}
