import { z } from 'zod';
import { buildNumberSchema, type NumberRange, UNIT_SYSTEMS } from '../common/index.ts';

/** The minimum admits a 1 lb dumbbell. */
export const FREE_WEIGHT_KG_RANGE: NumberRange = { min: 0.45, max: 150 };
export const LOAD_STEP_KG_RANGE: NumberRange = { min: 0.5, max: 25 };
export const BAR_KG_RANGE: NumberRange = { min: 2, max: 40 };
export const PLATE_KG_RANGE: NumberRange = { min: 0.2, max: 5 };
export const MAX_LISTED_WEIGHT_COUNT = 60;

const weightKgSchema = buildNumberSchema(FREE_WEIGHT_KG_RANGE);
const weightListSchema = z.array(weightKgSchema).max(MAX_LISTED_WEIGHT_COUNT);
const stepKgSchema = buildNumberSchema(LOAD_STEP_KG_RANGE);

const dumbbellsSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('list'), loadKgs: weightListSchema }),
  z.object({
    type: z.literal('adjustable'),
    minKg: weightKgSchema,
    maxKg: weightKgSchema,
    stepKg: stepKgSchema,
  }),
  z.object({ type: z.literal('rack'), stepKg: stepKgSchema }),
]);
export type Dumbbells = z.infer<typeof dumbbellsSchema>;

/** The weights at one location. An empty list stands for the weights of a full gym. */
export const weightInventorySchema = z.object({
  /** The unit in which the weights are labelled. */
  units: z.enum(UNIT_SYSTEMS),
  barKg: buildNumberSchema(BAR_KG_RANGE),
  smallestPlateKg: buildNumberSchema(PLATE_KG_RANGE),
  dumbbells: dumbbellsSchema,
  kettlebellKgs: weightListSchema,
});
export type WeightInventory = z.infer<typeof weightInventorySchema>;
