import { z } from 'zod';
import { CHECK_INS } from '../training-records/index.ts';

/**
 * AI help builds its prompt and answer format from this schema, so each command and each field
 * needs a description. A field name must have the same type in every command.
 */
export const voiceCommandSchema = z.discriminatedUnion('type', [
  z
    .object({
      type: z.literal('logSet'),
      reps: z.int().min(0).optional().describe('the number of repetitions, an integer'),
      seconds: z.int().min(0).optional().describe('the duration of a timed set, an integer'),
      weight: z.number().min(0).optional().describe('the load as a number, not converted'),
      /** Without it, `weight` is in the member's display unit. */
      unit: z.enum(['kg', 'lb']).optional().describe('"kg" or "lb", only if they said the unit'),
      rpe: z.int().min(1).max(10).optional().describe('their effort, an integer from 1 to 10'),
    })
    .describe('They report a finished set. Give only the numbers that they said.'),
  z
    .object({
      type: z.literal('checkIn'),
      checkIns: z
        .array(z.enum(CHECK_INS))
        .min(1)
        .max(CHECK_INS.length)
        .describe(
          'an array of one or more of "tired", "soreLegs", "cold" (an illness, not the temperature) and "atHome"',
        ),
    })
    .describe('They say how they feel today, or that they train at home.'),
  z.object({ type: z.literal('next') }).describe('They ask what comes next.'),
  z.object({ type: z.literal('start') }).describe('They start the workout or the set.'),
  z.object({ type: z.literal('undo') }).describe('They take back their last action.'),
  z.object({ type: z.literal('skipRest') }).describe('They end the rest early.'),
  z.object({ type: z.literal('finish') }).describe('They end the whole workout.'),
  z
    .object({ type: z.literal('unknown') })
    .describe('Anything else, and whenever you are in doubt.'),
]);
export type VoiceCommand = z.infer<typeof voiceCommandSchema>;
export type LogSetCommand = Extract<VoiceCommand, { type: 'logSet' }>;
