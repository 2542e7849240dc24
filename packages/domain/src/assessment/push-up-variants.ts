import type { AssessmentResult } from './schema.ts';

/** Hardest first. Each count of the test suffices for the starting sets of that variant. */
const PUSH_UP_VARIANTS = [
  { code: 'pushUp', minToesCount: 9, minKneesCount: 22 },
  { code: 'kneePushUp', minToesCount: 3, minKneesCount: 12 },
  { code: 'inclinePushUp', minToesCount: 1, minKneesCount: 5 },
  { code: 'wallPushUp', minToesCount: 0, minKneesCount: 0 },
];

/** Returns the variants that a push-up test shows to be feasible, hardest first. */
export function listFeasiblePushUpCodes({
  testCode,
  variant,
  rawValue,
}: AssessmentResult): string[] {
  if (testCode !== 'pushUp') return [];
  return PUSH_UP_VARIANTS.filter(
    ({ minToesCount, minKneesCount }) =>
      rawValue >= (variant === 'knees' ? minKneesCount : minToesCount),
  ).map(({ code }) => code);
}
