import { z } from 'zod';
import { codeSchema, instantSchema, localDateSchema } from '../common/index.ts';
import { buildDatedId, datedIdSchema } from '../nutrition/schema.ts';

/** One record for each item, so that two phones can tick one list. */
export const shoppingTickSchema = z
  .object({
    id: datedIdSchema,
    updatedAt: instantSchema,
    weekStart: localDateSchema,
    ingredientCode: codeSchema,
    /** The amount that the list showed when the item was ticked. 0 after it is unticked. */
    boughtGrams: z.number().min(0).max(100_000),
  })
  .refine(
    (tick) => tick.id === buildDatedId(tick.weekStart, tick.ingredientCode),
    'id must equal <weekStart>:<ingredientCode>',
  );
export type ShoppingTick = z.infer<typeof shoppingTickSchema>;
