import { z } from 'zod';
import { buildNumberSchema, instantSchema, localDateSchema } from '../common/index.ts';
import { BODY_WEIGHT_KG_RANGE } from '../profile/index.ts';

export const bodyWeightSchema = z
  .object({
    id: localDateSchema,
    updatedAt: instantSchema,
    date: localDateSchema,
    /** `null` after the member has removed the day's weight. */
    weightKg: buildNumberSchema(BODY_WEIGHT_KG_RANGE).nullable(),
  })
  .refine((record) => record.id === record.date, 'id must equal date');
export type BodyWeight = z.infer<typeof bodyWeightSchema>;
