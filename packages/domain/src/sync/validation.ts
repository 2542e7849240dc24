import { z } from 'zod';
import { describeFirstIssue, idSchema, instantSchema } from '../common/index.ts';
import { profileSchema } from '../profile/index.ts';
import { MAX_PUSH_CHANGE_COUNT, type PushedChange } from './changes.ts';
import { COLLECTIONS } from './collections.ts';
import {
  COLLECTION_NAMES,
  type CollectionName,
  DELETABLE_COLLECTIONS,
  type SyncedRecord,
} from './records.ts';

const MAX_EDIT_TIME_COUNT = 1000;

const editTimesSchema = z
  .record(z.string().regex(/^[^\p{Cc}\p{Cs}]{1,300}$/u), instantSchema)
  .refine(
    (editTimes) => Object.keys(editTimes).length <= MAX_EDIT_TIME_COUNT,
    `At most ${MAX_EDIT_TIME_COUNT} keys are allowed`,
  );

/** `parseChange` validates the elements, so that an invalid change is rejected alone. */
export const pushRequestSchema = z.object({
  changes: z.array(z.unknown()).max(MAX_PUSH_CHANGE_COUNT),
  cursor: z.int().min(0).optional(),
  commitId: idSchema.optional(),
});

export const pullQuerySchema = z.object({
  cursor: z.coerce.number().int().min(0).default(0),
  commitId: idSchema.optional(),
});

const changeEnvelopeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('upsert'),
    collection: z.enum(COLLECTION_NAMES),
    record: z.looseObject({ id: z.string(), updatedAt: instantSchema }),
    undoesDiscard: z.boolean().optional(),
  }),
  z.object({
    type: z.literal('delete'),
    collection: z.enum(DELETABLE_COLLECTIONS),
    id: idSchema,
    month: z
      .string()
      .regex(/^\d{4}-\d\d$/)
      .nullable(),
    knownChildCount: z.int32().min(0).optional(),
  }),
  z.object({
    type: z.literal('profile'),
    fields: z.strictObject(profileSchema.shape).partial(),
    updatedAt: instantSchema,
    editTimes: editTimesSchema.optional(),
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

/** Validates `input`. Of a record, it validates only `id` and `updatedAt`. */
export function parseChange(input: unknown): PushedChange {
  const change = parseOrReject(changeEnvelopeSchema, input);
  if (change.type !== 'upsert') return change;
  const result = COLLECTIONS[change.collection].schema.shape.id.safeParse(change.record.id);
  if (!result.success) throw new InvalidChangeError(`id: ${describeFirstIssue(result.error)}`);
  return change;
}

/** Validates a whole record and removes its unknown fields. Throws `InvalidChangeError`. */
export function parseRecord(collection: CollectionName, input: unknown): SyncedRecord {
  return parseOrReject<SyncedRecord>(COLLECTIONS[collection].schema, input);
}
