import { z } from 'zod';
import { CHECK_INS } from '../../training-records/index.ts';

const spokenSetSchema = z.object({
  reps: z.int().min(0).optional().describe('the number of repetitions, an integer'),
  seconds: z.int().min(0).optional().describe('the duration of a timed set, an integer'),
  weight: z.number().min(0).optional().describe('the load as a number, not converted'),
  /** Without it, the weights and `assistance` are in the member's display unit. */
  unit: z.enum(['kg', 'lb']).optional().describe('"kg" or "lb", only if they said the unit'),
  rpe: z.int().min(1).max(10).optional().describe('their effort, an integer from 1 to 10'),
  addedWeight: z
    .number()
    .min(0)
    .optional()
    .describe('a load that they say was added to their body weight'),
  assistance: z
    .number()
    .min(0)
    .optional()
    .describe('the assistance of a machine or a band as a number, not converted'),
  meters: z
    .number()
    .min(0)
    .optional()
    .describe('the distance that they covered, converted to metres'),
});
export type SpokenSet = z.infer<typeof spokenSetSchema>;

/**
 * AI help builds its prompt and answer format from this schema, so each command and each field
 * needs a description. A field name must have the same type in every command.
 */
export const voiceCommandSchema = z.discriminatedUnion('type', [
  z
    .object({
      type: z.literal('logSet'),
      ...spokenSetSchema.shape,
      isDropSet: z.boolean().optional().describe('true only if they call it a drop set'),
    })
    .describe('They report a finished set. Give only the numbers that they said.'),
  z
    .object({ type: z.literal('correctSet'), ...spokenSetSchema.shape })
    .describe('They correct the set that they already logged. Give only the new numbers.'),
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
  z.object({ type: z.literal('skipExercise') }).describe('They leave out the current exercise.'),
  z.object({ type: z.literal('otherSide') }).describe('They switch to the other arm, leg or side.'),
  z
    .object({ type: z.literal('done') })
    .describe('They say that they are done, without naming the set or the workout.'),
  z.object({ type: z.literal('finish') }).describe('They end the whole workout.'),
  z
    .object({ type: z.literal('unknown') })
    .describe('Anything else, and whenever you are in doubt.'),
]);
export type VoiceCommand = z.infer<typeof voiceCommandSchema>;
export type LogSetCommand = Extract<VoiceCommand, { type: 'logSet' }>;
