import { z } from 'zod';

export const SOCIAL_CODE_LENGTH = 8;

/** Excludes the visually ambiguous sets 0/O, 1/I/L, 2/Z, 5/S and 8/B. */
const CODE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY34679';

/** Whitespace, punctuation, and the invisible format characters that messaging apps insert. */
const SEPARATOR_PATTERN = /[\s\p{P}\p{Cf}]/gu;

/** Discards the text up to the last colon, so that a whole invitation can be pasted. */
function normalizeCode(text: string): string {
  return text
    .slice(text.lastIndexOf(':') + 1)
    .normalize('NFKC')
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase();
}

/** An invite code or a friend code. */
export const socialCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .length(SOCIAL_CODE_LENGTH, `A code has ${SOCIAL_CODE_LENGTH} letters and numbers`)
  .regex(
    new RegExp(`^[${CODE_ALPHABET}]*$`),
    'Codes never contain B, I, L, O, S, Z, 0, 1, 2, 5, 8 or symbols',
  );

export const socialCodeRequestSchema = z.object({ code: socialCodeSchema });

/** Maps each of the non-negative `randomIntegers` to one character. */
export function encodeSocialCode(randomIntegers: Iterable<number>): string {
  return Array.from(randomIntegers, (integer) =>
    CODE_ALPHABET.charAt(integer % CODE_ALPHABET.length),
  ).join('');
}

/** Formats `ACDE FGHJ`. */
export function formatSocialCode(code: string): string {
  return `${code.slice(0, SOCIAL_CODE_LENGTH / 2)} ${code.slice(SOCIAL_CODE_LENGTH / 2)}`;
}

/** Returns a message that `socialCodeSchema` parses as `code`. */
export function formatInvitation(instructions: string, code: string): string {
  return `${instructions}: ${formatSocialCode(code)}`;
}
