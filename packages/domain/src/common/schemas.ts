import { z } from 'zod';
import type { NumberRange } from './number-input.ts';
import { removeInvisibleCharacters } from './text.ts';

// PostgreSQL rejects year 0000, which is a valid ISO 8601 year.
const SUPPORTED_YEAR_PATTERN = /^(19|2\d)\d\d-/;
const UNSUPPORTED_YEAR_MESSAGE = 'The year must be from 1900 to 2999';

// PostgreSQL rejects NUL (a control character) and lone surrogates.
const UNSUPPORTED_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}]/u;

// PostgreSQL returns UUIDs in lowercase, so an uppercase id would not match its stored row.
export const idSchema = z.uuid().lowercase();

export const localDateSchema = z.iso.date().regex(SUPPORTED_YEAR_PATTERN, UNSUPPORTED_YEAR_MESSAGE);

export const instantSchema = z.iso
  .datetime({ precision: 3 })
  .regex(SUPPORTED_YEAR_PATTERN, UNSUPPORTED_YEAR_MESSAGE);

/** The identifier of a catalogue entry, such as `backSquat` or `pushUp`. */
export const codeSchema = z.string().regex(/^[a-z][A-Za-z0-9]{0,59}$/);

/** The fields of every synced record that is keyed by a UUID. */
export const recordFields = { id: idSchema, updatedAt: instantSchema };

/** Builds the schema of one non-empty line of user text, with whitespace runs collapsed. */
export function buildTextSchema(maxLength: number, emptyMessage = 'Fill this in'): z.ZodString {
  return z
    .string()
    .overwrite((text) => removeInvisibleCharacters(text).replace(/\s+/g, ' ').trim())
    .min(1, emptyMessage)
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(
      (text) => !UNSUPPORTED_CHARACTER_PATTERN.test(text),
      'This contains a character that can’t be saved',
    );
}

export function buildNumberSchema(range: NumberRange): z.ZodNumber {
  const schema = z.number().min(range.min).max(range.max);
  return range.isInteger ? schema.int() : schema;
}

/** Formats the first issue of `error` as `path: message`. */
export function describeFirstIssue(error: z.core.$ZodError): string {
  const [issue] = error.issues;
  if (!issue) return error.message;
  return issue.path.length > 0 ? `${issue.path.join('.')}: ${issue.message}` : issue.message;
}
