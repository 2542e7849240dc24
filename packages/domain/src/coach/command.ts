import { z } from 'zod';
import { CHECK_INS } from '../training-records/index.ts';

export const voiceCommandSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('logSet'),
    reps: z.int().min(0).optional(),
    /** The duration of a timed set. */
    seconds: z.int().min(0).optional(),
    weight: z.number().min(0).optional(),
    /** Without it, `weight` is in the user's display unit. */
    unit: z.enum(['kg', 'lb']).optional(),
    rpe: z.int().min(1).max(10).optional(),
  }),
  z.object({
    type: z.literal('checkIn'),
    checkIns: z.array(z.enum(CHECK_INS)).min(1).max(CHECK_INS.length),
  }),
  z.object({ type: z.enum(['next', 'start', 'undo', 'skipRest', 'finish', 'unknown']) }),
]);
export type VoiceCommand = z.infer<typeof voiceCommandSchema>;
export type LogSetCommand = Extract<VoiceCommand, { type: 'logSet' }>;
