import { z } from 'zod';
import { instantSchema, recordFields } from '../common/index.ts';

const girthCmSchema = z.number().min(40).max(250);

export const bodyEstimatesSchema = z.object({
  waistCm: girthCmSchema,
  hipCm: girthCmSchema,
  chestCm: girthCmSchema,
  estBodyFatPct: z.number().min(0).max(75),
});
export type BodyEstimates = z.infer<typeof bodyEstimatesSchema>;

export const bodyScanSchema = bodyEstimatesSchema.extend({ ...recordFields, at: instantSchema });
export type BodyScan = z.infer<typeof bodyScanSchema>;
