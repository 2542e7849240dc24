import { z } from 'zod';
import {
  type AssessedMember,
  findTestProtocol,
  type FitnessTest,
  getFitnessTest,
  selectTestProtocols,
  TEST_CODES,
  TEST_VARIANTS,
} from '../assessment/index.ts';
import { instantSchema } from '../common/index.ts';
import { findCompetitionRestriction } from '../screening/index.ts';

const competitionTestSchema = z.object({
  testCode: z.enum(TEST_CODES, 'Choose a test'),
  variant: z.enum(TEST_VARIANTS).nullable().default(null),
});

/** The test of a challenge or a duel, with the variant that every member performs. */
export type CompetitionTest = z.infer<typeof competitionTestSchema>;

const competitionResultSchema = z.object({ value: z.number(), cameraVerified: z.boolean() });
export type CompetitionResult = z.infer<typeof competitionResultSchema>;

export const resultRequestSchema = competitionResultSchema.extend({
  recordedAt: instantSchema.optional(),
});
export type ResultRequest = z.infer<typeof resultRequestSchema>;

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

/**
 * Returns why `member` is not offered `test`, or `null` if they are. The sentence can name a
 * screening answer, so it must stay on their phone.
 */
export function findCompetitionExclusion(
  { testCode, variant }: CompetitionTest,
  member: AssessedMember,
): string | null {
  const { protocols, exclusion } = selectTestProtocols(getFitnessTest(testCode), member, variant);
  return protocols[0] ? findCompetitionRestriction(member, protocols[0]) : exclusion;
}
