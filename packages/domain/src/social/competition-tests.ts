import { z } from 'zod';
import {
  findTestProtocol,
  type FitnessTest,
  getFitnessTest,
  TEST_CODES,
  TEST_VARIANTS,
} from '../assessment/index.ts';

const competitionTestSchema = z.object({
  testCode: z.enum(TEST_CODES, 'Choose a test'),
  variant: z.enum(TEST_VARIANTS).nullable().default(null),
});

/** The test of a challenge or a duel, with the variant that every member performs. */
export type CompetitionTest = z.infer<typeof competitionTestSchema>;

export const competitionResultSchema = z.object({ value: z.number(), cameraVerified: z.boolean() });
export type CompetitionResult = z.infer<typeof competitionResultSchema>;

export function isChallengeTest(test: FitnessTest): boolean {
  return test.isPerformanceTest;
}

/** Duels and verified boards require a camera test. */
export function isCameraTest(test: FitnessTest): boolean {
  return test.camera !== null;
}

export function buildCompetitionTestSchema(
  isTestAllowed: (test: FitnessTest) => boolean,
  disallowedMessage: string,
): typeof competitionTestSchema {
  return competitionTestSchema
    .refine(({ testCode }) => isTestAllowed(getFitnessTest(testCode)), {
      path: ['testCode'],
      error: disallowedMessage,
    })
    .refine(({ testCode, variant }) => findTestProtocol(testCode, variant) !== undefined, {
      path: ['variant'],
      error: 'Must be a variant of testCode',
    });
}

/** Positive if `left` is better than `right`, negative if it is worse, and zero if equal. */
export function compareTestValues(left: number, right: number, higherIsBetter: boolean): number {
  return higherIsBetter ? left - right : right - left;
}
