import { z } from 'zod';
import { describeFirstIssue, idSchema, instantSchema } from '../common/index.ts';
import { profileSchema } from '../profile/index.ts';
import { type Change, MAX_PUSH_CHANGE_COUNT } from './changes.ts';
import {
  COLLECTION_NAMES,
  DELETABLE_COLLECTIONS,
  RECORD_SCHEMAS,
  type SyncedRecord,
} from './collections.ts';

/** `parseChange` validates the elements, so that an invalid change is rejected alone. */
export const pushRequestSchema = z.object({
  changes: z.array(z.unknown()).max(MAX_PUSH_CHANGE_COUNT),
});

export const pullQuerySchema = z.object({ cursor: z.coerce.number().int().min(0).default(0) });

const changeEnvelopeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('upsert'),
    collection: z.enum(COLLECTION_NAMES),
    record: z.unknown(),
  }),
  z.object({
    type: z.literal('delete'),
    collection: z.enum(DELETABLE_COLLECTIONS),
    id: idSchema,
    month: z
      .string()
      .regex(/^\d{4}-\d\d$/)
      .nullable(),
  }),
  z.object({
    type: z.literal('profile'),
    fields: z.strictObject(profileSchema.shape).partial(),
    updatedAt: instantSchema,
  }),
]);

export class InvalidChangeError extends Error {
  override name = 'InvalidChangeError';
}

/** Returns the output of `schema` for `input`, or throws `InvalidChangeError`. */
export function parseOrReject<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new InvalidChangeError(describeFirstIssue(result.error));
  return result.data;
}

/** Validates `input` and removes unknown record fields. Throws `InvalidChangeError`. */
export function parseChange(input: unknown): Change {
  const change = parseOrReject(changeEnvelopeSchema, input);
  if (change.type !== 'upsert') return change;
  const record = parseOrReject<SyncedRecord>(RECORD_SCHEMAS[change.collection], change.record);
  return { ...change, record };
}
