import { z } from 'zod';
import { instantSchema, recordFields } from '../common/index.ts';

const girthCmSchema = z.number().min(40).max(250);

export const bodyScanSchema = z.object({
  ...recordFields,
  waistCm: girthCmSchema,
  hipCm: girthCmSchema,
  chestCm: girthCmSchema,
  estBodyFatPct: z.number().min(0).max(75),
  at: instantSchema,
});
export type BodyScan = z.infer<typeof bodyScanSchema>;
